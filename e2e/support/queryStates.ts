import type { AppDriver } from './AppDriver';
import type { ScreenState } from './defineScreenshots';

type Step = (app: AppDriver) => Promise<unknown>;

function interceptReads({ page }: AppDriver, isFailing: boolean): Promise<void> {
  return page.evaluate((shouldReject) => {
    window.preview!.phone.services.database.read = () =>
      shouldReject ? Promise.reject(new Error('disk I/O error')) : new Promise(() => {});
  }, isFailing);
}

/**
 * Returns the `loading` and `error` states of a screen that reads the database.
 * `openParent` leads to the screen from which `openScreen` starts, if that is not Home.
 */
export function createQueryStates(
  openScreen: Step,
  openParent?: Step,
): Record<string, ScreenState> {
  const createState = (isFailing: boolean): ScreenState => ({
    async arrange(app) {
      await app.getControl(app.translate('home:goals.title')).waitFor();
      await openParent?.(app);
      await interceptReads(app, isFailing);
      await openScreen(app);
    },
  });
  return { loading: createState(false), error: createState(true) };
}
