import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../text/AppText';

/** Marks a grade that differs from the app's preset. */
export function CustomGradeTag(): ReactElement {
  const { t } = useTranslation('appGrades');
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="labelMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {t('custom')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, borderRadius: RADII.small },
});
