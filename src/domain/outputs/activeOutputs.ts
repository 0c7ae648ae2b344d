import type { Status } from '../status';

// The foreground service runs while either of these is true.

/** Without usage access it stays active, to report the pause. */
export function isStatusBarActive(
  { settings }: Status,
  hasNotificationPermission: boolean,
): boolean {
  return settings.onboarded && settings.statusBarOn && hasNotificationPermission;
}

export function isEdgeLightActive(
  { settings, goals, pausedSinceMs }: Status,
  hasOverlayPermission: boolean,
): boolean {
  return settings.onboarded && goals.edgeLightOn && pausedSinceMs === null && hasOverlayPermission;
}
