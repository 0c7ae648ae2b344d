import { useState, type ReactElement } from 'react';
import { toLocalMoment } from '../../src/domain/calendar/localDate';
import type { PermissionName } from '../../src/services/Permissions';
import { useEmitter } from '../outputs/useEmitter';
import { PERMISSION_LABELS, type PhoneSimulator } from '../preview/PhoneSimulator';
import { PackageId } from '../scenarios/sampleApps';

const DURATIONS_MIN = [1, 5, 10, 30, 60, 120, 480];

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} /> {label}
    </label>
  );
}

export function PhoneControls({ phone }: { phone: PhoneSimulator }): ReactElement {
  const { appCatalog, clock, documents, keyStore, permissions } = phone.services;
  const [packageId, setPackageId] = useState<string>(PackageId.TIKTOK);
  const [minutes, setMinutes] = useState(30);
  useEmitter(phone);
  useEmitter(documents);
  const sharedText = documents.sharedTexts.at(-1);

  return (
    <fieldset disabled={phone.isBusy}>
      <section>
        <h2>Pass time · {toLocalMoment(clock.getNowMs(), clock).format('ddd D MMM, HH:mm')}</h2>
        <div>
          <select
            aria-label="App"
            value={packageId}
            onChange={(event) => setPackageId(event.target.value)}
          >
            {appCatalog.apps.map((app) => (
              <option key={app.packageId} value={app.packageId}>
                {app.label}
              </option>
            ))}
          </select>
          <select
            aria-label="Duration"
            value={minutes}
            onChange={(event) => setMinutes(Number(event.target.value))}
          >
            {DURATIONS_MIN.map((durationMin) => (
              <option key={durationMin} value={durationMin}>
                {durationMin} min
              </option>
            ))}
          </select>
        </div>
        <div>
          <button onClick={() => void phone.runApp(packageId, minutes)}>Use the app</button>
          <button onClick={() => void phone.turnScreenOff(minutes)}>Screen off</button>
          <button onClick={() => void phone.unlockScreen()}>Unlock once</button>
        </div>
      </section>
      <section>
        <h2>Android</h2>
        <div>
          {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map((permission) => (
            <Checkbox
              key={permission}
              label={PERMISSION_LABELS[permission]}
              isChecked={permissions.granted[permission]}
              onChange={(isGranted) => phone.setPermission(permission, isGranted)}
            />
          ))}
          <Checkbox
            label="Battery restricted"
            isChecked={permissions.hasBatteryRestriction}
            onChange={(isRestricted) => phone.setBatteryRestricted(isRestricted)}
          />
          <Checkbox
            label="Key store reachable"
            isChecked={keyStore.isReachable}
            onChange={(isReachable) => phone.setKeyStoreReachable(isReachable)}
          />
        </div>
      </section>
      {sharedText && (
        <section>
          <h2>Share sheet</h2>
          <pre>{sharedText}</pre>
        </section>
      )}
    </fieldset>
  );
}
