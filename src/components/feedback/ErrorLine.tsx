import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../icons/InlineIcon';
import { AppText } from '../text/AppText';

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
  text: { flex: 1 },
});
