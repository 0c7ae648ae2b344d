import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedIndex } from '../../components/AnimatedIndex';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IndexScene } from '../../components/IndexScene';
import { Screen } from '../../components/Screen';
import { Sentence } from '../../components/Sentence';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { SPACING } from '../../theme/layout';
import { FeatureRow } from './FeatureRow';
import { EXAMPLE_INDEX } from './illustrations';
import { StepHeader } from './StepHeader';

/** On a short screen the scene sits beside the title, so that the whole step fits. */
function IntroHeading({ title }: { title: string }): ReactElement {
  const isShort = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isRow = isShort && !isLargeText;
  const scale = isRow ? 0.46 : 0.85;
  return (
    <View style={isRow ? styles.row : styles.column}>
      <View aria-hidden>
        <IndexScene balanceIndex={EXAMPLE_INDEX} stage="hatchling" scale={scale} hasTicks={false}>
          <AnimatedIndex balanceIndex={EXAMPLE_INDEX} scale={scale} />
        </IndexScene>
      </View>
      {isRow ? (
        <Sentence role="heading" style={styles.title}>
          {title.replace('\n', ' ')}
        </Sentence>
      ) : (
        <Sentence role="heading" variant="headlineLarge" isCentered>
          {title}
        </Sentence>
      )}
    </View>
  );
}

export function IntroScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'backup']);
  const navigation = useNavigation();
  const text = t('intro', { returnObjects: true });
  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <>
          <Button label={text.start} onPress={() => navigation.navigate('OnboardingUsageAccess')} />
          <Button
            variant="text"
            label={t('backup:restore.action')}
            onPress={() => navigation.navigate('Restore')}
          />
          <AppText variant="labelMedium" color="onSurfaceVariant" isCentered>
            {text.notMedical}
          </AppText>
        </>
      }
    >
      <IntroHeading title={text.title} />
      <FeatureRow icon="trending-down" iconColor="gradeManaged" text={text.falls} />
      <FeatureRow icon="moon-waning-crescent" iconColor="rest" text={text.rises} />
      <FeatureRow icon="lock-open-variant-outline" text={text.neverLocks} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
