import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { AppText } from '../../components/text/AppText';
import { toLocalDate } from '../../domain/calendar/localDate';
import { formatDate, formatTime } from '../../i18n/formatters';
import type { BackupImportState, BackupSummary } from '../../store/backup/backupImportStore';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/layout';

function SummaryBox({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const language = useLanguage();
  const { createdAtMs, dates, totalGoalDays } = summary;
  const [firstDate] = dates;
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.background }]}>
      <AppText variant="titleMedium">
        {t('summary.createdAt', {
          date: formatDate(toLocalDate(createdAtMs, clock), 'full', language),
          time: formatTime(createdAtMs, clock),
        })}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {firstDate
          ? t('summary.history', {
              count: dates.length,
              date: formatDate(firstDate, 'full', language),
            })
          : t('summary.noHistory')}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('summary.goalDays', { count: totalGoalDays })}
      </AppText>
    </View>
  );
}

export function RestoreDialog({ state }: { state: BackupImportState }): ReactElement {
  const { t } = useTranslation('backup');
  const { summary, task } = state;
  const isRestoring = task?.name === 'restoring';
  return (
    <ConfirmDialog
      isVisible={summary !== null}
      title={t('confirm.title')}
      message={t('confirm.message')}
      confirmLabel={t(isRestoring ? 'import.task.restoring' : 'confirm.action')}
      isBusy={isRestoring}
      onConfirm={() => void state.confirmRestore()}
      onCancel={state.cancelRestore}
    >
      {summary && <SummaryBox summary={summary} />}
      {isRestoring && <ProgressBar fraction={task.fraction} label={t('import.task.restoring')} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, gap: 2, borderRadius: RADII.medium },
});
