import type { Language } from '../domain/settings/settings';

/** Each family is the name of a file in assets/fonts, so its styles set no `fontWeight`. */
export const FONT_FAMILIES = {
  serif: 'Newsreader-Regular',
  serifMedium: 'Newsreader-Medium',
  serifKorean: 'GowunBatang-Bold',
  mono: 'IBMPlexMono-Regular',
  monoMedium: 'IBMPlexMono-Medium',
  icons: 'DorongIcons',
} as const;

interface TypeStyle {
  /** Undefined selects the system font. */
  fontFamily?: string;
  fontWeight?: '500';
  fontSize: number;
  lineHeight: number;
}

const { serif, serifMedium, serifKorean, mono, monoMedium } = FONT_FAMILIES;

const ENGLISH_TYPE_SCALE = {
  displayLarge: { fontFamily: serif, fontSize: 108, lineHeight: 108 },
  headlineLarge: { fontFamily: serif, fontSize: 34, lineHeight: 39 },
  headlineMedium: { fontFamily: serif, fontSize: 27, lineHeight: 33 },
  titleLarge: { fontFamily: serifMedium, fontSize: 24, lineHeight: 30 },
  titleMedium: { fontWeight: '500', fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontSize: 15, lineHeight: 20 },
  bodySmall: { fontSize: 14, lineHeight: 19 },
  labelLarge: { fontWeight: '500', fontSize: 14, lineHeight: 20 },
  labelMedium: { fontSize: 13, lineHeight: 18 },
  numericLarge: { fontFamily: monoMedium, fontSize: 24, lineHeight: 30 },
  numericMedium: { fontFamily: monoMedium, fontSize: 16, lineHeight: 22 },
  numericSmall: { fontFamily: mono, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TypeStyle>;

export type TypeRole = keyof typeof ENGLISH_TYPE_SCALE;
export type TypeScale = Record<TypeRole, TypeStyle>;

/** Type that is already large grows less than body text, as in Android's own scaling. */
export const MAX_FONT_SCALES: Partial<Record<TypeRole, number>> = {
  headlineLarge: 1.15,
  headlineMedium: 1.5,
  titleLarge: 1.5,
  numericLarge: 1.5,
};

export const TYPE_SCALES: Record<Language, TypeScale> = {
  en: ENGLISH_TYPE_SCALE,
  ko: {
    ...ENGLISH_TYPE_SCALE,
    headlineLarge: { fontFamily: serifKorean, fontSize: 29, lineHeight: 40 },
    headlineMedium: { fontFamily: serifKorean, fontSize: 23, lineHeight: 33 },
    titleLarge: { fontFamily: serifKorean, fontSize: 22, lineHeight: 30 },
  },
};
