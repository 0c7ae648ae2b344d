import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MessageState } from '../../components/feedback/MessageState';
import { showToast } from '../../components/feedback/toast';
import { IconBadge } from '../../components/icons/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { RESTORABLE_FAILURES } from '../../store/backup/backupImportStore';
import { useStorageRecovery } from '../../store/backup/useStorageRecovery';
import type { DatabaseFailure } from '../../store/status/statusStore';
import { useStatusStore } from '../../store/status/useStatus';
import type { IconName } from '../../theme/icons';

const FAILURE_ICONS: Record<DatabaseFailure, IconName> = {
  keyStoreUnavailable: 'key-outline',
  encryptionUnavailable: 'lock-open-variant-outline',
  keyLost: 'key-outline',
  corrupt: 'database-alert-outline',
  diskFull: 'harddisk',
  newerVersion: 'update',
  unknown: 'alert-circle-outline',
};

/** After any other failure the data is intact, so erasing it is not offered. */
const PERMANENT_FAILURES: DatabaseFailure[] = ['keyLost', 'corrupt'];

export function StorageFailureScreen(): ReactElement {
  const { t } = useTranslation(['startup', 'common', 'backup']);
  const navigation = useNavigation();
  const failure = useStatusStore((state) => state.storageFailure) ?? 'unknown';
  const { retry, eraseDatabase } = useStorageRecovery();
  const [isBusy, setIsBusy] = useState(false);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  async function runRecovery(recovery: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await recovery().catch(() => showToast(t('erase.error'), 'error'));
    setIsBusy(false);
    setIsConfirmingErase(false);
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common:retry')}
            icon="refresh"
            isBusy={isBusy}
            onPress={() => void runRecovery(retry)}
          />
          {RESTORABLE_FAILURES.includes(failure) && (
            <Button
              variant="tonal"
              icon="backup-restore"
              label={t('backup:restore.action')}
              onPress={() => navigation.navigate('Restore')}
            />
          )}
          {PERMANENT_FAILURES.includes(failure) && (
            <Button
              variant="destructiveText"
              label={t('erase.action')}
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </>
      }
    >
      <MessageState
        illustration={<IconBadge name={FAILURE_ICONS[failure]} />}
        title={t(`failure.${failure}.title`)}
        message={t(`failure.${failure}.message`)}
      />
      <ConfirmDialog
        isVisible={isConfirmingErase}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        isBusy={isBusy}
        onConfirm={() => void runRecovery(eraseDatabase)}
        onCancel={() => setIsConfirmingErase(false)}
      />
    </Screen>
  );
}
