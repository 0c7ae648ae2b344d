import { readFileSync } from 'node:fs';
import { fitSentence } from '../../src/widget/fitSentence';
import { BASELINE_OFFSETS_EM } from '../../src/widget/fontMetrics';

describe('text layout', () => {
  const sentence = 'Clips 48 min in a row: <em>−16</em>';

  it('breaks a sentence into even lines', () => {
    expect(fitSentence(sentence, { widthDp: 220, heightDp: 68 }, 24)).toEqual({
      fontSize: 24,
      lines: ['Clips 48\u00A0min', 'in a row: <em>−16</em>'],
    });
  });

  it('loses no word in a box that is too small', () => {
    expect(fitSentence(sentence, { widthDp: 40, heightDp: 10 }, 24).lines).toEqual([
      'Clips 48\u00A0min in a row: <em>−16</em>',
    ]);
  });

  it.each(Object.entries(BASELINE_OFFSETS_EM))('knows the baseline of %s', (family, offsetEm) => {
    const font = readFileSync(`assets/fonts/${family}.ttf`);
    const headOffset = font.readUInt32BE(font.indexOf('head') + 8);
    const [unitsPerEm, yMax] = [18, 42].map((offset) => font.readInt16BE(headOffset + offset));
    expect(yMax! / unitsPerEm!).toBeCloseTo(offsetEm, 3);
  });
});
