import { FONT_FAMILIES } from '../theme/typography';

/**
 * The distance in em from the top of an Android TextView to its baseline. With font padding, which
 * the library cannot turn off, it is the `yMax` of the font's `head` table.
 */
export const BASELINE_OFFSETS_EM: Record<string, number> = {
  [FONT_FAMILIES.serif]: 1.0655,
  [FONT_FAMILIES.serifMedium]: 1.0655,
  [FONT_FAMILIES.serifKorean]: 1.165,
  [FONT_FAMILIES.mono]: 1.119,
  [FONT_FAMILIES.monoMedium]: 1.132,
};
const ROBOTO_BASELINE_OFFSET_EM = 1.056;

/** An undefined `fontFamily` is the system font. */
export function getBaselineOffsetEm(fontFamily: string | undefined): number {
  return BASELINE_OFFSETS_EM[fontFamily ?? ''] ?? ROBOTO_BASELINE_OFFSET_EM;
}

function estimateCharacterWidthEm(character: string): number {
  if (/[ \u00A0.,:’!fijlrt]/.test(character)) return 0.31;
  if (/[A-Zmw]/.test(character)) return 0.76;
  // From the CJK blocks on, including Hangul and emoji, characters are square.
  return character >= '\u2E80' ? 1 : 0.54;
}

/** Errs on the wide side. A widget is laid out natively, so JavaScript cannot measure its text. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}
