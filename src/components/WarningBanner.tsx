import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface WarningBannerProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A problem that does not block the screen, with the action that resolves it. */
export function WarningBanner({
  message,
  actionLabel,
  onAction,
}: WarningBannerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.bandMidContainer }]}>
      <Icon name="information-outline" size={20} color="bandMid" />
      <AppText variant="bodySmall" style={styles.message}>
        {message}
      </AppText>
      <Button variant="text" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.medium,
  },
  message: { flex: 1 },
});
