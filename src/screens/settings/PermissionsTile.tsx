import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { useSystemSettings } from '../../components/system/useSystemSettings';
import { AppText } from '../../components/text/AppText';
import type { PermissionName } from '../../services/Permissions';
import { usePermissions } from '../../store/permissions/usePermissions';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';

const PERMISSION_ROWS: { permission: PermissionName; icon: IconName }[] = [
  { permission: 'usageAccess', icon: 'chart-timeline-variant' },
  { permission: 'notifications', icon: 'bell-outline' },
  { permission: 'overlay', icon: 'layers-outline' },
];

function GrantState({ isGranted }: { isGranted: boolean }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <View style={styles.grantState}>
      {isGranted && <InlineIcon name="check" size={18} color="primary" />}
      <AppText
        color={isGranted ? 'onSurfaceVariant' : 'primary'}
        style={[styles.stateText, !isGranted && styles.action]}
      >
        {isGranted ? t('permissions.on') : t('common:allow')}
      </AppText>
      <InlineIcon name="open-in-new" size={20} />
    </View>
  );
}

export function PermissionsTile(): ReactElement {
  const { t } = useTranslation('settings');
  const { granted } = usePermissions();
  const { requestPermission, openPermissionSettings } = useSystemSettings();
  return (
    <Tile isPadded={false}>
      {PERMISSION_ROWS.map(({ permission, icon }, rowIndex) => {
        const isGranted = granted[permission];
        const title = t(`permissions.${permission}.title`);
        const purpose = t(`permissions.${permission}.purpose`);
        const state = t(isGranted ? 'permissions.on' : 'permissions.off');
        return (
          <ListRow
            key={permission}
            icon={icon}
            title={title}
            subtitle={purpose}
            aria-label={`${title}, ${state}, ${purpose}`}
            accessibilityHint={t('opensSystemSettings')}
            value={<GrantState isGranted={isGranted} />}
            hasDivider={rowIndex > 0}
            onPress={() => (isGranted ? openPermissionSettings : requestPermission)(permission)}
          />
        );
      })}
    </Tile>
  );
}

const styles = StyleSheet.create({
  grantState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stateText: { marginRight: SPACING.sm },
  action: { fontWeight: '500' },
});
