import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { showSaveError, showToast } from '../../components/feedback/toast';
import { GoalsForm } from '../../components/goalsForm/GoalsForm';
import { useGoalsForm } from '../../components/goalsForm/useGoalsForm';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Tile } from '../../components/layout/Tile';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useUnsavedEditsGuard } from '../../components/overlays/useUnsavedEditsGuard';
import { useGoalActions, useManagedAppCount } from '../../store/settings/useGoals';

function AppGradesTile(): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const query = useManagedAppCount();
  return (
    <Tile isPadded={false}>
      <ListRow
        icon="timer-sand"
        title={t('appGrades.title')}
        subtitle={
          query.state === 'ready' ? t('appGrades.managed', { count: query.data }) : undefined
        }
        hasChevron
        onPress={() => navigation.navigate('AppGrades')}
      />
    </Tile>
  );
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const { saveGoals } = useGoalActions();
  const { control, handleSubmit, formState } = useGoalsForm();
  const [isSaved, setIsSaved] = useState(false);
  const discardDialog = useUnsavedEditsGuard(formState.isDirty && !isSaved);

  // Leaves from an effect, because the guard releases the screen only after a render.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const submit = handleSubmit(async (values) => {
    try {
      await saveGoals(values);
      showToast(t('saved'));
      setIsSaved(true);
    } catch (error) {
      showSaveError(error);
    }
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('save')}
          isDisabled={Object.keys(formState.errors).length > 0}
          isBusy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <GoalsForm control={control} />
      <AppGradesTile />
      <ConfirmDialog {...discardDialog} />
    </Screen>
  );
}
