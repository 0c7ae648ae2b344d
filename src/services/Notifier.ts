export interface Notice {
  /** A notice replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  text: string;
  /** The channel's name in Android's settings, in the app's language. */
  channelName: string;
}

/** Silent local notifications for goal limits. */
export interface Notifier {
  postNotice(notice: Notice): Promise<void>;
  dismissAllNotices(): Promise<void>;
}
