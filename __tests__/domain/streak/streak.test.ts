import { applyGoalDay, applyMissedDay } from '../../../src/domain/streak/streak';

const STREAK = { current: 6, best: 9, totalGoalDays: 20, shields: 0, goalDaysSinceShield: 3 };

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
