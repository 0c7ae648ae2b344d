import * as fc from 'fast-check';
import { UNITS_PER_POINT } from '../../../src/domain/balance/rates';
import { PRIOR_MINUTES, simulateIndexWindows } from '../../../src/domain/balance/simulation';

const HUNDREDTH_UNITS = UNITS_PER_POINT / 100;

/** The definition, one window at a time, in hundredths of a point. */
function simulateDirectly(rates: number[]) {
  const values: number[] = [];
  for (let minuteIndex = PRIOR_MINUTES; minuteIndex < rates.length; minuteIndex += 1) {
    let level = 8000;
    for (const rate of rates.slice(minuteIndex - PRIOR_MINUTES, minuteIndex + 1)) {
      level += rate;
      if (level < 100) level = 100;
      if (level > 9900) level = 9900;
    }
    const lowerBound = rates[minuteIndex] >= 0 ? (values.at(-1) ?? 0) : 0;
    values.push(Math.max(lowerBound, Math.round(level / 100)));
  }
  return values;
}

it.each([3, 1439, 1440])('equals a direct simulation of %d windows', (windowCount) => {
  const spanArbitrary = fc.tuple(
    fc.constantFrom(-40, -25, -10, 0, 0, 20, 35),
    fc.integer({ min: 50, max: 300 }),
  );
  fc.assert(
    fc.property(fc.array(spanArbitrary, { minLength: 60, maxLength: 60 }), (spans) => {
      const rates = spans
        .flatMap(([rate, minuteCount]) => Array(minuteCount).fill(rate))
        .slice(0, PRIOR_MINUTES + windowCount);
      const units = rates.map((rate) => rate * HUNDREDTH_UNITS);
      const samples = simulateIndexWindows(
        { deltaUnits: units.slice(0, PRIOR_MINUTES), previousValue: null },
        units.slice(PRIOR_MINUTES).map((minuteUnits) => ({
          minuteMs: 0,
          units: minuteUnits,
          cause: 'none',
          packageId: null,
        })),
      );
      expect(samples.map(({ value }) => value)).toEqual(simulateDirectly(rates));
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('drops the minute that is 1,440 minutes old from the window', () => {
  const deltaUnits = [10 * UNITS_PER_POINT, ...Array(PRIOR_MINUTES - 1).fill(0)];
  const minute = { minuteMs: 0, units: -1, cause: 'neutralUse', packageId: 'app' };

  const samples = simulateIndexWindows({ deltaUnits, previousValue: null }, [minute, minute]);

  expect(samples.map(({ value }) => value)).toEqual([90, 80]);
});
