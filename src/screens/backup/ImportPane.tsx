import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { NoteLine } from '../../components/feedback/NoteLine';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { showToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { Tile } from '../../components/layout/Tile';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import { useBackupImport } from '../../store/backup/useBackup';
import { FileRow } from './FileRow';
import { PasswordField } from './PasswordField';
import { RestoreDialog } from './RestoreDialog';

interface ImportPaneProps {
  title: string;
  tabs?: ReactNode;
  /** Leaves the screen. It must be stable. */
  onRestored: () => void;
}

export function ImportPane({ title, tabs, onRestored }: ImportPaneProps): ReactElement {
  const { t } = useTranslation('backup');
  const state = useBackupImport();
  const { document, envelope, task, failure, isDatabaseErased, isRestored } = state;
  const [password, setPassword] = useState('');

  // An effect, so that the message is in the restored language and the navigator is up to date.
  useEffect(() => {
    if (!isRestored) return;
    showToast(t('import.restored'));
    onRestored();
  }, [isRestored, onRestored, t]);

  const isWrongPassword = failure === 'wrongPassword';
  const failureMessage = failure && t(`import.failure.${failure}`);
  const pickDocument = (): void => void state.pickDocument();

  function changePassword(text: string): void {
    setPassword(text);
    if (isWrongPassword) state.clearFailure();
  }

  function checkBackup(): void {
    Keyboard.dismiss();
    void state.checkBackup(password);
  }

  const footer = envelope ? (
    <>
      {task?.name === 'checking' && (
        <ProgressBar fraction={task.fraction} label={t('import.task.checking')} />
      )}
      <Button
        label={t(task?.name === 'checking' ? 'import.task.checking' : 'import.action')}
        isDisabled={password === ''}
        isBusy={task !== null}
        onPress={checkBackup}
      />
    </>
  ) : (
    <Button
      icon="folder-open-outline"
      label={t(document ? 'import.chooseAnother' : 'import.choose')}
      isBusy={task !== null}
      onPress={pickDocument}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {tabs}
      <Sentence>{t('import.sentence')}</Sentence>
      <Tile>
        {document ? (
          <FileRow
            fileName={document.name}
            byteCount={document.sizeBytes}
            trailing={
              envelope && (
                <Button variant="text" label={t('import.change')} onPress={pickDocument} />
              )
            }
          />
        ) : (
          <AppText color="onSurfaceVariant">{t('import.instructions')}</AppText>
        )}
        {envelope && (
          <PasswordField
            label={t('password.label')}
            value={password}
            error={isWrongPassword ? t('import.failure.wrongPassword') : ''}
            readOnly={task !== null}
            autoComplete="current-password"
            onChangeText={changePassword}
            onSubmitEditing={checkBackup}
          />
        )}
        {failureMessage && !isWrongPassword && <ErrorLine>{failureMessage}</ErrorLine>}
      </Tile>
      {!isDatabaseErased && <NoteLine>{t(failure ? 'import.unchanged' : 'import.note')}</NoteLine>}
      <RestoreDialog state={state} />
    </Screen>
  );
}
