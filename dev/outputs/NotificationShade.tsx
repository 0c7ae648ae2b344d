import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { PALETTES } from '../../src/theme/colors';
import type { FakeServices } from '../fakes/createFakeServices';
import { useEmitter } from './useEmitter';

const APP_ICON_URI = Asset.fromModule(require('../../assets/images/notification-icon.png')).uri;

interface NotificationCardProps {
  iconText?: string | null;
  color?: string;
  title: string;
  text: string;
}

function NotificationCard({
  iconText,
  color = PALETTES.light.primary,
  title,
  text,
}: NotificationCardProps): ReactElement {
  return (
    <li>
      <span style={{ background: color }}>{iconText ?? <img alt="" src={APP_ICON_URI} />}</span>
      <p>
        <b>{title}</b>
        {text}
      </p>
    </li>
  );
}

/** The expanded status notification and the goal notices. */
export function NotificationShade({
  services: { notifier, permissions, statusService },
}: {
  services: FakeServices;
}): ReactElement {
  useEmitter(notifier);
  useEmitter(permissions);
  useEmitter(statusService);
  const { notification } = statusService;

  return (
    <ul className="shade" aria-label="Notifications">
      {notification && permissions.granted.notifications && (
        <NotificationCard {...notification} text={notification.expandedText} />
      )}
      {notifier.visibleNotices.map((notice) => (
        <NotificationCard key={notice.id} {...notice} />
      ))}
    </ul>
  );
}
