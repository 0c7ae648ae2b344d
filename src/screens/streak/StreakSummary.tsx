import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoteLine } from '../../components/feedback/NoteLine';
import { FigureTiles } from '../../components/layout/FigureTiles';
import { MascotPond } from '../../components/mascot/MascotPond';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import type { Band } from '../../domain/balance/balanceIndex';
import { getNextStage, getStage } from '../../domain/streak/stage';
import type { Streak } from '../../domain/streak/streak';
import { SPACING } from '../../theme/layout';

const MASCOT_SIZE = 184;
const POND_WIDTH = 316;

interface StreakSummaryProps {
  streak: Streak;
  band: Band;
}

export function StreakSummary({ streak, band }: StreakSummaryProps): ReactElement {
  const { t } = useTranslation('streak');
  const { current, best, totalGoalDays } = streak;
  const stage = getStage(totalGoalDays);
  const remainingGoalDays = getNextStage(totalGoalDays)?.remainingGoalDays ?? 0;
  return (
    <>
      <View style={styles.hero}>
        <MascotPond
          stage={stage}
          band={band}
          size={MASCOT_SIZE}
          pondWidth={POND_WIDTH}
          isAnimated
        />
        <Sentence isCentered>{t(`stageSentence.${stage}`)}</Sentence>
        <AppText color="onSurfaceVariant" isCentered>
          {t(`outlook.${stage}`, { count: remainingGoalDays })}
        </AppText>
      </View>
      <FigureTiles
        figures={[
          { value: current, label: t('figures.current', { count: current }) },
          { value: best, label: t('figures.best') },
          { value: totalGoalDays, label: t('figures.total', { count: totalGoalDays }) },
        ]}
      />
      {totalGoalDays === 0 && <NoteLine icon="flag-outline">{t('goalDayHint')}</NoteLine>}
    </>
  );
}

const styles = StyleSheet.create({
  // The drawing has its own margin above the mascot.
  hero: { marginTop: -SPACING.lg, marginBottom: SPACING.sm, gap: 6 },
});
