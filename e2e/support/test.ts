import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { collectConsoleProblems } from './consoleProblems';

export { expect };

/** A test that uses `app` fails on any console error or warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const problems = collectConsoleProblems(page);
    await provide(new AppDriver(page));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});
