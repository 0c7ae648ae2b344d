import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppSearchField } from '../../components/apps/AppSearchField';
import { GradePicker } from '../../components/apps/GradePicker';
import { Button } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/FilterChips';
import { MessageState } from '../../components/feedback/MessageState';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { GRADES, type Grade } from '../../domain/apps/appGrade';
import { searchApps } from '../../domain/apps/appSearch';
import type { GradedApp } from '../../store/queries/searchableApps';
import { useLanguage } from '../../store/settings/useSettings';
import { AppList } from './AppList';
import { formatTodayUse } from './formatTodayUse';

type GradeFilter = Grade | 'all';

/** The search field, the grade filter, the matching `apps` and the picker that a row opens. */
export function AppBrowser({ apps }: { apps: GradedApp[] }): ReactElement {
  const { t } = useTranslation(['appGrades', 'common']);
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<GradeFilter>('all');
  // The selection outlives the picker's visibility, so that the sheet keeps its content as it closes.
  const [selectedPackageId, setSelectedPackageId] = useState<string | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const openPicker = useCallback((packageId: string) => {
    setSelectedPackageId(packageId);
    setIsPickerVisible(true);
  }, []);

  const showAllApps = (): void => {
    setQuery('');
    setFilter('all');
  };

  const matchingApps = searchApps(apps, query).filter(
    (app) => filter === 'all' || app.grade === filter,
  );
  const selectedApp = apps.find((app) => app.packageId === selectedPackageId);

  return (
    <>
      <AppSearchField query={query} onChange={setQuery} />
      <FilterChips<GradeFilter>
        label={t('filter')}
        options={[
          { value: 'all', label: t('all') },
          ...GRADES.map((grade) => ({ value: grade, label: t(`common:grade.${grade}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      {matchingApps.length > 0 ? (
        <>
          {query === '' && <SectionHeading>{t('order')}</SectionHeading>}
          <AppList apps={matchingApps} criteriaKey={`${filter}:${query}`} onSelect={openPicker} />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <MessageState title={t('noMatch.title')} message={t('noMatch.message')}>
            <Button variant="tonal" label={t('noMatch.action')} onPress={showAllApps} />
          </MessageState>
        </ScrollView>
      )}
      {selectedApp && (
        <GradePicker
          app={selectedApp}
          subtitle={formatTodayUse(selectedApp.todayMs, language)}
          isVisible={isPickerVisible}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
