import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { MessageState } from '../../components/feedback/MessageState';
import { NoteLine } from '../../components/feedback/NoteLine';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { MascotPond } from '../../components/mascot/MascotPond';
import { Sentence } from '../../components/text/Sentence';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import { addDays, splitDate } from '../../domain/calendar/localDate';
import { formatDate } from '../../i18n/formatters';
import type { SqlConnection } from '../../services/Database';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import {
  loadReportList,
  REPORT_PAGE_SIZE,
  type ReportList,
} from '../../store/queries/weeklyReports';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING } from '../../theme/layout';
import { formatListSentence } from './reportListText';
import { ReportRow } from './ReportRow';

const MASCOT_SIZE = 150;

interface ReportListContentProps {
  list: ReportList;
  onRequestPages: (pageCount: number) => void;
}

function ReportListContent({ list, onRequestPages }: ReportListContentProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { reports, hasMore, currentWeekStart, stage } = list;
  const [latest] = reports;
  if (!latest || !currentWeekStart) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <MessageState
          illustration={<MascotPond stage={stage} band="high" size={MASCOT_SIZE} isAnimated />}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollView>
    );
  }

  const nextDate = formatDate(addDays(currentWeekStart, DAYS_PER_WEEK), 'weekdayLong', language);
  return (
    <FlatList
      data={reports}
      keyExtractor={({ weekStart }) => weekStart}
      renderItem={({ item, index }) => {
        const { year } = splitDate(item.weekStart);
        const startsYear =
          year !== splitDate(reports[index - 1]?.weekStart ?? currentWeekStart).year;
        return (
          <View style={styles.item}>
            {startsYear && <SectionHeading>{t('year', { year })}</SectionHeading>}
            <ReportRow report={item} />
          </View>
        );
      }}
      ListHeaderComponent={<Sentence>{formatListSentence(list, latest, language)}</Sentence>}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        hasMore ? null : (
          <NoteLine icon="calendar-blank-outline">{t('listNote', { date: nextDate })}</NoteLine>
        )
      }
      onEndReached={() => {
        if (hasMore) onRequestPages(reports.length / REPORT_PAGE_SIZE + 1);
      }}
      onEndReachedThreshold={0.25}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

export function WeeklyReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const [pageCount, setPageCount] = useState(1);
  const query = useDatabaseQuery(
    useCallback((sql: SqlConnection) => loadReportList(sql, pageCount), [pageCount]),
  );
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryContent query={query}>
        {(list) => <ReportListContent list={list} onRequestPages={setPageCount} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: SPACING.xxxl },
  list: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  header: { marginBottom: SPACING.sm },
  item: { gap: SPACING.md },
});
