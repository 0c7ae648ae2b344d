import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import { AboutFooter } from './AboutFooter';
import { AppearanceTile } from './AppearanceTile';
import { DeleteDataRow } from './DeleteDataRow';
import { PermissionsTile } from './PermissionsTile';
import { StatusBarRow } from './StatusBarRow';
import { TrackingTile } from './TrackingTile';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'backup']);
  const { navigate } = useNavigation();
  return (
    <Screen title={t('title')}>
      <SectionHeading>{t('appearance.heading')}</SectionHeading>
      <AppearanceTile />

      <SectionHeading>{t('index.heading')}</SectionHeading>
      <Tile isPadded={false}>
        <ListRow
          icon="timer-sand"
          title={t('index.appGrades')}
          hasChevron
          onPress={() => navigate('AppGrades')}
        />
        <ListRow
          icon="flag-outline"
          title={t('index.goals')}
          hasChevron
          hasDivider
          onPress={() => navigate('Goals')}
        />
        <StatusBarRow />
      </Tile>

      <SectionHeading>{t('permissions.heading')}</SectionHeading>
      <PermissionsTile />

      <SectionHeading>{t('tracking.heading')}</SectionHeading>
      <TrackingTile />

      <SectionHeading>{t('data.heading')}</SectionHeading>
      <Tile isPadded={false}>
        <ListRow
          icon="archive-lock-outline"
          title={t('backup:title')}
          hasChevron
          onPress={() => navigate('Backup')}
        />
        <ListRow
          icon="bug-outline"
          title={t('data.bugReport')}
          hasChevron
          hasDivider
          onPress={() => navigate('BugReport')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('data.licenses')}
          hasChevron
          hasDivider
          onPress={() => navigate('Licenses')}
        />
        <DeleteDataRow />
      </Tile>

      <AboutFooter />
    </Screen>
  );
}
