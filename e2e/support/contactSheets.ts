import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure style="margin: 0">
    <figcaption>${path.basename(imagePath, '.png')}</figcaption>
    <img src="${source}" style="zoom: 0.5; border-radius: 32px">
  </figure>`;
}

/** Lays `imagePaths` out in grids, and returns the paths written: `<pathPrefix>-1.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  const sheetPaths: string[] = [];
  for (let firstIndex = 0; firstIndex < imagePaths.length; firstIndex += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(firstIndex, firstIndex + IMAGES_PER_SHEET).map(renderFigure);
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`<main style="display: inline-grid; gap: 12px; padding: 12px;
      grid-template-columns: repeat(${columnCount}, max-content); background: #8c918f;
      font: 16px/24px sans-serif">${figures.join('')}</main>`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
