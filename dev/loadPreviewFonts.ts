import { loadAsync } from 'expo-font';
import { FONT_FAMILIES } from '../src/theme/typography';

/** Loads for the browser the fonts that the Android build embeds. */
export function loadPreviewFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.serif]: require('../assets/fonts/Newsreader-Regular.ttf'),
    [FONT_FAMILIES.serifMedium]: require('../assets/fonts/Newsreader-Medium.ttf'),
    [FONT_FAMILIES.serifKorean]: require('../assets/fonts/GowunBatang-Bold.ttf'),
    [FONT_FAMILIES.mono]: require('../assets/fonts/IBMPlexMono-Regular.ttf'),
    [FONT_FAMILIES.monoMedium]: require('../assets/fonts/IBMPlexMono-Medium.ttf'),
    [FONT_FAMILIES.icons]: require('../assets/fonts/DorongIcons.ttf'),
  });
}
