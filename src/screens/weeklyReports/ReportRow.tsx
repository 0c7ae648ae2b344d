import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { CompactIndexRing } from '../../components/ring/CompactIndexRing';
import type { ReportSummary } from '../../domain/reports/weeklyReport';
import { formatWeek } from '../../i18n/weekText';
import { useLanguage } from '../../store/settings/useSettings';
import { formatReportSubtitle } from './reportListText';

export function ReportRow({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const language = useLanguage();
  const { weekStart } = report;
  const average = Math.round(report.avgIndex);
  const title = formatWeek(weekStart, language);
  const subtitle = formatReportSubtitle(report, language);
  return (
    <Tile isPadded={false}>
      <ListRow
        title={title}
        titleVariant="titleMedium"
        subtitle={subtitle}
        aria-label={[title, `${t('figures.average')} ${average}`, subtitle].join(', ')}
        leading={<CompactIndexRing balanceIndex={average} />}
        hasChevron
        onPress={() => navigation.navigate('WeeklyReport', { weekStart })}
      />
    </Tile>
  );
}
