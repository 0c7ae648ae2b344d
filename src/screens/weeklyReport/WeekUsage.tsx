import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import type { ReportDetail } from '../../store/queries/weeklyReports';
import { useLanguage } from '../../store/settings/useSettings';
import { Quantity } from './Quantity';
import { formatDailyComparison, formatUsage } from './reportText';

const USAGE_METRICS = ['screenMin', 'managedMin', 'unlocks'] as const;

export function WeekUsage({
  report,
  previousWeek,
}: Pick<ReportDetail, 'report' | 'previousWeek'>): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  return (
    <>
      <SectionHeading>{t(previousWeek ? 'againstPrevious' : 'totals')}</SectionHeading>
      <Tile isPadded={false}>
        {USAGE_METRICS.map((metric) => {
          const title = t(`metric.${metric}`);
          const total = formatUsage(report[metric], metric, language);
          const comparison = formatDailyComparison(report, previousWeek, metric, language);
          return (
            <ListRow
              key={metric}
              title={title}
              subtitle={comparison}
              aria-label={[title, total, comparison].join(', ')}
              value={<Quantity>{total}</Quantity>}
            />
          );
        })}
      </Tile>
    </>
  );
}
