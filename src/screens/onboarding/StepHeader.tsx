import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useAppTheme } from '../../theme/appTheme';
import { GUTTER, MIN_HEIGHTS, RADII } from '../../theme/layout';

const STEP_COUNT = 5;

/** `stepNumber` starts at 1. */
export function StepHeader({ stepNumber }: { stepNumber: number }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      {Array.from({ length: STEP_COUNT }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[
            styles.segment,
            { backgroundColor: stepIndex < stepNumber ? colors.primary : colors.track },
          ]}
        />
      ))}
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
        {t('step', { stepNumber, stepCount: STEP_COUNT })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
  },
  segment: { width: 28, height: 4, borderRadius: RADII.full },
  label: { flex: 1, textAlign: 'right' },
});
