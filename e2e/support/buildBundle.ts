import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const baseUrl = config.projects[0]!.use.baseURL!;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath || !html.includes('Dorong preview')) {
    throw new Error(`${baseUrl} does not serve the preview. Set PREVIEW_PORT to a free port.`);
  }
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the bundle: ${body.slice(0, 2000)}`);
}
