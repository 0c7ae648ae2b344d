import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { AppText } from '../../components/text/AppText';
import { STAGE_GOAL_DAYS } from '../../domain/streak/stage';
import type { Streak } from '../../domain/streak/streak';
import { useAppTheme } from '../../theme/appTheme';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';

export function StreakButton({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  function formatLabel(): string {
    const goalDaysToHatch = STAGE_GOAL_DAYS.hatchling - streak.totalGoalDays;
    if (goalDaysToHatch > 0) return t('streak.hatchesIn', { count: goalDaysToHatch });
    return streak.current > 0 ? t('streak.days', { days: streak.current }) : t('streak.none');
  }
  const label = formatLabel();
  const hasShields = streak.shields > 0;

  return (
    <Touchable
      aria-label={
        hasShields ? `${label}, ${t('streak.shields', { count: streak.shields })}` : label
      }
      accessibilityHint={t('streak.hint')}
      onPress={() => navigation.navigate('Streak')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.surface }]}>
        <AppText variant="labelLarge" style={styles.label}>
          {label}
        </AppText>
        {hasShields && (
          <View style={styles.shields}>
            <InlineIcon name="shield" size={16} color="rest" />
            <AppText variant="labelLarge">{streak.shields}</AppText>
          </View>
        )}
        <InlineIcon name="chevron-right" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: MIN_HEIGHTS.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.extraLarge,
  },
  label: { flexShrink: 1 },
  shields: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
