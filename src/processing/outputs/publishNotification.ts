import { isEdgeLightActive, isStatusBarActive } from '../../domain/outputs/activeOutputs';
import { getDisplayState } from '../../domain/outputs/displayState';
import type { Services } from '../../services/Services';
import type { StatusNotification } from '../../services/StatusService';
import type { OutputSnapshot } from './loadOutputSnapshot';
import { getOutputCache } from './outputCache';
import { buildEdgeLightNotification, buildIndexNotification } from './statusNotifications';

/** Returns null when nothing needs the service. */
async function selectNotification(
  { permissions }: Services,
  { status, language }: OutputSnapshot,
): Promise<StatusNotification | null> {
  if (!status || isStatusBarActive(status, await permissions.isGranted('notifications'))) {
    return buildIndexNotification(getDisplayState(status), language);
  }
  return isEdgeLightActive(status, await permissions.isGranted('overlay'))
    ? buildEdgeLightNotification(language)
    : null;
}

/** Starts or stops the service, and posts its notification when the content has changed. */
export async function publishNotification(
  services: Services,
  snapshot: OutputSnapshot,
): Promise<void> {
  const { permissions, statusService } = services;
  const { isRunning, isPosted } = await statusService.getState();
  // An unreadable database hides the settings, so it neither starts nor stops the service.
  if (!snapshot.status && !isRunning && !isPosted) return;

  const notification = await selectNotification(services, snapshot);
  if (!notification) return statusService.stop();

  const cache = getOutputCache(services);
  const key = JSON.stringify(notification);
  // Without the permission, Android never lists the notification as posted.
  const isRemoved = !isPosted && (await permissions.isGranted('notifications'));
  if (isRunning && !isRemoved && key === cache.notificationKey) return;
  await statusService.show(notification);
  cache.notificationKey = key;
}
