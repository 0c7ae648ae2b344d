import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageState } from '../../components/feedback/MessageState';
import { Screen } from '../../components/layout/Screen';
import { getStage } from '../../domain/streak/stage';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useStatus } from '../../store/status/useStatus';
import { AccessRevokedTile } from './AccessRevokedTile';
import { GoalsTile } from './GoalsTile';
import { HomeHeader } from './HomeHeader';
import { PausedScene, PendingScene, ReadingScene } from './HomeScene';
import { ReadingSummary } from './ReadingSummary';
import { RefreshFailureBanner } from './RefreshFailureBanner';
import { StageCelebration } from './StageCelebration';
import { StreakButton } from './StreakButton';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { reading, goals, streak, pausedSinceMs, lastProcessedAtMs } = useStatus();
  const { granted } = usePermissions();
  const stage = getStage(streak.totalGoalDays);

  if (!granted.usageAccess) {
    return (
      <Screen header={<HomeHeader />}>
        <View style={styles.scene}>
          <PausedScene stage={stage} pausedSinceMs={pausedSinceMs ?? lastProcessedAtMs} />
          <StreakButton streak={streak} />
        </View>
        <AccessRevokedTile />
      </Screen>
    );
  }

  return (
    <Screen header={<HomeHeader />}>
      <RefreshFailureBanner />
      <View>
        {reading ? (
          <ReadingScene stage={stage} reading={reading} />
        ) : (
          <PendingScene stage={stage} />
        )}
        <StreakButton streak={streak} />
      </View>
      {reading ? (
        <ReadingSummary reading={reading} />
      ) : (
        <MessageState title={t('noIndex.title')} message={t('noIndex.message')} />
      )}
      {reading && <GoalsTile today={reading.today} goals={goals} />}
      <StageCelebration />
    </Screen>
  );
}

const styles = StyleSheet.create({ scene: { flexGrow: 1 } });
