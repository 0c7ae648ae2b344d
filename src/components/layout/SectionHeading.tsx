import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../text/AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="bodySmall" color="onSurfaceVariant" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
