import { CommonActions, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScenario } from '../../dev/scenarios/buildScenario';
import { SCENARIOS, type ScenarioName } from '../../dev/scenarios/scenarios';
import type { RootStackParamList } from '../../src/navigation/routes';
import { updateSettings } from '../../src/processing/userChanges';
import { createTestPhone } from '../support/createTestPhone';
import { flushApp, pressButton, pressRadio, renderApp } from '../support/renderApp';

const NOW = '2026-03-19T16:20:00Z';
const ROUTE_PARAMS: Partial<RootStackParamList> = { WeeklyReport: { weekStart: '2026-03-09' } };
const HANGUL = /\p{Script=Hangul}/u;

/** Returns a phone set to Korean, whose stored app labels are therefore Korean too. */
async function createKoreanPhone(scenarioName: ScenarioName) {
  const phone = await createTestPhone({ startTime: NOW });
  phone.services.deviceInfo.languageCode = 'ko';
  await buildScenario(phone.services, SCENARIOS[scenarioName], Date.parse(NOW));
  return phone;
}

/** Searches text, and string props such as accessibility labels and placeholders. */
function findKoreanTexts() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) => [...node.children, ...Object.values(node.props)])
    .filter((value) => typeof value === 'string' && HANGUL.test(value));
}

function getNavigation(): NavigationProp<ParamListBase> {
  return screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)[0].props
    .navigation;
}

/** Opens each registered route and each of its segments; returns the Korean texts of each route. */
async function visitEveryRoute() {
  const koreanTextsByRoute: Record<string, string[]> = {};
  for (const name of getNavigation().getState().routeNames) {
    const params = ROUTE_PARAMS[name as keyof RootStackParamList];
    act(() => getNavigation().dispatch(CommonActions.reset({ routes: [{ name, params }] })));
    await flushApp();
    expect(getNavigation().getState().routes.at(-1)?.name).toBe(name);

    const koreanTexts = findKoreanTexts();
    // Settings' segments would change the language.
    const segmentCount = name === 'Settings' ? 0 : screen.queryAllByRole('radio').length;
    for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex += 1) {
      const segment = screen.queryAllByRole('radio')[segmentIndex];
      if (segment) fireEvent.press(segment);
      await flushApp();
      koreanTexts.push(...findKoreanTexts());
    }
    koreanTextsByRoute[name] = koreanTexts;
  }
  return koreanTextsByRoute;
}

async function chooseEnglish() {
  await pressButton('설정');
  await pressRadio('English');
  await screen.findByRole('heading', { name: 'Settings' });
  await flushApp();
}

describe('check 12: with the language set to English, no Korean text appears', () => {
  it('on any screen after onboarding', async () => {
    await renderApp(await createKoreanPhone('drifting'));
    expect(findKoreanTexts()).toContainEqual(expect.stringMatching(/틱\u2060?톡/));
    await chooseEnglish();

    const koreanTextsByRoute = await visitEveryRoute();

    expect(koreanTextsByRoute).toHaveProperty('WeeklyReport');
    expect(Object.values(koreanTextsByRoute).flat()).toEqual([]);
  }, 180_000);

  it('on any onboarding screen', async () => {
    const phone = await createKoreanPhone('fresh-install');
    await updateSettings(phone.services, { language: 'en' });
    await renderApp(phone);

    const koreanTextsByRoute = await visitEveryRoute();

    expect(koreanTextsByRoute).toHaveProperty('OnboardingGoals');
    expect(Object.values(koreanTextsByRoute).flat()).toEqual([]);
  });

  it('on the storage failure screen', async () => {
    const phone = await createTestPhone();
    const { deviceInfo, flagCache, keyStore } = phone.services;
    deviceInfo.languageCode = 'ko';
    flagCache.flags = { theme: 'system', language: 'en', onboarded: true };
    keyStore.isReachable = false;
    await renderApp(phone);

    expect(await visitEveryRoute()).toEqual({ StorageFailure: [], Restore: [] });
  });

  it('in the language picker, which says "Korean"', async () => {
    await renderApp(await createKoreanPhone('first-day'));

    await chooseEnglish();

    expect(screen.getByRole('radio', { name: 'Korean' })).toBeOnTheScreen();
  });
});
