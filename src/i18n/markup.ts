const WORD_JOINER = '\u2060';
export const NO_BREAK_SPACE = '\u00a0';
const EMPHASIS_TAG = /<\/?em>/;

interface TextSegment {
  text: string;
  isEmphasized: boolean;
}

/**
 * Keeps an interpolated `value`, such as an app label, from acting as an `<em>` tag or as i18next
 * syntax, by splitting each such token with an invisible character.
 */
export function escapeMarkup(value: string): string {
  return value.replace(/<(?=\/?em>)|\{(?=\{)|\$(?=t\()/g, `$&${WORD_JOINER}`);
}

/** Splits a translated `sentence` at its `<em>` tags. */
export function splitEmphasis(sentence: string): TextSegment[] {
  return sentence
    .split(EMPHASIS_TAG)
    .map((text, segmentIndex) => ({ text, isEmphasized: segmentIndex % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

export function stripEmphasis(sentence: string): string {
  return sentence.split(EMPHASIS_TAG).join('');
}

/**
 * Makes Korean `text` wrap between words. Android breaks lines between any two syllables, and
 * React Native exposes no line-break style there.
 */
export function joinKoreanWords(text: string): string {
  if (!text.includes(' ')) return text;
  return text.replace(/[가-힣](?=[가-힣\w(])|[\w)%>](?=[가-힣])/g, `$&${WORD_JOINER}`);
}

export function joinWithNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps each duration in `text`, such as "1 h 14 min", on one line. */
export function joinDurations(text: string): string {
  return text.replace(/\d+ (h \d+ min|h|min)\b|간 \d+\u2060?분/g, joinWithNoBreakSpaces);
}
