import { HOUR_MS } from '../../../src/domain/calendar/duration';
import { rateDay } from '../../../src/domain/streak/rateDay';
import { getStage } from '../../../src/domain/streak/stage';
import { applyGoalDay, applyMissedDay } from '../../../src/domain/streak/streak';

const STREAK = { current: 6, best: 9, totalGoalDays: 20, shields: 0, goalDaysSinceShield: 3 };
const START_MS = 100 * HOUR_MS;
const DAY_AT_EVERY_LIMIT = {
  startMs: START_MS,
  endMs: START_MS + 24 * HOUR_MS,
  sampleCount: 1440,
  minIndex: 40,
  goalFloor: 40,
  managedMin: 120,
  goalManagedMin: 120,
  unlocks: 80,
  goalUnlocks: 80,
};

it.each([
  ['every result equals its limit', {}, 'met'],
  ['the index went under the floor', { minIndex: 39 }, 'missed'],
  ['managed time passed its limit', { managedMin: 121 }, 'missed'],
  ['unlocks passed their limit', { unlocks: 81 }, 'missed'],
  ['half of the minutes have data', { sampleCount: 720 }, 'met'],
  ['under half of the minutes have data', { sampleCount: 719 }, 'unrated'],
  ['little data already breaks a goal', { sampleCount: 60, unlocks: 81 }, 'missed'],
  ['25 hours break a goal', { endMs: START_MS + 25 * HOUR_MS, unlocks: 81 }, 'missed'],
  ['26 hours break a goal', { endMs: START_MS + 26 * HOUR_MS, unlocks: 81 }, 'unrated'],
])('when %s, rates the day by its results', (_name, changes, expectedStatus) => {
  expect(rateDay({ ...DAY_AT_EVERY_LIMIT, ...changes }, STREAK, 0).status).toBe(expectedStatus);
});

it('leaves a day unrated that ends at the instant of onboarding', () => {
  expect(rateDay(DAY_AT_EVERY_LIMIT, STREAK, DAY_AT_EVERY_LIMIT.endMs).status).toBe('unrated');
});

it('earns a shield at the seventh goal day', () => {
  expect(applyGoalDay({ ...STREAK, goalDaysSinceShield: 6 })).toEqual({
    current: 7,
    best: 9,
    totalGoalDays: 21,
    shields: 1,
    goalDaysSinceShield: 0,
  });
});

it('restarts the shield count while two shields are held', () => {
  expect(applyGoalDay({ ...STREAK, shields: 2, goalDaysSinceShield: 6 })).toMatchObject({
    shields: 2,
    goalDaysSinceShield: 0,
  });
});

it('resets only the current streak on a missed day without a shield', () => {
  expect(applyMissedDay(STREAK)).toEqual({ ...STREAK, current: 0 });
});

it.each([
  [2, 'egg'],
  [3, 'hatchling'],
  [9, 'hatchling'],
  [10, 'juvenile'],
  [29, 'juvenile'],
  [30, 'adult'],
  [99, 'adult'],
  [100, 'elder'],
])('maps %d goal days to %s', (totalGoalDays, expectedStage) => {
  expect(getStage(totalGoalDays)).toBe(expectedStage);
});
