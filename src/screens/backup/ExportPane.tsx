import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { NoteLine } from '../../components/feedback/NoteLine';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Tile } from '../../components/layout/Tile';
import { Sentence } from '../../components/text/Sentence';
import {
  isPasswordConfirmed,
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../domain/backupPassword';
import { useBackupExport } from '../../store/backup/useBackup';
import { SPACING } from '../../theme/layout';
import { DestinationSheet } from './DestinationSheet';
import { PasswordField } from './PasswordField';
import { PasswordRule } from './PasswordRule';

export function ExportPane({ tabs }: { tabs: ReactNode }): ReactElement {
  const { t } = useTranslation('backup');
  const state = useBackupExport();
  const { progress, file, failure } = state;
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const { ref: passwordRef, ...password } = useController({ control, name: 'password' }).field;
  const { ref: confirmationRef, ...confirmation } = useController({
    control,
    name: 'confirmation',
  }).field;

  const isBusy = progress !== null;
  const isLongEnough = isPasswordLongEnough(password.value);
  const isConfirmed = isPasswordConfirmed({
    password: password.value,
    confirmation: confirmation.value,
  });
  const lengthValues = { length: MIN_PASSWORD_LENGTH };
  const submit = handleSubmit((values) => {
    Keyboard.dismiss();
    return state.createFile(values.password);
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {failure && !file && <ErrorLine>{t(`export.failure.${failure}`)}</ErrorLine>}
          {isBusy && <ProgressBar fraction={progress} label={t('export.busy')} />}
          <Button
            icon="export-variant"
            label={t(isBusy ? 'export.busy' : 'export.action')}
            isBusy={isBusy}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {tabs}
      <Sentence>{t('export.sentence')}</Sentence>
      <Tile>
        <PasswordField
          ref={passwordRef}
          label={t('password.label')}
          value={password.value}
          error={formState.isSubmitted && !isLongEnough ? t('password.tooShort', lengthValues) : ''}
          readOnly={isBusy}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={password.onChange}
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PasswordField
          ref={confirmationRef}
          label={t('password.again')}
          value={confirmation.value}
          error={formState.isSubmitted && isLongEnough && !isConfirmed ? t('password.differs') : ''}
          readOnly={isBusy}
          autoComplete="new-password"
          onChangeText={confirmation.onChange}
          onSubmitEditing={() => void submit()}
        />
        <View style={styles.rules}>
          <PasswordRule rule={t('rules.length', lengthValues)} isMet={isLongEnough} />
          <PasswordRule rule={t('rules.match')} isMet={isConfirmed} />
        </View>
      </Tile>
      <NoteLine icon="key-outline">{t('export.note')}</NoteLine>
      <DestinationSheet state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({ rules: { gap: SPACING.xs } });
