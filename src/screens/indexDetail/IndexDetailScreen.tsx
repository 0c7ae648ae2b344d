import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../components/feedback/MessageState';
import { NoteLine } from '../../components/feedback/NoteLine';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconBadge } from '../../components/icons/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { Sentence } from '../../components/text/Sentence';
import { listLargestChanges } from '../../domain/statistics/indexTimeline';
import { formatBuilding } from '../../i18n/statusText';
import { loadIndexDetail, type IndexDetail } from '../../store/queries/indexDetail';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import { useLanguage } from '../../store/settings/useSettings';
import { useStatus } from '../../store/status/useStatus';
import { ChangeList } from './ChangeList';
import { formatTimelineSentence } from './formatTimelineSentence';
import { IndexChart } from './IndexChart';

function TimelineSummary({ timeline }: Pick<IndexDetail, 'timeline'>): ReactElement {
  const language = useLanguage();
  const { reading, pausedSinceMs } = useStatus();
  const values = timeline.samples.map(({ value }) => value);
  const buildingHours = reading?.buildingHours ?? null;
  return (
    <>
      <Sentence>{formatTimelineSentence(values, pausedSinceMs !== null, language)}</Sentence>
      {buildingHours !== null && (
        <NoteLine icon="progress-clock">{formatBuilding(buildingHours, language)}</NoteLine>
      )}
    </>
  );
}

function IndexDetailContent({ detail }: { detail: IndexDetail }): ReactElement {
  const { t } = useTranslation('indexDetail');
  const { drops, rises } = listLargestChanges(detail.timeline);
  return (
    <>
      <TimelineSummary timeline={detail.timeline} />
      <IndexChart {...detail} />
      <ChangeList heading={t('drops')} emptyText={t('noDrops')} spans={drops} detail={detail} />
      <ChangeList heading={t('rises')} emptyText={t('noRises')} spans={rises} detail={detail} />
      <NoteLine>{t('clampNote')}</NoteLine>
    </>
  );
}

export function IndexDetailScreen(): ReactElement {
  const { t } = useTranslation('indexDetail');
  const query = useDatabaseQuery(loadIndexDetail);
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <IndexDetailContent detail={detail} />
          ) : (
            <MessageState
              illustration={<IconBadge name="chart-timeline-variant" />}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
