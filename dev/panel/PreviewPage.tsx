import { useSyncExternalStore, type ReactElement } from 'react';
import { GlowOverlay } from '../outputs/GlowOverlay';
import { Outputs } from '../outputs/Outputs';
import { formatPreviewUrl } from '../preview/formatPreviewUrl';
import { onPreviewReady } from '../preview/previewHandle';
import type { PreviewOptions } from '../preview/previewOptions';
import { SCENARIO_NAMES, SCENARIOS } from '../scenarios/scenarios';
import { PhoneControls } from './PhoneControls';

/** The app runs in a frame, so that its window, and each modal in it, has a phone's size. */
export function PreviewPage({ options }: { options: PreviewOptions }): ReactElement {
  const phone = useSyncExternalStore(onPreviewReady, () => window.preview?.phone);

  return (
    <div className="preview">
      <div className="phone">
        <iframe title="Dorong" src={formatPreviewUrl({ ...options, view: 'app' })} />
        {!phone && <p role="status">Preparing the phone…</p>}
        {phone && <GlowOverlay edgeLight={phone.services.edgeLight} />}
      </div>
      <aside>
        <h1>Dorong preview</h1>
        <section>
          <h2>Start again from a scenario</h2>
          <nav>
            {SCENARIO_NAMES.map((scenario) => (
              <a key={scenario} href={formatPreviewUrl({ ...options, scenario })}>
                {SCENARIOS[scenario].label}
              </a>
            ))}
          </nav>
        </section>
        {phone && <PhoneControls phone={phone} />}
      </aside>
      <aside>
        <h2>Notifications and widgets</h2>
        {phone && <Outputs phone={phone} />}
      </aside>
    </div>
  );
}
