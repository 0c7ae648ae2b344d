import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import type { Reading } from '../../domain/status';
import {
  formatBuilding,
  formatReason,
  formatReasonMarkup,
  formatRecovery,
} from '../../i18n/statusText';
import { useLanguage } from '../../store/settings/useSettings';
import { useStatusStore } from '../../store/status/useStatus';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';

function ProgressChip({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.primaryContainer }]}>
      <InlineIcon name="progress-clock" size={16} color="onPrimaryContainer" />
      <AppText variant="labelMedium" color="onPrimaryContainer" style={styles.chipLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** The reason line and the recovery estimate. */
export function ReadingSummary({ reading }: { reading: Reading }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const language = useLanguage();
  const progress = useStatusStore((state) => state.progress);
  const { fontSize } = useAppTheme().typeScale.headlineMedium;
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  // A smaller size keeps a typical reason on one line.
  const reasonStyle = !isLargeText && { fontSize: fontSize - (isShortScreen ? 3 : 1) };
  const recovery = formatRecovery(reading, language);
  return (
    <View style={styles.summary}>
      {progress !== null && (
        <ProgressChip label={t('catchingUp', { percent: Math.round(progress * 100) })} />
      )}
      {progress === null && reading.buildingHours !== null && (
        <ProgressChip label={formatBuilding(reading.buildingHours, language)} />
      )}
      <Touchable
        aria-label={`${formatReason(reading.reason, language)}, ${recovery}`}
        accessibilityHint={t('ring.hint')}
        onPress={() => navigation.navigate('IndexDetail')}
        style={styles.reason}
      >
        <Sentence isCentered style={reasonStyle}>
          {formatReasonMarkup(reading.reason, language)}
        </Sentence>
        <View style={styles.recovery}>
          <InlineIcon
            name={reading.recovery ? 'moon-waning-crescent' : 'check'}
            size={16}
            textVariant="bodyMedium"
            color={reading.recovery ? 'rest' : 'bandHigh'}
          />
          <AppText color="onSurfaceVariant" style={styles.recoveryText}>
            {recovery}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, marginTop: -SPACING.sm },
  chip: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.medium,
  },
  chipLabel: { flexShrink: 1, fontWeight: '500' },
  reason: { gap: SPACING.xs, paddingVertical: SPACING.xs, borderRadius: RADII.medium },
  recovery: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  recoveryText: { flexShrink: 1 },
});
