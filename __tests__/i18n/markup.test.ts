import { joinDurations, joinKoreanWords } from '../../src/i18n/markup';

it.each([
  ['Screen off for 45 min', 'Screen off for 45_min'],
  ['19:37 · 1 h 14 min a day', '19:37 · 1_h_14_min a day'],
  ['6 h of data', '6_h of data'],
  ['하루 1시간 25분', '하루 1시간_25분'],
  ['사용 시간 확인', '사용 시간 확인'],
  ['2 hatchlings', '2 hatchlings'],
])('joinDurations turns "%s" into "%s"', (text, expectedText) => {
  expect(joinDurations(text).replaceAll('\u00a0', '_')).toBe(expectedText);
});

it('leaves Korean text a line break only at its spaces', () => {
  expect(joinKoreanWords('약 5분 끄면').replaceAll('\u2060', '+')).toBe('약 5+분 끄+면');
});
