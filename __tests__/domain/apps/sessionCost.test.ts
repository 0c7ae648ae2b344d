import { estimateSessionCost } from '../../../src/domain/apps/sessionCost';

it.each([
  ['essential', 0],
  ['neutral', 4],
  ['managed', 9],
] as const)('estimates 30 minutes of %s use at %d points', (grade, expectedCost) => {
  expect(estimateSessionCost(grade, 30)).toBe(expectedCost);
});
