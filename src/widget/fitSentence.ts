import { NO_BREAK_SPACE, stripEmphasis } from '../i18n/markup';
import type { WidgetSize } from '../services/WidgetHost';
import { estimateTextWidthEm } from './fontMetrics';

export const LINE_HEIGHT_EM = 1.2;
const MIN_FONT_SIZE = 12;
const BALANCING_STEP_EM = 0.5;
const SPACE_WIDTH_EM = estimateTextWidthEm(' ');

interface FittedSentence {
  fontSize: number;
  /** Each line holds whole `<em>` elements. */
  lines: string[];
}

interface MeasuredText {
  markup: string;
  widthEm: number;
}

/** An emphasized phrase is one word, and so is a number with its unit. */
function splitWords(sentence: string): MeasuredText[] {
  return sentence
    .replace(/<em>.*?<\/em>|\d [a-z]/g, (phrase) => phrase.replace(/ /g, NO_BREAK_SPACE))
    .split(/[ \n]+/)
    .map((markup) => ({ markup, widthEm: estimateTextWidthEm(stripEmphasis(markup)) }));
}

function joinWords(line: MeasuredText, word: MeasuredText): MeasuredText {
  return {
    markup: `${line.markup} ${word.markup}`,
    widthEm: line.widthEm + SPACE_WIDTH_EM + word.widthEm,
  };
}

function wrapWords(words: MeasuredText[], widthEm: number): string[] {
  const lines: MeasuredText[] = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    const extendedLine = lastLine && joinWords(lastLine, word);
    if (extendedLine && extendedLine.widthEm <= widthEm) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines.map(({ markup }) => markup);
}

/** Wraps at the smallest width that needs no more lines than `widthEm` does. */
function wrapEvenly(words: MeasuredText[], widthEm: number): string[] {
  const lineCount = wrapWords(words, widthEm).length;
  let evenWidthEm = words.reduce(joinWords).widthEm / lineCount - BALANCING_STEP_EM;
  while (wrapWords(words, evenWidthEm).length > lineCount) evenWidthEm += BALANCING_STEP_EM;
  return wrapWords(words, Math.min(evenWidthEm, widthEm));
}

/**
 * Breaks `sentence` into lines at the largest font size that fits `box`. The library has no text
 * spans, so a coloured figure needs explicit lines. What cannot fit joins the last line.
 */
export function fitSentence(
  sentence: string,
  box: WidgetSize,
  maxFontSize: number,
): FittedSentence {
  const words = splitWords(sentence);
  const longestWordEm = Math.max(...words.map(({ widthEm }) => widthEm));
  const getMaxLineCount = (fontSize: number): number =>
    Math.floor(box.heightDp / (fontSize * LINE_HEIGHT_EM));
  const isFitting = (fontSize: number): boolean =>
    longestWordEm * fontSize <= box.widthDp &&
    wrapWords(words, box.widthDp / fontSize).length <= getMaxLineCount(fontSize);

  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && !isFitting(fontSize)) fontSize -= 1;

  const lines = wrapEvenly(words, box.widthDp / fontSize);
  const lastLineIndex = Math.max(0, Math.min(lines.length, getMaxLineCount(fontSize)) - 1);
  return {
    fontSize,
    lines: [...lines.slice(0, lastLineIndex), lines.slice(lastLineIndex).join(' ')],
  };
}
