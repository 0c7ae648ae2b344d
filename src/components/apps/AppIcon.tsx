import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAppIconUri } from '../../store/apps/useAppIconUri';
import { useAppTheme } from '../../theme/appTheme';
import { AppText } from '../text/AppText';

interface AppIconProps {
  packageId: string;
  label: string;
  size?: number;
}

/** The installed app's icon, or the first character of `label` for an app that has none. */
export function AppIcon({ packageId, label, size = 40 }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  const uri = useAppIconUri(packageId);
  const frameStyle = { width: size, height: size, borderRadius: size * 0.3 };
  if (uri) return <Image aria-hidden source={{ uri }} fadeDuration={0} style={frameStyle} />;
  const [initial = ''] = label.trim();
  return (
    <View
      aria-hidden
      style={[styles.fallback, frameStyle, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText variant="titleMedium" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ fallback: { alignItems: 'center', justifyContent: 'center' } });
