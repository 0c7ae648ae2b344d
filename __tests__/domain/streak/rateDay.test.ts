import { HOUR_MS } from '../../../src/domain/calendar/duration';
import { rateDay } from '../../../src/domain/streak/rateDay';
import { EMPTY_STREAK } from '../../../src/domain/streak/streak';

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
  expect(rateDay({ ...DAY_AT_EVERY_LIMIT, ...changes }, EMPTY_STREAK, 0).status).toBe(
    expectedStatus,
  );
});

it('leaves a day unrated that ends at the instant of onboarding', () => {
  expect(rateDay(DAY_AT_EVERY_LIMIT, EMPTY_STREAK, DAY_AT_EVERY_LIMIT.endMs).status).toBe(
    'unrated',
  );
});
