import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { InlineIcon } from '../icons/InlineIcon';
import { AppText } from '../text/AppText';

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
    <View style={styles.line}>
      <InlineIcon name={icon} size={18} color={iconColor} textVariant="labelMedium" />
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
