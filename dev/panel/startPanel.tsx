import { createRoot } from 'react-dom/client';
import { loadPreviewFonts } from '../loadPreviewFonts';
import type { PreviewOptions } from '../preview/previewOptions';
import { PreviewPage } from './PreviewPage';
import './panel.css';

/** Mounts the control panel, and beside it a frame that loads the app. */
export async function startPanel(options: PreviewOptions): Promise<void> {
  await loadPreviewFonts();
  createRoot(document.getElementById('root')!).render(<PreviewPage options={options} />);
}
