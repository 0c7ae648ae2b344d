import { getBand } from '../../../src/domain/balance/balanceIndex';

it('starts the bands at 30 and 60', () => {
  expect([29, 30, 59, 60].map(getBand)).toEqual(['low', 'mid', 'mid', 'high']);
});
