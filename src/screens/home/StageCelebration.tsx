import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { showSaveError } from '../../components/feedback/toast';
import { MascotPond } from '../../components/mascot/MascotPond';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useIsMotionReduced } from '../../components/system/reducedMotion';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import { getStage, isLaterStage, type Stage } from '../../domain/streak/stage';
import { useUpdateSettings } from '../../store/settings/useSettings';
import { useStatus } from '../../store/status/useStatus';
import { SPACING } from '../../theme/layout';

const MASCOT_SIZE = 160;
/** Leaves time for the sheet to open before the mascot changes. */
const GROWTH_DELAY_MS = 900;

interface GrowingMascotProps {
  previousStage: Stage;
  stage: Stage;
}

function GrowingMascot({ previousStage, stage }: GrowingMascotProps): ReactElement {
  const [hasGrown, setHasGrown] = useState(useIsMotionReduced());
  useEffect(() => {
    const timer = setTimeout(() => setHasGrown(true), GROWTH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <MascotPond
      stage={hasGrown ? stage : previousStage}
      band="high"
      size={MASCOT_SIZE}
      isAnimated
    />
  );
}

/** A sheet that shows each new stage once. Several stages gained at once are shown as one. */
export function StageCelebration(): ReactElement {
  const { t } = useTranslation('streak');
  const isFocused = useIsFocused();
  const { streak, settings } = useStatus();
  const updateSettings = useUpdateSettings();
  // Closes the sheet without waiting for the save, and also when the save fails.
  const [dismissedStage, setDismissedStage] = useState<Stage | null>(null);
  const stage = getStage(streak.totalGoalDays);
  const isVisible =
    isFocused && stage !== dismissedStage && isLaterStage(stage, settings.celebratedStage);

  const dismissSheet = (): void => {
    setDismissedStage(stage);
    updateSettings({ celebratedStage: stage }).catch(showSaveError);
  };

  return (
    <BottomSheet isVisible={isVisible} label={t('celebration.label')} onDismiss={dismissSheet}>
      <View style={styles.content}>
        <GrowingMascot previousStage={settings.celebratedStage} stage={stage} />
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {t('celebration.label')}
        </AppText>
        <Sentence role="heading" isCentered>
          {t(`stageSentence.${stage}`)}
        </Sentence>
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {t('celebration.message', { goalDays: streak.totalGoalDays })}
        </AppText>
      </View>
      <Button variant="tonal" label={t('celebration.dismiss')} onPress={dismissSheet} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, marginBottom: SPACING.lg },
});
