import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useSystemSettings } from '../../components/system/useSystemSettings';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/layout';

/** Android 15 withholds usage access and overlays from a sideloaded app until the user allows them. */
export function RestrictedSettingsHelp(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { openAppInfo } = useSystemSettings();
  const [isVisible, setIsVisible] = useState(false);
  const text = t('restricted', { returnObjects: true });
  return (
    <>
      <Button
        variant="text"
        icon="information-outline"
        label={text.question}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet label={text.title} isVisible={isVisible} onDismiss={() => setIsVisible(false)}>
        <AppText role="heading" variant="titleLarge">
          {text.title}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          {text.message}
        </AppText>
        <View style={styles.steps}>
          {text.steps.map((step, stepIndex) => (
            <View key={step} accessible style={styles.step}>
              <AppText variant="numericMedium" color="primary">
                {stepIndex + 1}
              </AppText>
              <AppText variant="bodyLarge" style={styles.stepText}>
                {step}
              </AppText>
            </View>
          ))}
        </View>
        <Button
          label={text.openAppInfo}
          trailingIcon="open-in-new"
          onPress={() => {
            setIsVisible(false);
            openAppInfo();
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md, paddingVertical: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  stepText: { flex: 1 },
});
