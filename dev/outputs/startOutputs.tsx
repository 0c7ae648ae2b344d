import { createRoot } from 'react-dom/client';
import { loadPreviewFonts } from '../loadPreviewFonts';
import { loadPreviewServices, savePreviewServices } from '../preview/loadPreviewServices';
import { PhoneSimulator } from '../preview/PhoneSimulator';
import { exposePreviewHandle } from '../preview/previewHandle';
import type { PreviewOptions } from '../preview/previewOptions';
import { GlowOverlay } from './GlowOverlay';
import { Outputs } from './Outputs';

/** Mounts the outputs alone in this window, with the app closed. */
export async function startOutputs(options: PreviewOptions): Promise<void> {
  const [services] = await Promise.all([loadPreviewServices(options), loadPreviewFonts()]);
  const phone = new PhoneSimulator(services);
  createRoot(document.getElementById('root')!).render(
    <>
      <Outputs phone={phone} />
      <GlowOverlay edgeLight={services.edgeLight} />
    </>,
  );
  exposePreviewHandle({ phone, save: () => savePreviewServices(services) });
}
