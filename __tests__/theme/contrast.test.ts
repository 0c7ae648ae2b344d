import { PALETTES, type ColorToken } from '../../src/theme/colors';

const SURFACES: ColorToken[] = ['background', 'surface'];

const TEXT_BACKGROUNDS: Partial<Record<ColorToken, ColorToken[]>> = {
  onSurface: [
    ...SURFACES,
    'surfaceVariant',
    'primaryContainer',
    'bandMidContainer',
    'restContainer',
  ],
  onSurfaceVariant: [...SURFACES, 'surfaceVariant', 'primaryContainer'],
  primary: [...SURFACES, 'bandMidContainer'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  error: SURFACES,
  onError: ['error'],
  inverseOnSurface: ['inverseSurface'],
  bandLow: [...SURFACES, 'bandLowContainer'],
  bandMid: [...SURFACES, 'bandMidContainer'],
  bandHigh: [...SURFACES, 'bandHighContainer'],
  gradeEssential: [...SURFACES, 'gradeEssentialContainer'],
  gradeNeutral: [...SURFACES, 'gradeNeutralContainer'],
  gradeManaged: [...SURFACES, 'gradeManagedContainer'],
  rest: [...SURFACES, 'restContainer'],
};
const GRAPHIC_TOKENS: ColorToken[] = ['outline', 'bandLowFill', 'bandMidFill', 'bandHighFill'];

function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const channel = Buffer.from(hexColor.slice(1), 'hex').readUInt8(channelIndex) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('the %s palette', (colorScheme) => {
  const palette = PALETTES[colorScheme];

  it.each(Object.entries(TEXT_BACKGROUNDS))(
    'gives %s text a contrast of 4.5',
    (token, backgrounds) => {
      const ratios = backgrounds.map((background) =>
        computeContrast(palette[token as ColorToken], palette[background]),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(GRAPHIC_TOKENS)('gives %s graphics a contrast of 3', (token) => {
    const ratios = SURFACES.map((background) =>
      computeContrast(palette[token], palette[background]),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  });
});
