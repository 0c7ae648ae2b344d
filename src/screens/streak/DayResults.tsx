import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoteLine } from '../../components/feedback/NoteLine';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { AppText } from '../../components/text/AppText';
import type { DaySummary } from '../../domain/calendar/daySummary';
import { getDayLimits, isFloorCarriedOver, listBrokenGoals } from '../../domain/goals/brokenGoals';
import { GOAL_NAMES, type GoalName } from '../../domain/goals/goals';
import { formatMinutes } from '../../i18n/formatters';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { SPACING } from '../../theme/layout';

/** The three results of `day` against the goals that applied on it. */
export function DayResults({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation('streak');
  const { colors } = useAppTheme();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const limits = getDayLimits(day);
  const brokenGoals = listBrokenGoals(day, limits);
  const results = { floor: day.minIndex, managedMin: day.managedMin, unlocks: day.unlocks };
  const formatVerdict = (isBroken: boolean): string => {
    if (day.status === 'unrated') return t(isBroken ? 'day.outside' : 'day.within');
    if (isBroken) return t('day.notKept');
    return t(day.closed ? 'day.kept' : 'day.keptSoFar');
  };
  const formatValue = (goal: GoalName, value: number): string =>
    goal === 'managedMin' ? formatMinutes(value, language) : String(value);

  const renderResult = (goal: GoalName): ReactElement => {
    const isBroken = brokenGoals.includes(goal);
    const title = t(`day.result.${goal}`);
    const result = formatValue(goal, results[goal]);
    const goalText = t(`day.goal.${goal}`, {
      count: limits[goal],
      limit: formatValue(goal, limits[goal]),
    });
    const verdict = formatVerdict(isBroken);
    return (
      <ListRow
        key={goal}
        aria-label={[title, result, goalText, verdict].join(', ')}
        title={title}
        subtitle={goalText}
        leading={
          <Icon
            name={isBroken ? 'minus-circle-outline' : 'check-circle'}
            color={isBroken ? 'bandLow' : 'primary'}
          />
        }
        value={
          <View style={!isLargeText && styles.result}>
            <AppText variant="numericMedium">{result}</AppText>
            <AppText variant="labelMedium" color={isBroken ? 'bandLow' : 'onSurfaceVariant'}>
              {verdict}
            </AppText>
          </View>
        }
      />
    );
  };

  return (
    <>
      <Tile isPadded={false} style={[styles.tile, { backgroundColor: colors.background }]}>
        {GOAL_NAMES.map(renderResult)}
      </Tile>
      {brokenGoals.includes('floor') && isFloorCarriedOver(day, limits.floor) && (
        <NoteLine icon="weather-night">{t('day.carriedOver')}</NoteLine>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: SPACING.xs },
  result: { alignItems: 'flex-end' },
});
