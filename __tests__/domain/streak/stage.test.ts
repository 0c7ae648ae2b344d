import { getStage } from '../../../src/domain/streak/stage';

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
