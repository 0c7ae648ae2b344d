import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import ICON_CODE_POINTS from '../../theme/iconCodePoints.json';
import type { IconName } from '../../theme/icons';
import { FONT_FAMILIES } from '../../theme/typography';

interface GlyphProps {
  name: IconName;
  size: number;
  color?: string;
}

/** Draws an icon in any CSS `color`. Paper's components draw their icons with it too. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Glyph name={name} size={size} color={colors[color]} />;
}

const styles = StyleSheet.create({
  glyph: { fontFamily: FONT_FAMILIES.icons, includeFontPadding: false, flexShrink: 0 },
});
