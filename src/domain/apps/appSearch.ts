// Hangul is compared as the keys that type it, so that a syllable still being composed matches:
// 캌 is typed on the way to 카카. NFKD splits a syllable into its initial, vowel and final.

const FIRST_FINAL_CODE_POINT = 0x11a8;
const FINAL_KEYSTROKES =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

/** Letters that NFKD leaves whole. */
const LETTER_KEYSTROKES = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
};

const KEYSTROKES_BY_LETTER = new Map(
  [
    ...FINAL_KEYSTROKES.split(' ').map((keystrokes, finalIndex): [string, string] => [
      String.fromCodePoint(FIRST_FINAL_CODE_POINT + finalIndex),
      keystrokes,
    ]),
    ...Object.entries(LETTER_KEYSTROKES),
  ].map(([letter, keystrokes]) => [letter.normalize('NFKD'), keystrokes.normalize('NFKD')]),
);

/** Accents, spaces, invisible characters, hyphens, apostrophes and the Cheonjiin keypad's dots. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\s\u200b-\u200f\u2060'’-]|[\u119e\u11a2]/g;
const HANGUL_VOWEL = /[\u1161-\u1175]/;
const HANGUL_VOWELS_AND_FINALS = /[\u1161-\u1175\u11a8-\u11c2]/g;

/** The forms of a label that queries are compared with. */
export interface SearchKeys {
  keystrokes: string;
  /** The label with each Hangul syllable reduced to its initial consonant. */
  initials: string;
}

function decomposeText(text: string): string {
  return text.normalize('NFKD').toUpperCase().replace(IGNORED_CHARACTERS, '');
}

function toKeystrokes(decomposedText: string): string {
  return Array.from(decomposedText, (letter) => KEYSTROKES_BY_LETTER.get(letter) ?? letter).join(
    '',
  );
}

export function createSearchKeys(label: string): SearchKeys {
  const decomposedLabel = decomposeText(label);
  return {
    keystrokes: toKeystrokes(decomposedLabel),
    initials: toKeystrokes(decomposedLabel.replace(HANGUL_VOWELS_AND_FINALS, '')),
  };
}

/** Keeps the order of `apps`. A `query` without a Hangul vowel is read as initial consonants. */
export function searchApps<App extends { searchKeys: SearchKeys }>(
  apps: readonly App[],
  query: string,
): App[] {
  const queryKeystrokes = toKeystrokes(decomposeText(query));
  const keyName = HANGUL_VOWEL.test(queryKeystrokes) ? 'keystrokes' : 'initials';
  return apps.filter((app) => app.searchKeys[keyName].includes(queryKeystrokes));
}
