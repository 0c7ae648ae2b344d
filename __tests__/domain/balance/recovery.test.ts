import { estimateRecovery } from '../../../src/domain/balance/recovery';
import { MINUTE_MS } from '../../../src/domain/calendar/duration';

it.each([
  { name: 'the floor from below', balanceIndex: 22, expected: { minutes: 65, targetIndex: 40 } },
  { name: '10 more at the floor', balanceIndex: 40, expected: { minutes: 42, targetIndex: 50 } },
  { name: 'at most 99', balanceIndex: 97, expected: { minutes: 10, targetIndex: 99 } },
  { name: 'nothing at 99', balanceIndex: 99, expected: null },
])('targets $name', ({ balanceIndex, expected }) => {
  expect(estimateRecovery(balanceIndex, 40, 0)).toEqual(expected);
});

it('reaches deep rest sooner when the screen is already off', () => {
  expect(estimateRecovery(72, 40, 20 * MINUTE_MS)).toEqual({ minutes: 33, targetIndex: 82 });
});
