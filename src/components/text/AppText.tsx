import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { joinDurations, joinKoreanWords } from '../../i18n/markup';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import { MAX_FONT_SCALES, type TypeRole } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TypeRole;
  color?: ColorToken;
  isCentered?: boolean;
}

function joinWords(child: ReactNode): ReactNode {
  return typeof child === 'string' ? joinDurations(joinKoreanWords(child)) : child;
}

/** Gives screen readers Korean text without the word joiners that control its wrapping. */
export function getSpokenLabel(children: ReactNode): string | undefined {
  return typeof children === 'string' && joinKoreanWords(children) !== children
    ? children
    : undefined;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  return (
    <Text
      aria-label={getSpokenLabel(children)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typeScale[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {Children.map(children, joinWords)}
    </Text>
  );
}
