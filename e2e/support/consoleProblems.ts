import type { Page } from '@playwright/test';

// Printed only in a browser, by libraries and about libraries.
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  // react-native-modal, through react-native-web's BackHandler and TouchableWithoutFeedback.
  /BackHandler is not supported on web/,
  /Accessing element\.ref was removed in React 19/,
];

/** Returns a list that collects each uncaught error, console error and warning of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !LIBRARY_WARNINGS.some((warning) => warning.test(text))) problems.push(text);
  });
  return problems;
}
