import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { SPACING } from '../../theme/layout';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      // ActivityIndicator passes its props straight to the native view, which has no aria-label.
      accessible
      accessibilityLabel={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.xxxl } });
