/** One row of `UsageStatsManager.queryEvents`, unchanged. */
export interface AndroidEvent {
  timestampMs: number;
  eventType: number;
  packageId: string;
  className: string | null;
}

/** The `UsageEvents.Event` types that Dorong reads. Other types are ignored. */
export const EventType = {
  ACTIVITY_RESUMED: 1,
  ACTIVITY_PAUSED: 2,
  SCREEN_INTERACTIVE: 15,
  SCREEN_NON_INTERACTIVE: 16,
  KEYGUARD_SHOWN: 17,
  KEYGUARD_HIDDEN: 18,
  ACTIVITY_STOPPED: 23,
  DEVICE_SHUTDOWN: 26,
  DEVICE_STARTUP: 27,
} as const;

const SCREEN_EVENT_TYPES: readonly number[] = [
  EventType.SCREEN_INTERACTIVE,
  EventType.SCREEN_NON_INTERACTIVE,
  EventType.DEVICE_SHUTDOWN,
  EventType.DEVICE_STARTUP,
];

export function isScreenEvent(event: AndroidEvent): boolean {
  return SCREEN_EVENT_TYPES.includes(event.eventType);
}
