import type { Band } from '../domain/balance/balanceIndex';

export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

const LIGHT_PALETTE = {
  background: '#F4EFE5',
  surface: '#FFFCF6',
  surfaceVariant: '#E9E2D4',
  onSurface: '#14292C',
  onSurfaceVariant: '#52615F',
  outline: '#7A8581',
  outlineVariant: '#E2DACA',
  primary: '#0F6167',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D3E8E3',
  onPrimaryContainer: '#0B474C',
  error: '#B0342A',
  onError: '#FFFFFF',
  inverseSurface: '#14292C',
  inverseOnSurface: '#F5F0E5',
  track: '#E2DACA',
  bandLow: '#B0342A',
  bandLowFill: '#D9513F',
  bandLowContainer: '#FBE1D9',
  bandMid: '#875400',
  bandMidFill: '#C07905',
  bandMidContainer: '#FAEAC6',
  bandHigh: '#276C36',
  bandHighFill: '#43964F',
  bandHighContainer: '#DFEED5',
  gradeEssential: '#5048B0',
  gradeEssentialContainer: '#E6E3F8',
  gradeNeutral: '#625B50',
  gradeNeutralContainer: '#ECE6DA',
  gradeManaged: '#9A2F77',
  gradeManagedContainer: '#F6DDEC',
  rest: '#1B6494',
  restContainer: '#DEEDF5',
} as const;

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, HexColor>;

const DARK_PALETTE: Palette = {
  background: '#0B2024',
  surface: '#143136',
  surfaceVariant: '#1F4248',
  onSurface: '#F5F0E5',
  onSurfaceVariant: '#A9C1BE',
  outline: '#73928F',
  outlineVariant: '#26494F',
  primary: '#86D5CD',
  onPrimary: '#07282B',
  primaryContainer: '#1A4D51',
  onPrimaryContainer: '#C4EEE8',
  error: '#FF9A88',
  onError: '#3D0C06',
  inverseSurface: '#F5F0E5',
  inverseOnSurface: '#14292C',
  track: '#25484E',
  bandLow: '#FF9A88',
  bandLowFill: '#F87F6B',
  bandLowContainer: '#4A3032',
  bandMid: '#F5C264',
  bandMidFill: '#F2B648',
  bandMidContainer: '#40402A',
  bandHigh: '#97D996',
  bandHighFill: '#7CCB82',
  bandHighContainer: '#214A39',
  gradeEssential: '#BDB7FA',
  gradeEssentialContainer: '#313D63',
  gradeNeutral: '#CFC7B8',
  gradeNeutralContainer: '#384646',
  gradeManaged: '#F3A6D6',
  gradeManagedContainer: '#4C3853',
  rest: '#92CBF2',
  restContainer: '#1A4155',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SCRIM = { color: '#041012', opacity: 0.56 } as const;
export const EDGE_LIGHT_COLOR = '#F05442';

export const BAND_TOKENS = { low: 'bandLow', mid: 'bandMid', high: 'bandHigh' } as const;
export const GRADE_TOKENS = {
  essential: 'gradeEssential',
  neutral: 'gradeNeutral',
  managed: 'gradeManaged',
} as const;

/** `fill` is for graphics only: it reaches a contrast of 3:1, and `text` 4.5:1. */
export function getBandColors(palette: Palette, band: Band): { text: HexColor; fill: HexColor } {
  const token = BAND_TOKENS[band];
  return { text: palette[token], fill: palette[`${token}Fill`] };
}
