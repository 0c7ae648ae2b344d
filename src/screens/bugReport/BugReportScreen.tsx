import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { TextField } from '../../components/controls/TextField';
import { NoteLine } from '../../components/feedback/NoteLine';
import { showToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { Tile } from '../../components/layout/Tile';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useUnsavedEditsGuard } from '../../components/overlays/useUnsavedEditsGuard';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../store/ServicesContext';
import { TILE_PADDING } from '../../theme/layout';

const reportSchema = z.object({ description: z.string().trim().min(1) });

export function BugReportScreen(): ReactElement {
  const { t } = useTranslation('bugReport');
  const { deviceInfo, documents } = useServices();
  const [includesDetails, setIncludesDetails] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { description: '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'description' });
  // Android does not report whether a share was sent, so the text stays guarded after one.
  const discardDialog = useUnsavedEditsGuard(value.trim() !== '');

  const details = t('details.text', {
    version: deviceInfo.appVersion,
    build: deviceInfo.buildNumber,
    model: deviceInfo.deviceModel,
    androidVersion: deviceInfo.androidVersion,
  });

  const shareReport = handleSubmit(async ({ description }) => {
    await documents
      .shareText(includesDetails ? `${description}\n\n${details}` : description)
      .catch(() => showToast(t('shareError'), 'error'));
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('share')}
          icon="share-variant-outline"
          isBusy={formState.isSubmitting}
          onPress={shareReport}
        />
      }
    >
      <AppText variant="headlineMedium">{t('prompt')}</AppText>
      <TextField
        ref={ref}
        label={t('description.label')}
        isLabelHidden
        placeholder={t('description.placeholder')}
        multiline
        value={value}
        error={fieldState.error && t('description.required')}
        onChangeText={onChange}
      />
      <Tile isPadded={false}>
        <SwitchRow
          title={t('details.title')}
          titleVariant="titleMedium"
          subtitle={t(includesDetails ? 'details.included' : 'details.omitted')}
          value={includesDetails}
          onChange={setIncludesDetails}
        />
        {includesDetails && (
          <AppText variant="bodySmall" style={styles.details}>
            {details}
          </AppText>
        )}
      </Tile>
      <NoteLine>{t('privacyNote')}</NoteLine>
      <ConfirmDialog {...discardDialog} title={t('discard.title')} message={t('discard.message')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: TILE_PADDING, paddingBottom: TILE_PADDING },
});
