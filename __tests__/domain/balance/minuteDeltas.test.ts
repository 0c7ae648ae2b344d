import { computeMinuteDeltas } from '../../../src/domain/balance/minuteDeltas';
import { UNITS_PER_POINT } from '../../../src/domain/balance/rates';
import { MINUTE_MS } from '../../../src/domain/calendar/duration';

describe('minute deltas', () => {
  const createSpan = (activity, startMinute, endMinute, packageId = null) => ({
    activity,
    packageId,
    startMs: startMinute * MINUTE_MS,
    endMs: endMinute * MINUTE_MS,
  });
  const computeMinute = (spans, minute) =>
    computeMinuteDeltas(spans, minute * MINUTE_MS, (minute + 1) * MINUTE_MS)[0];

  it.each([
    ['managed', 19, -0.25, 'managedUse'],
    ['managed', 20, -0.4, 'managedUse'],
    ['neutral', 19, -0.1, 'neutralUse'],
    ['neutral', 20, -0.16, 'neutralUse'],
    ['essential', 20, 0, 'none'],
    ['rest', 29, 0.2, 'rest'],
    ['rest', 30, 0.35, 'deepRest'],
  ])('rates %s minute %d at %d', (activity, minute, expectedDelta, expectedCause) => {
    const { units, cause } = computeMinute([createSpan(activity, 0, 60)], minute);

    expect([units / UNITS_PER_POINT, cause]).toEqual([expectedDelta, expectedCause]);
  });

  it('prorates a minute and names its largest contributor', () => {
    const spans = [createSpan('rest', 0, 0.5), createSpan('managed', 0.5, 1, 'app')];

    expect(computeMinute(spans, 0)).toMatchObject({
      units: -0.025 * UNITS_PER_POINT,
      cause: 'managedUse',
      packageId: 'app',
    });
  });
});
