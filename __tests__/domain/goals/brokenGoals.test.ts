import { isFloorCarriedOver } from '../../../src/domain/goals/brokenGoals';

it.each([
  { startIndex: 39, expected: true },
  { startIndex: 40, expected: false },
  { startIndex: null, expected: false },
])('carries a floor of 40 over from $startIndex: $expected', ({ startIndex, expected }) => {
  expect(isFloorCarriedOver({ startIndex }, 40)).toBe(expected);
});
