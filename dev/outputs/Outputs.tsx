import type { ReactElement } from 'react';
import type { PhoneSimulator } from '../preview/PhoneSimulator';
import { HomeScreenWidgets } from './HomeScreenWidgets';
import { NotificationShade } from './NotificationShade';
import './outputs.css';

/** What Android shows for Dorong while the app is closed. */
export function Outputs({ phone }: { phone: PhoneSimulator }): ReactElement {
  return (
    <div className="outputs">
      <NotificationShade services={phone.services} />
      <HomeScreenWidgets phone={phone} />
    </div>
  );
}
