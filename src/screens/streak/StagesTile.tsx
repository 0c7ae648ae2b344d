import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Tile } from '../../components/layout/Tile';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { Mascot } from '../../components/mascot/Mascot';
import { MascotSilhouette } from '../../components/mascot/MascotSilhouette';
import { AppText } from '../../components/text/AppText';
import { getStage, STAGE_GOAL_DAYS, STAGES, type Stage } from '../../domain/streak/stage';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';

const MASCOT_SIZE = 52;

interface StageItemProps {
  stage: Stage;
  totalGoalDays: number;
}

function StageItem({ stage, totalGoalDays }: StageItemProps): ReactElement {
  const { t } = useTranslation('streak');
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const name = t(`stageName.${stage}`);
  const goalDays = STAGE_GOAL_DAYS[stage];
  const isReached = totalGoalDays >= goalDays;
  const isCurrent = stage === getStage(totalGoalDays);
  const reachedLabel = t(isCurrent ? 'stages.current' : 'stages.reached', { stage: name });
  return (
    <View
      accessible
      aria-label={isReached ? reachedLabel : t('stages.upcoming', { stage: name, goalDays })}
      style={[
        styles.stage,
        isLargeText && styles.wideStage,
        isCurrent && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {isReached ? (
        <Mascot stage={stage} band="high" size={MASCOT_SIZE} />
      ) : (
        <MascotSilhouette stage={stage} size={MASCOT_SIZE} />
      )}
      <AppText variant="labelMedium" maxFontSizeMultiplier={1.75} style={styles.caption}>
        {name}
      </AppText>
      <View style={styles.goalDays}>
        {isReached && <Icon name="check" size={14} color="primary" />}
        <AppText variant="numericSmall" color="onSurfaceVariant" style={styles.caption}>
          {goalDays}
        </AppText>
      </View>
    </View>
  );
}

export function StagesTile({ totalGoalDays }: { totalGoalDays: number }): ReactElement {
  const { t } = useTranslation('streak');
  return (
    <Tile>
      <View>
        <AppText role="heading" variant="titleMedium">
          {t('stages.title')}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('stages.message')}
        </AppText>
      </View>
      <View style={styles.stages}>
        {STAGES.map((stage) => (
          <StageItem key={stage} stage={stage} totalGoalDays={totalGoalDays} />
        ))}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  stages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
  },
  stage: {
    flexGrow: 1,
    minWidth: 58,
    paddingHorizontal: 2,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.medium,
  },
  wideStage: { flexGrow: 0, minWidth: '33%' },
  caption: { fontSize: 12, lineHeight: 18 },
  goalDays: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
