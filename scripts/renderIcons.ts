/** Renders the PNG files in assets/images from the SVG files in assets/icon-sources. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/findChromium';

interface IconSpec {
  fileName: string;
  sourceName: string;
  sizePx: number;
  /** The side of the centred square that is kept, out of the source's 108 units. */
  cropSize: number;
  css?: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const SOURCE_SIZE = 108;
/** A launcher shows the middle 72 of an adaptive icon's 108 dp. */
const VISIBLE_SIZE = 72;
const COLOR_SOURCE = 'app-icon.svg';
const MONOCHROME_SOURCE = 'app-icon-monochrome.svg';

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sourceName: COLOR_SOURCE, sizePx: 1024, cropSize: VISIBLE_SIZE },
  {
    fileName: 'adaptive-icon.png',
    sourceName: COLOR_SOURCE,
    sizePx: 1024,
    cropSize: SOURCE_SIZE,
    css: '#background { display: none }',
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sourceName: MONOCHROME_SOURCE,
    sizePx: 1024,
    cropSize: SOURCE_SIZE,
  },
  {
    fileName: 'splash-icon.png',
    sourceName: COLOR_SOURCE,
    sizePx: 1024,
    cropSize: VISIBLE_SIZE,
    css: 'svg { border-radius: 50% }',
  },
  {
    fileName: 'notification-icon.png',
    sourceName: MONOCHROME_SOURCE,
    sizePx: 96,
    cropSize: 64,
    css: 'svg * { fill: #fff }',
  },
];

async function createIconHtml({ sourceName, cropSize, css = '' }: IconSpec): Promise<string> {
  const svg = await readFile(path.join(ASSET_DIRECTORY, 'icon-sources', sourceName), 'utf8');
  const inset = (SOURCE_SIZE - cropSize) / 2;
  const viewBox = `viewBox="${inset} ${inset} ${cropSize} ${cropSize}"`;
  return `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg.replace(/viewBox="[^"]*"/, viewBox)}`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
      await page.setContent(await createIconHtml(spec));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, 'images', spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
