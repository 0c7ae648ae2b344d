import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { MessageState } from '../../components/MessageState';
import { NoteLine } from '../../components/NoteLine';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Sentence } from '../../components/Sentence';
import { listLargestChanges } from '../../domain/statistics/indexTimeline';
import { formatBuilding } from '../../i18n/statusText';
import { loadIndexDetail, type IndexDetail } from '../../store/indexDetail';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import { useLanguage } from '../../store/useSettings';
import { useStatus } from '../../store/useStatus';
import { ChangeList } from './ChangeList';
import { formatTimelineSentence } from './formatTimelineSentence';
import { IndexChart } from './IndexChart';

function Summary({ timeline }: Pick<IndexDetail, 'timeline'>): ReactElement {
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
      <Summary timeline={detail.timeline} />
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
