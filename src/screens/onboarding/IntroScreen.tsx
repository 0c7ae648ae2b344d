import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { AnimatedIndex } from '../../components/ring/AnimatedIndex';
import { IndexScene } from '../../components/ring/IndexScene';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import { SPACING } from '../../theme/layout';
import { FeatureRow } from './FeatureRow';
import { EXAMPLE_INDEX } from './illustrations';
import { StepHeader } from './StepHeader';

/** On a short screen the scene sits beside the title, so that the whole step fits. */
function IntroHeading({ title }: { title: string }): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isRow = isShortScreen && !isLargeText;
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
