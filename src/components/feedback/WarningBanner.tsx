import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import { Button } from '../controls/Button';
import { InlineIcon } from '../icons/InlineIcon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';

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
  const isLargeText = useIsLargeText();
  const action = <Button variant="text" label={actionLabel} onPress={onAction} />;
  return (
    <View style={[styles.banner, { backgroundColor: colors.bandMidContainer }]}>
      <View style={styles.line}>
        <InlineIcon
          name="information-outline"
          size={20}
          color="bandMid"
          textVariant={isLargeText ? 'bodySmall' : undefined}
        />
        <AppText variant="bodySmall" style={[styles.message, isLargeText && styles.wideMessage]}>
          {message}
        </AppText>
        {!isLargeText && action}
      </View>
      {isLargeText && <View style={styles.stackedAction}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.medium },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedAction: { alignSelf: 'flex-end' },
  message: { flex: 1 },
  wideMessage: { marginRight: SPACING.md },
});
