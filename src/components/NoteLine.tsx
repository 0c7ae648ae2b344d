import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

interface NoteLineProps {
  icon?: IconName;
  iconColor?: ColorToken;
  children: string;
}

/** A small remark after an icon. */
export function NoteLine({
  icon = 'information-outline',
  iconColor,
  children,
}: NoteLineProps): ReactElement {
  return (
    <View style={[styles.line, styles.note]}>
      <InlineIcon name={icon} size={18} color={iconColor} textVariant="labelMedium" />
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

/** An error message that a screen reader announces when it appears. */
export function ErrorLine({ children }: { children: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.line}>
      <InlineIcon name="alert-circle-outline" size={18} color="error" textVariant="bodySmall" />
      <AppText variant="bodySmall" color="error" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  note: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
