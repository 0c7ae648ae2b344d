import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { MascotPond } from '../../components/mascot/MascotPond';
import { MessageState } from '../../components/MessageState';
import { NoteLine } from '../../components/NoteLine';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Sentence } from '../../components/Sentence';
import { addDays, type LocalDate } from '../../domain/calendar/localDate';
import { DAYS_PER_WEEK } from '../../domain/reports/weeklyReport';
import { formatDate } from '../../i18n/formatters';
import type { SqlConnection } from '../../services/Database';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import { useLanguage } from '../../store/useSettings';
import { loadReportList, REPORT_PAGE_SIZE, type ReportList } from '../../store/weeklyReports';
import { SPACING } from '../../theme/layout';
import { formatListSentence } from './reportListText';
import { ReportRow } from './ReportRow';

const MASCOT_SIZE = 150;

function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

interface ReportsProps {
  list: ReportList;
  onRequestPages: (pageCount: number) => void;
}

function Reports({ list, onRequestPages }: ReportsProps): ReactElement {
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
        const year = getYear(item.weekStart);
        const startsYear = year !== getYear(reports[index - 1]?.weekStart ?? currentWeekStart);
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
        {(list) => <Reports list={list} onRequestPages={setPageCount} />}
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
