import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export const openIndexDetail = (app: AppDriver) => app.tap(/^(Index|지수) \d/);
export const openStatistics = (app: AppDriver) => app.tapKeys('home:statistics');
export const openReports = (app: AppDriver) => app.tapKeys('home:statistics', 'reports:title');

export function getChart(app: AppDriver): Locator {
  return app.page.getByRole('slider').filter({ visible: true });
}

/** Drags from the chart's centre to `fraction` of its width. */
export async function dragChart(app: AppDriver, fraction: number): Promise<void> {
  const chart = getChart(app);
  await chart.locator('svg').waitFor();
  await chart.hover();
  const { x, y, width, height } = (await chart.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + fraction * width, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
}
