import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { showToast } from '../../components/feedback/toast';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { AppText } from '../../components/text/AppText';
import type { BackupExportState } from '../../store/backup/backupExportStore';
import { SPACING } from '../../theme/layout';
import { FileRow } from './FileRow';

export function DestinationSheet({ state }: { state: BackupExportState }): ReactElement {
  const { t } = useTranslation('backup');
  const { file, activeDestination, failure } = state;

  async function saveFile(): Promise<void> {
    if (await state.saveFile()) showToast(t('destination.saved'));
  }

  return (
    <BottomSheet
      isVisible={file !== null}
      label={t('destination.title')}
      onDismiss={() => !activeDestination && state.discardFile()}
    >
      <AppText role="heading" variant="titleLarge">
        {t('destination.title')}
      </AppText>
      <AppText color="onSurfaceVariant">{t('destination.message')}</AppText>
      <View style={styles.details}>
        {file && <FileRow fileName={file.fileName} byteCount={file.bytes.length} />}
        {failure && <ErrorLine>{t(`export.failure.${failure}`)}</ErrorLine>}
      </View>
      <Button
        icon="content-save-outline"
        label={t('destination.save')}
        isBusy={activeDestination === 'save'}
        onPress={() => void saveFile()}
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t('destination.share')}
        isBusy={activeDestination === 'share'}
        onPress={() => void state.shareFile()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md, paddingVertical: SPACING.sm } });
