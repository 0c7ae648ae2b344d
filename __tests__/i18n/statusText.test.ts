import { splitEmphasis } from '../../src/i18n/markup';
import {
  formatBuilding,
  formatReason,
  formatReasonMarkup,
  formatRecovery,
} from '../../src/i18n/statusText';

const use = {
  kind: 'use',
  appLabel: 'Clips',
  minutes: 48,
  isContinuous: true,
  change: -14,
} as const;

describe('formatReason', () => {
  it('names the app, the minutes and the change', () => {
    expect(formatReason(use, 'en')).toBe('Clips 48 min in a row: −14');
    expect(formatReason(use, 'ko')).toBe('Clips 48분 연속 사용: −14');
  });

  it('says "in a row" only for one session', () => {
    expect(formatReason({ ...use, isContinuous: false }, 'en')).toBe('Clips 48 min in total: −14');
  });

  it('gives the longest rest at 99', () => {
    expect(formatReason({ kind: 'fullyRested', longestRestMin: 438 }, 'en')).toContain(
      '7 h 18 min',
    );
  });

  it.each(['<em>A</em>', '{{change}}', '$t(paused)', "$& $' $$", 'Tom & Jerry <3'])(
    'keeps the app label %s as text',
    (appLabel) => {
      const segments = splitEmphasis(formatReasonMarkup({ ...use, appLabel }, 'en'));
      expect(segments.map(({ text }) => text.replaceAll('\u2060', ''))).toEqual([
        `${appLabel} 48 min in a row: `,
        '−14',
      ]);
    },
  );
});

describe('formatRecovery', () => {
  const recovery = { minutes: 35, targetIndex: 60 };

  it.each([
    [{ recovery, hourChange: -3 }, 'Screen off ~35 min → back to 60'],
    [{ recovery, hourChange: 3 }, 'Screen off ~35 min → up to 60'],
    [{ recovery: null, hourChange: 0 }, 'Already above target'],
  ])('formats %j', (reading, expected) => {
    expect(formatRecovery(reading, 'en')).toBe(expected);
  });
});

it('never says that the index has 0 hours of data', () => {
  expect(formatBuilding(0, 'en')).toBe('Building your index — under 1 h of data');
});
