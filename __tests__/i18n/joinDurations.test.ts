import { joinDurations, NO_BREAK_SPACE } from '../../src/i18n/markup';

it.each([
  ['Screen off for 45 min', 'Screen off for 45_min'],
  ['19:37 · 1 h 14 min a day', '19:37 · 1_h_14_min a day'],
  ['6 h of data', '6_h of data'],
  ['2 hatchlings', '2 hatchlings'],
])('joinDurations turns "%s" into "%s"', (text, expectedText) => {
  expect(joinDurations(text).replaceAll(NO_BREAK_SPACE, '_')).toBe(expectedText);
});
