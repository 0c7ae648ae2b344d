import type { ReactElement } from 'react';
import { Text } from 'react-native';
import {
  joinKoreanWords,
  joinWithNoBreakSpaces,
  splitEmphasis,
  stripEmphasis,
} from '../../i18n/markup';
import { useAppTheme } from '../../theme/appTheme';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText, getSpokenLabel, type AppTextProps } from './AppText';

/** "−16 this hour", or a last figure with the space before it: neither may be split. */
const CLOSING_FIGURE = /<em>[+−]\d+<\/em> .{1,12}$| <em>[+−]?\d+<\/em>\.?$/;

interface SentenceProps extends AppTextProps {
  /** A translated string whose key figures are in `<em>` tags. */
  children: string;
}

/** The serif sentence that opens a screen. */
export function Sentence({
  variant = 'headlineMedium',
  children,
  ...textProps
}: SentenceProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const { fontFamily } = typeScale[variant];
  const emphasisStyle = {
    color: colors.primary,
    fontFamily: fontFamily === FONT_FAMILIES.serif ? FONT_FAMILIES.serifMedium : fontFamily,
  };
  return (
    <AppText aria-label={getSpokenLabel(stripEmphasis(children))} variant={variant} {...textProps}>
      {splitEmphasis(joinKoreanWords(children).replace(CLOSING_FIGURE, joinWithNoBreakSpaces)).map(
        ({ text, isEmphasized }, segmentIndex) =>
          isEmphasized ? (
            <Text key={segmentIndex} style={emphasisStyle}>
              {/\d/.test(text) ? joinWithNoBreakSpaces(text) : text}
            </Text>
          ) : (
            text
          ),
      )}
    </AppText>
  );
}
