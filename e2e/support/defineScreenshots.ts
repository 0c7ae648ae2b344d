import { test, type BrowserContext, type Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { LANGUAGES } from '../../src/domain/settings/settings';
import { AppDriver } from './AppDriver';
import { collectConsoleProblems } from './consoleProblems';
import { writeContactSheets } from './contactSheets';

export interface ScreenState extends Pick<PreviewOptions, 'scenario' | 'time'> {
  /** Leads from the app's first screen to the state. It runs once for each language. */
  arrange?(app: AppDriver): Promise<unknown>;
  /** Makes the window as tall as the scrolling content. `TEXT_SCALE` does so for every state. */
  isFullHeight?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const THEMES = ['light', 'dark'] as const;
const SYSTEM_BAR_INSETS = { top: 24, bottom: 16 };
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_COUNT = 10;
/** Limits the image of a long list. */
const MAX_HEIGHT = 2400;

const settings = z
  .object({
    VIEWPORT: z.templateLiteral([z.int(), 'x', z.int()]).default('390x844'),
    THEME: z.enum(THEMES).optional(),
    LOCALE: z.enum(LANGUAGES).optional(),
    TEXT_SCALE: z.coerce.number().optional(),
  })
  .parse(process.env);
const [width, height] = settings.VIEWPORT.split('x').map(Number) as [number, number];

async function openPhonePage(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  await page.setViewportSize({ width, height });
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
  return page;
}

/** Returns the first screenshot that equals the one before it, or the last of an animation. */
async function captureSettledPage(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let settleCount = 0; settleCount < MAX_SETTLE_COUNT; settleCount += 1) {
    const previousImage = image;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function resizeToContent(page: Page): Promise<void> {
  await captureSettledPage(page);
  // A dialog or a sheet has to fit the real window.
  if (await page.getByRole('dialog').first().isVisible()) return;
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, height + overflowHeight) });
}

/** Declares one test for each of `states`, which renders it in each theme and language. */
export function defineScreenshots(screenName: string, states: Record<string, ScreenState>): void {
  const screenDirectory = path.join(OUTPUT_DIRECTORY, screenName);
  const imagePaths: string[] = [];
  test.use({ deviceScaleFactor: 2 });

  for (const [stateName, { arrange, isFullHeight, ...options }] of Object.entries(states)) {
    test(`${screenName} ${stateName}`, async ({ context }) => {
      mkdirSync(screenDirectory, { recursive: true });
      for (const language of settings.LOCALE ? [settings.LOCALE] : LANGUAGES) {
        const page = await openPhonePage(context);
        const problems = collectConsoleProblems(page);
        const app = new AppDriver(page);
        await app.open({ ...options, language, textScale: settings.TEXT_SCALE });
        await arrange?.(app);
        await page.mouse.move(0, 0);
        if (isFullHeight || settings.TEXT_SCALE) await resizeToContent(page);

        for (const theme of settings.THEME ? [settings.THEME] : THEMES) {
          await page.emulateMedia({ colorScheme: theme });
          const imagePath = path.join(screenDirectory, `${stateName}.${language}.${theme}.png`);
          writeFileSync(imagePath, await captureSettledPage(page));
          imagePaths.push(imagePath);
        }
        await page.close();
        // Printed instead of asserted: a failure would restart the worker and split the sheets.
        problems.forEach((problem) => console.warn(`${stateName}: ${problem}`));
      }
    });
  }

  test.afterAll(async ({ browser }) => {
    const pathPrefix = path.join(OUTPUT_DIRECTORY, screenName);
    const sheetPaths = await writeContactSheets(browser, imagePaths, pathPrefix);
    sheetPaths.forEach((sheetPath) => console.log(`Contact sheet: ${sheetPath}`));
  });
}
