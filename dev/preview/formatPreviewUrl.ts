import type { PreviewOptions } from './previewOptions';

export function formatPreviewUrl(options: PreviewOptions): string {
  const parameters = Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `/?${new URLSearchParams(parameters)}`;
}
