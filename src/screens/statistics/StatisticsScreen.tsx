import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../components/feedback/MessageState';
import { NoteLine } from '../../components/feedback/NoteLine';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconBadge } from '../../components/icons/IconBadge';
import { FigureTiles } from '../../components/layout/FigureTiles';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import type { DaySummary } from '../../domain/calendar/daySummary';
import type { LocalDate } from '../../domain/calendar/localDate';
import { countCoveredDays } from '../../domain/statistics/period';
import { formatWeek } from '../../i18n/weekText';
import { loadStatistics, type Statistics } from '../../store/queries/statistics';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import { useLanguage } from '../../store/settings/useSettings';
import { MetricExplorer } from './MetricExplorer';
import { TopApps } from './TopApps';

function TodayFigures({ today }: { today: DaySummary }): ReactElement {
  const { t } = useTranslation('statistics');
  const { screenMin, unlocks, checks } = today;
  return (
    <>
      <SectionHeading>{t('today.heading')}</SectionHeading>
      <FigureTiles
        figures={[
          { value: screenMin, label: t('today.screenMin') },
          { value: unlocks, label: t('today.unlocks', { count: unlocks }) },
          { value: checks, label: t('today.checks', { count: checks }) },
        ]}
      />
      <NoteLine>{t('today.checkNote')}</NoteLine>
    </>
  );
}

function ReportsLink({ weekStart }: { weekStart: LocalDate | null }): ReactElement {
  const { t } = useTranslation(['statistics', 'reports']);
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Tile isPadded={false}>
      <ListRow
        title={t('reports:title')}
        subtitle={
          weekStart ? t('latestReport', { week: formatWeek(weekStart, language) }) : t('noReport')
        }
        icon="book-open-page-variant-outline"
        hasChevron
        onPress={() => navigation.navigate('WeeklyReports')}
      />
    </Tile>
  );
}

function PeriodContent({ statistics }: { statistics: Statistics | null }): ReactElement {
  const { t } = useTranslation('statistics');
  if (!statistics || countCoveredDays(statistics.days) === 0) {
    return (
      <MessageState
        illustration={<IconBadge name="poll" />}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  const today = statistics.days.at(-1)?.summary;
  return (
    <>
      <MetricExplorer statistics={statistics} />
      {today && <TodayFigures today={today} />}
      <TopApps apps={statistics.topApps} />
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('statistics');
  const query = useDatabaseQuery(loadStatistics);
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {(statistics) => (
          <>
            <PeriodContent statistics={statistics} />
            <ReportsLink weekStart={statistics?.latestReportWeekStart ?? null} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
