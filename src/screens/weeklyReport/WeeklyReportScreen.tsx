import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MessageState } from '../../components/feedback/MessageState';
import { NoteLine } from '../../components/feedback/NoteLine';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconBadge } from '../../components/icons/IconBadge';
import { FigureTiles } from '../../components/layout/FigureTiles';
import { Screen } from '../../components/layout/Screen';
import { Mascot } from '../../components/mascot/Mascot';
import { Sentence } from '../../components/text/Sentence';
import { getBand } from '../../domain/balance/balanceIndex';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import { formatWeekday } from '../../i18n/formatters';
import { formatWeek } from '../../i18n/weekText';
import type { SqlConnection } from '../../services/Database';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import { loadReportDetail, type ReportDetail } from '../../store/queries/weeklyReports';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING } from '../../theme/layout';
import { formatReportSentence } from './reportText';
import { WeekChart } from './WeekChart';
import { WeekTopApps } from './WeekTopApps';
import { WeekUsage } from './WeekUsage';

const MASCOT_SIZE = 116;
/** At a font scale of 1. The mascot moves above a sentence that would be narrower. */
const MIN_SENTENCE_WIDTH = 180;

function ReportContent({ report, days, previousWeek, topApps, stage }: ReportDetail): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const { minIndex, daysMet, dayCount } = report;
  const average = Math.round(report.avgIndex);
  const ratedDayCount = days.filter(
    ({ summary }) => summary && summary.status !== 'unrated',
  ).length;
  const lowestDayIndex = days.findIndex(({ summary }) => summary?.minIndex === minIndex);
  const lowestWeekday = formatWeekday(lowestDayIndex, 'short', language);
  return (
    <>
      <View style={styles.header}>
        <Sentence style={[styles.sentence, { flexBasis: MIN_SENTENCE_WIDTH * fontScale }]}>
          {formatReportSentence(report, language)}
        </Sentence>
        <Mascot stage={stage} band={getBand(average)} size={MASCOT_SIZE} isAnimated />
      </View>
      {dayCount < DAYS_PER_WEEK && (
        <NoteLine icon="calendar-blank-outline">{t('partialNote', { count: dayCount })}</NoteLine>
      )}
      <FigureTiles
        figures={[
          { value: average, label: t('figures.average') },
          { value: minIndex, label: t('figures.lowest', { weekday: lowestWeekday }) },
          {
            value: ratedDayCount === 0 ? '–' : `${daysMet}/${ratedDayCount}`,
            label: t('figures.goalDays'),
          },
        ]}
      />
      <WeekChart days={days} defaultIndex={lowestDayIndex} />
      <WeekUsage report={report} previousWeek={previousWeek} />
      <WeekTopApps topApps={topApps} />
    </>
  );
}

export function WeeklyReportScreen({
  route,
}: StaticScreenProps<{ weekStart: LocalDate }>): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { weekStart } = route.params;
  const query = useDatabaseQuery(
    useCallback((sql: SqlConnection) => loadReportDetail(sql, weekStart), [weekStart]),
  );
  return (
    <Screen title={formatWeek(weekStart, language)}>
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <ReportContent {...detail} />
          ) : (
            <MessageState
              illustration={<IconBadge name="calendar-blank-outline" />}
              title={t('missing.title')}
              message={t('missing.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  sentence: { flexGrow: 1, flexShrink: 1 },
});
