import { stripEmphasis } from '../../../src/i18n/markup';
import { formatTimelineSentence } from '../../../src/screens/indexDetail/formatTimelineSentence';

describe('formatTimelineSentence', () => {
  it.each([
    [[99, 53], false, 'Your index is 53, down from a high of 99.'],
    [[53, 99], false, 'Your index is 99, up from a low of 53.'],
    [[99, 53, 70], false, 'Your index is 70, after a low of 53 and a high of 99.'],
    [[99, 53], true, 'Before the pause, your index ranged from 53 to 99.'],
    [[80, 80], false, 'Your index has stayed at 80.'],
  ])('describes %j when isPaused is %p', (values, isPaused, expectedText) => {
    expect(stripEmphasis(formatTimelineSentence(values, isPaused, 'en'))).toBe(expectedText);
  });
});
