import { createRoot } from 'react-dom/client';
import { loadPreviewFonts } from '../loadPreviewFonts';
import { loadPreviewServices, savePreviewServices } from '../preview/loadPreviewServices';
import { PhoneSimulator } from '../preview/PhoneSimulator';
import { announcePreview } from '../preview/previewHandle';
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
  announcePreview({ phone, save: () => savePreviewServices(services) });
}
