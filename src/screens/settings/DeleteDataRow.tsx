import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { ListRow } from '../../components/layout/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { i18n } from '../../i18n/i18n';
import { useDeleteAllData } from '../../store/backup/useBackup';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation('backup');
  const deleteAllData = useDeleteAllData();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  // The deletion resets the language, which `t` of this render would not follow.
  async function confirmDeletion(): Promise<void> {
    setStep('deleting');
    await deleteAllData().then(
      () => showToast(i18n.t('backup:delete.deleted')),
      () => showToast(i18n.t('backup:delete.failed'), 'error'),
    );
    setStep('idle');
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="error"
        title={t('delete.action')}
        hasDivider
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isVisible={step !== 'idle'}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        isBusy={step === 'deleting'}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
