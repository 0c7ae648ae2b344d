import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatusStore } from '../../store/status/useStatus';
import { ImportPane } from './ImportPane';

/** The import alone, for onboarding and for a database that cannot be opened. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const hasStorageFailure = useStatusStore((state) => state.storageFailure !== null);

  // Erasing the database removes the failure screen below this one, which Back would need.
  useEffect(() => {
    const firstRoute = { name: hasStorageFailure ? 'StorageFailure' : 'OnboardingIntro' };
    const resetAction = CommonActions.reset({ index: 1, routes: [firstRoute, { key, name }] });
    return navigation.addListener('state', () => {
      if (!navigation.canGoBack()) navigation.dispatch(resetAction);
    });
  }, [hasStorageFailure, key, name, navigation]);

  const continueOnboarding = useCallback(
    () =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'OnboardingIntro' }, { name: 'OnboardingUsageAccess' }],
      }),
    [navigation],
  );

  return <ImportPane title={t('restore.title')} onRestored={continueOnboarding} />;
}
