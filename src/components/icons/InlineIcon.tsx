import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { TypeRole } from '../../theme/typography';
import { Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends IconProps {
  size: number;
  /** Centres the icon on the first line of text in this variant, however many lines follow. */
  textVariant?: TypeRole;
}

/** A small icon beside text, which grows with the font scale. */
export function InlineIcon({ size, textVariant, ...iconProps }: InlineIconProps): ReactElement {
  const { typeScale } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const icon = <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />;
  if (!textVariant) return icon;
  return (
    <View style={[styles.line, { height: typeScale[textVariant].lineHeight * fontScale }]}>
      {icon}
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
