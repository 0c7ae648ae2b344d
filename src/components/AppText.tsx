import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { joinKoreanWords } from '../i18n/markup';
import { useAppTheme } from '../theme/appTheme';
import type { ColorToken } from '../theme/colors';
import type { TypeRole } from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TypeRole;
  color?: ColorToken;
  isCentered?: boolean;
}

function joinWords(child: ReactNode): ReactNode {
  return typeof child === 'string' ? joinKoreanWords(child) : child;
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
