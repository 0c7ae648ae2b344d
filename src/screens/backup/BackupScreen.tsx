import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ExportPane } from './ExportPane';
import { ImportPane } from './ImportPane';

const TABS = ['export', 'import'] as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('export');
  const openHome = useCallback(() => navigation.dispatch(StackActions.popToTop()), [navigation]);

  const tabs = (
    <SegmentedControl
      label={t('title')}
      options={TABS.map((value) => ({ value, label: t(`${value}.tab`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  return tab === 'export' ? (
    <ExportPane tabs={tabs} />
  ) : (
    <ImportPane title={t('title')} tabs={tabs} onRestored={openHome} />
  );
}
