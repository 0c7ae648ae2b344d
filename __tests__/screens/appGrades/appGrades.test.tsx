import { fireEvent, screen } from '@testing-library/react-native';
import * as todayUse from '../../../src/screens/appGrades/formatTodayUse';
import {
  createTestPhone,
  ESSENTIAL_APP,
  MANAGED_APP,
  NEUTRAL_APP,
} from '../../support/createTestPhone';
import { openAppGrades } from '../../support/openAppGrades';
import { pressButton, pressRadio, runInBackground } from '../../support/renderApp';

async function openScreen(arrange = (_phone) => {}) {
  const phone = await createTestPhone();
  phone.runApp(NEUTRAL_APP, 0.3);
  phone.runApp(ESSENTIAL_APP, 12);
  phone.runApp(MANAGED_APP, 48);
  await phone.completeOnboarding();
  arrange(phone);
  await openAppGrades(phone);
  return phone;
}

const listRowLabels = () =>
  screen.queryAllByHintText('Changes this app’s grade').map((row) => row.props.accessibilityLabel);
const listRowNames = () => listRowLabels().map((label) => label.split(',')[0]);
const typeQuery = (query) => fireEvent.changeText(screen.getByLabelText('Search apps'), query);

/** Each render of a row formats its use once. */
const spyOnRowRenders = () => jest.spyOn(todayUse, 'formatTodayUse');

afterEach(() => jest.restoreAllMocks());

describe('App Grades', () => {
  it('lists each app with its grade and minutes, most used today first', async () => {
    await openScreen();

    expect(listRowLabels()).toEqual([
      'TikTok, Managed, 48 min today',
      'Maps, Essential, 12 min today',
      'Chrome, Neutral, Under 1 min today',
      'Spotify, Neutral, Not used today',
    ]);
  });

  it('combines the search with the grade filter', async () => {
    await openScreen();
    await pressRadio('Neutral');
    typeQuery('m');

    expect(listRowNames()).toEqual(['Chrome']);
  });

  it('clears the search and the filter from the empty result', async () => {
    await openScreen();
    await pressRadio('Managed');
    typeQuery('chrome');
    await pressButton('Show all apps');

    expect(listRowNames()).toHaveLength(4);
  });

  it('renders no unchanged row while the user types', async () => {
    await openScreen();
    const rowRenders = spyOnRowRenders();
    ['t', 'ti', 'tik'].forEach(typeQuery);

    expect(listRowNames()).toEqual(['TikTok']);
    expect(rowRenders).not.toHaveBeenCalled();
  });

  it('renders only the changed row after new usage', async () => {
    const phone = await openScreen();
    const rowRenders = spyOnRowRenders();
    await runInBackground(phone, () => phone.runApp(MANAGED_APP, 5));

    expect(rowRenders).toHaveBeenCalledTimes(1);
  });

  it('mounts only the first rows of 500 apps', async () => {
    await openScreen(({ services }) => {
      services.appCatalog.apps = Array.from({ length: 500 }, (_, appIndex) => ({
        packageId: `com.example.app${appIndex}`,
        label: `App ${appIndex}`,
        category: -1,
      }));
    });

    expect(listRowNames()).toContain('App 0');
    expect(listRowNames().length).toBeLessThan(50);
  });

  it('shows an app installed in the background with its preset', async () => {
    const phone = await openScreen();
    await runInBackground(phone, () => {
      phone.services.appCatalog.apps.push({
        packageId: 'com.instagram.android',
        label: 'Instagram',
        category: -1,
      });
    });

    expect(listRowLabels()).toContain('Instagram, Managed, Not used today');
  });

  it('says where apps come from when there are none', async () => {
    const phone = await createTestPhone();
    phone.services.appCatalog.apps = [];
    await phone.completeOnboarding();
    await openAppGrades(phone);

    expect(screen.getByText('No apps yet')).toBeOnTheScreen();
  });

  it('keeps the known apps and says so when the installed apps cannot be listed', async () => {
    await openScreen(({ services }) => {
      jest
        .spyOn(services.appCatalog, 'listInstalledApps')
        .mockRejectedValue(new Error('Binder died'));
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t check for new apps/);
    expect(listRowNames()).toContain('TikTok');
  });

  it('keeps the picker open on the stored grade when saving fails', async () => {
    const phone = await openScreen();
    await pressButton(/^TikTok/);
    jest.spyOn(phone.services.database, 'write').mockRejectedValue(new Error('Disk I/O error'));
    await pressRadio(/^Essential,/);

    expect(screen.getByRole('alert')).toHaveTextContent('That wasn’t saved. Try again.', {
      exact: false,
    });
    expect(screen.getByRole('radio', { name: /^Managed, preset/ })).toBeChecked();
  });
});
