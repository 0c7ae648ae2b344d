import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedIndex } from '../../components/AnimatedIndex';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IndexScene } from '../../components/IndexScene';
import { Screen } from '../../components/Screen';
import { Sentence } from '../../components/Sentence';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { FeatureRow } from './FeatureRow';
import { EXAMPLE_INDEX } from './illustrations';
import { StepHeader } from './StepHeader';

export function IntroScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'backup']);
  const navigation = useNavigation();
  const scale = useIsShortScreen() ? 0.55 : 0.85;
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
      <View aria-hidden>
        <IndexScene balanceIndex={EXAMPLE_INDEX} stage="hatchling" scale={scale} hasTicks={false}>
          <AnimatedIndex balanceIndex={EXAMPLE_INDEX} scale={scale} />
        </IndexScene>
      </View>
      <Sentence role="heading" variant="headlineLarge" isCentered>
        {text.title}
      </Sentence>
      <FeatureRow icon="trending-down" iconColor="gradeManaged" text={text.falls} />
      <FeatureRow icon="moon-waning-crescent" iconColor="rest" text={text.rises} />
      <FeatureRow icon="lock-open-variant-outline" text={text.neverLocks} />
    </Screen>
  );
}
