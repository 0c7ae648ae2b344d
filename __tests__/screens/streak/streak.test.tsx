import { screen } from '@testing-library/react-native';
import { saveAppState } from '../../../src/db/repositories/appStateRepository';
import { MINUTES_PER_DAY } from '../../../src/domain/calendar/duration';
import { DEFAULT_GOALS } from '../../../src/domain/goals/goals';
import { saveGoals, updateSettings } from '../../../src/processing/userChanges';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { flushApp, pressButton, renderApp, runInBackground } from '../../support/renderApp';

/** 29 January precedes onboarding; 30 and 31 January and 2 February are met; 1 February is missed. */
async function createHatchlingPhone() {
  const phone = await createTestPhone({ startTime: '2027-01-29T09:00:00Z' });
  phone.keepScreenOff(MINUTES_PER_DAY);
  await phone.completeOnboarding();
  phone.keepScreenOff(2 * MINUTES_PER_DAY);
  phone.runApp(MANAGED_APP, 130);
  phone.keepScreenOff(2 * MINUTES_PER_DAY);
  await phone.processUsage();
  return phone;
}

async function openStreak(phone) {
  await updateSettings(phone.services, { celebratedStage: 'elder' });
  await renderApp(phone);
  await pressButton(/-day streak|^Hatches in/);
}

afterEach(() => jest.restoreAllMocks());

describe('Streak', () => {
  it('shows the stage, the figures and the next shield', async () => {
    await openStreak(await createHatchlingPhone());

    expect(screen.getByText('7 more goal days to become a juvenile.')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day in a row')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 best streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 goal days')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^0 of 2 shields.*next comes in 4 goal days/)).toBeOnTheScreen();
  });

  it('promises nothing further to an elder with two shields', async () => {
    const phone = await createTestPhone();
    await phone.completeOnboarding();
    const streak = {
      current: 38,
      best: 38,
      totalGoalDays: 126,
      shields: 2,
      goalDaysSinceShield: 0,
    };
    await phone.services.database.write((sql) => saveAppState(sql, { streak }));
    await openStreak(phone);

    expect(screen.getByText('Fully grown, and staying that way.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^2 of 2 shields.*You hold the most you can/)).toBeOnTheScreen();
  });

  it('compares a day with the goals that applied on it', async () => {
    const phone = await createHatchlingPhone();
    await saveGoals(phone.services, { ...DEFAULT_GOALS, managedMin: 300 });
    await openStreak(phone);
    await pressButton('Monday 1 February, Missed');

    expect(
      screen.getByLabelText('Managed time, 130 min, Goal: up to 120 min, Not kept'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Unlocks, 0, Goal: up to 80, Kept')).toBeOnTheScreen();
  });

  it('explains why a day is not rated', async () => {
    await openStreak(await createHatchlingPhone());
    await pressButton('Previous month');
    await pressButton('Friday 29 January, Not rated');

    expect(screen.getByText(/^This was before you set your goals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Unlocks, 0, Goal: up to 80, Within goal')).toBeOnTheScreen();
  });

  it('pages between the first recorded month and the current one', async () => {
    await openStreak(await createHatchlingPhone());
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await pressButton('Previous month');
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();

    await pressButton('Next month');
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('shows only today, and what a goal day is, before any day has data', async () => {
    const phone = await createTestPhone();
    await phone.completeOnboarding();
    await openStreak(phone);

    expect(screen.getByHintText('Shows this day’s results')).toHaveAccessibleName(
      'Monday 4 January, Open',
    );
    expect(screen.getByText(/^Keep all three goals/)).toBeOnTheScreen();
  });

  it('loads the month again on Retry after a failed read', async () => {
    const phone = await createHatchlingPhone();
    await openStreak(phone);
    jest.spyOn(phone.services.database, 'read').mockRejectedValueOnce(new Error('Disk I/O error'));
    await pressButton('Previous month');
    await pressButton('Retry');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('the stage celebration', () => {
  it('appears on Home when a closed day brings a new stage', async () => {
    const phone = await createTestPhone();
    await phone.completeOnboarding();
    await renderApp(phone);
    expect(screen.queryByText('A new stage')).toBeNull();

    await runInBackground(phone, () => phone.keepScreenOff(3 * MINUTES_PER_DAY));
    await flushApp();

    expect(await screen.findByText('Dorong is a hatchling.')).toBeOnTheScreen();
  });

  it('does not return after it is dismissed', async () => {
    const phone = await createHatchlingPhone();
    await renderApp(phone);
    await pressButton('Lovely');
    screen.unmount();

    await renderApp(phone);

    expect(await screen.findByRole('button', { name: /-day streak/ })).toBeOnTheScreen();
    expect(screen.queryByText('A new stage')).toBeNull();
  });
});
