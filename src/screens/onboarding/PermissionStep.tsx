import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { Screen } from '../../components/layout/Screen';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { useSystemSettings } from '../../components/system/useSystemSettings';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import type { PermissionName } from '../../services/Permissions';
import { usePermissions } from '../../store/permissions/usePermissions';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { FeatureRow } from './FeatureRow';
import { RestrictedSettingsHelp } from './RestrictedSettingsHelp';
import { StepHeader } from './StepHeader';

interface PermissionStepProps {
  stepNumber: number;
  permission: PermissionName;
  illustration: ReactNode;
  featureIcons: [IconName, IconName];
  onContinue: () => void;
}

function StepActions({
  permission,
  onContinue,
}: Pick<PermissionStepProps, 'permission' | 'onContinue'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { requestPermission } = useSystemSettings();
  const isGranted = usePermissions().granted[permission];

  if (isGranted) {
    return (
      <>
        <View accessible aria-live="polite" style={styles.granted}>
          <InlineIcon name="check-circle" size={20} color="bandHigh" />
          <AppText style={styles.grantedText}>{t(`${permission}.granted`)}</AppText>
        </View>
        <Button label={t('continue')} onPress={onContinue} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t(`${permission}.request`)}
        trailingIcon={permission === 'notifications' ? undefined : 'open-in-new'}
        onPress={() => requestPermission(permission)}
      />
      {permission === 'usageAccess' ? (
        <>
          <Button label={t('continue')} isDisabled onPress={onContinue} />
          <AppText variant="labelMedium" color="onSurfaceVariant" isCentered>
            {t('usageAccess.requiredNote')}
          </AppText>
        </>
      ) : (
        <Button variant="text" label={t('skip')} onPress={onContinue} />
      )}
    </>
  );
}

/** Explains one permission and asks for it. Only usage access cannot be skipped. */
export function PermissionStep({
  stepNumber,
  permission,
  illustration,
  featureIcons,
  onContinue,
}: PermissionStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isGranted = usePermissions().granted[permission];
  const isShortScreen = useIsShortScreen();
  const text = t(permission, { returnObjects: true });
  return (
    <Screen
      header={<StepHeader stepNumber={stepNumber} />}
      footer={<StepActions permission={permission} onContinue={onContinue} />}
    >
      {/* On a short screen, the privacy statements of usage access need the space. */}
      {!(isShortScreen && permission === 'usageAccess') && illustration}
      <View style={styles.heading}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t(permission === 'usageAccess' ? 'required' : 'optional')}
        </AppText>
        <Sentence role="heading" variant={isShortScreen ? 'headlineMedium' : 'headlineLarge'}>
          {text.title}
        </Sentence>
      </View>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {text.purpose}
      </AppText>
      <FeatureRow icon={featureIcons[0]} text={text.firstFeature} />
      <FeatureRow icon={featureIcons[1]} text={text.secondFeature} />
      {permission !== 'notifications' && !isGranted && <RestrictedSettingsHelp />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  granted: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  grantedText: { flexShrink: 1 },
});
