import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { AppText } from '../../components/text/AppText';
import type { GoalLimits } from '../../domain/goals/brokenGoals';
import type { TodayTotals } from '../../domain/status';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING, TILE_PADDING } from '../../theme/layout';
import { FONT_FAMILIES } from '../../theme/typography';
import { buildGoalBars, type GoalBar } from './goalBars';

function GoalBarRow({ bar }: { bar: GoalBar }): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const remark = (
    <View style={[styles.remark, isLargeText && styles.stackedRemark]}>
      <AppText
        variant="labelMedium"
        color={bar.isBroken ? 'bandLow' : 'onSurfaceVariant'}
        style={styles.remarkText}
      >
        {bar.remark}
      </AppText>
      {bar.isBroken && <InlineIcon name="alert-circle-outline" size={14} color="bandLow" />}
    </View>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText maxFontSizeMultiplier={1.75}>{bar.title}</AppText>
          {!isLargeText && remark}
        </View>
        <AppText variant="numericMedium" maxFontSizeMultiplier={1.5} style={styles.figure}>
          {bar.value}
          {bar.limit !== undefined && (
            <Text style={[styles.limit, { color: colors.onSurfaceVariant }]}>/{bar.limit}</Text>
          )}
        </AppText>
      </View>
      {isLargeText && remark}
      <ProgressBar
        fraction={bar.fraction}
        tickFraction={bar.tickFraction}
        color={bar.isBroken ? 'bandLowFill' : 'primary'}
      />
    </View>
  );
}

export function GoalsTile({
  today,
  goals,
}: {
  today: TodayTotals;
  goals: GoalLimits;
}): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const bars = buildGoalBars(today, goals, useLanguage());
  const onTrack = t('goals.onTrack', {
    kept: bars.filter((bar) => !bar.isBroken).length,
    total: bars.length,
  });
  const barLabels = bars.map(({ title, value, remark }) => `${title} ${value}, ${remark}`);
  return (
    <Touchable
      aria-label={[`${t('goals.title')}, ${onTrack}`, ...barLabels].join('. ')}
      accessibilityHint={t('goals.hint')}
      onPress={() => navigation.navigate('Goals')}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View style={styles.line}>
        <View style={[styles.words, styles.heading]}>
          <AppText variant="titleMedium">{t('goals.title')}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {onTrack}
          </AppText>
        </View>
        <InlineIcon name="chevron-right" size={20} />
      </View>
      {bars.map((bar) => (
        <GoalBarRow key={bar.title} bar={bar} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING, paddingBottom: SPACING.xl, gap: 14, borderRadius: RADII.large },
  heading: { justifyContent: 'space-between' },
  bar: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  remark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedRemark: { marginTop: -SPACING.sm },
  remarkText: { flexShrink: 1 },
  figure: { fontSize: 14 },
  limit: { fontFamily: FONT_FAMILIES.mono },
});
