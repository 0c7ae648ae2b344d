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
    expect(formatReason({ ...use, isContinuous: false }, 'en')).toBe('Clips 48 min this hour: −14');
  });

  it('says that the change of a longer session covers only the hour', () => {
    expect(formatReason({ ...use, minutes: 125, change: -24 }, 'en')).toBe(
      'Clips 125 min in a row: −24 this hour',
    );
  });

  it('does not name a short rest as the longest of the day', () => {
    expect(formatReason({ kind: 'fullyRested', longestRestMin: 2 }, 'en')).toBe(
      'You are fully rested.',
    );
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
    ['a fall from the target', -10, 40, 'back to 60'],
    ['a fall on a day that began at the target', -3, 60, 'back to 60'],
    ['a fall from below the target', -3, 55, 'up to 60'],
    ['a rise', 3, 99, 'up to 60'],
  ])('words the target after %s', (_, hourChange, startIndex, expected) => {
    const reading = { recovery, balanceIndex: 50, hourChange, today: { startIndex } };
    expect(formatRecovery(reading, 'en')).toBe(`Screen off ~35 min → ${expected}`);
  });

  it('needs no rest at 99', () => {
    expect(formatRecovery({ recovery: null }, 'en')).toBe('Already above target');
  });
});

it('never says that the index has 0 hours of data', () => {
  expect(formatBuilding(0, 'en')).toBe('Building your index — under 1 h of data');
});
