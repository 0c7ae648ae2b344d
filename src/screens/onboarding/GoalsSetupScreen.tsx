import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { NoteLine } from '../../components/feedback/NoteLine';
import { showSaveError } from '../../components/feedback/toast';
import { GoalsForm } from '../../components/goalsForm/GoalsForm';
import { useGoalsForm } from '../../components/goalsForm/useGoalsForm';
import { Screen } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useUnsavedEditsGuard } from '../../components/overlays/useUnsavedEditsGuard';
import { useGoalActions } from '../../store/settings/useGoals';
import { FirstImportScreen } from './FirstImportScreen';
import { StepHeader } from './StepHeader';

export function GoalsSetupScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { completeOnboarding } = useGoalActions();
  const { control, handleSubmit, formState } = useGoalsForm();
  const [importedFraction, setImportedFraction] = useState(0);
  const discardDialog = useUnsavedEditsGuard(formState.isDirty && !formState.isSubmitting);
  const submit = handleSubmit((values) =>
    completeOnboarding(values, setImportedFraction).catch(showSaveError),
  );

  if (formState.isSubmitting) return <FirstImportScreen fraction={importedFraction} />;
  return (
    <Screen
      header={<StepHeader stepNumber={5} />}
      footer={
        <Button
          label={t('goals.finish')}
          isDisabled={Object.keys(formState.errors).length > 0}
          onPress={() => void submit()}
        />
      }
    >
      <GoalsForm control={control} />
      <NoteLine>{t('goals.note')}</NoteLine>
      <ConfirmDialog {...discardDialog} />
    </Screen>
  );
}
