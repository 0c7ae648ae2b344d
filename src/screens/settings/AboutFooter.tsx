import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../components/mascot/Mascot';
import { AppText } from '../../components/text/AppText';
import { getStage } from '../../domain/streak/stage';
import { useServices } from '../../store/ServicesContext';
import { useStatus } from '../../store/status/useStatus';
import { SPACING } from '../../theme/layout';

const MASCOT_SIZE = 80;

export function AboutFooter(): ReactElement {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const { streak } = useStatus();
  return (
    <View style={styles.footer}>
      <Mascot stage={getStage(streak.totalGoalDays)} band="high" size={MASCOT_SIZE} />
      <AppText variant="labelMedium" color="onSurfaceVariant" isCentered>
        {t('about.notice')}
      </AppText>
      <AppText variant="labelMedium" color="onSurfaceVariant" isCentered>
        {t('about.version', { version: deviceInfo.appVersion })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
