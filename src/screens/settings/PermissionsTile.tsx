import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useSystemSettings } from '../../components/useSystemSettings';
import type { PermissionName } from '../../services/Permissions';
import { usePermissions } from '../../store/usePermissions';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';

/** Above this font scale, the state moves from the row's end to the title, which needs the width. */
const MAX_TRAILING_FONT_SCALE = 1.3;

const PERMISSION_ROWS: { permission: PermissionName; icon: IconName }[] = [
  { permission: 'usageAccess', icon: 'chart-timeline-variant' },
  { permission: 'notifications', icon: 'bell-outline' },
  { permission: 'overlay', icon: 'layers-outline' },
];

function GrantState({ isGranted }: { isGranted: boolean }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <View style={styles.grantState}>
      {isGranted && <Icon name="check" size={18} color="primary" />}
      <AppText
        color={isGranted ? 'onSurfaceVariant' : 'primary'}
        style={[styles.stateText, !isGranted && styles.action]}
      >
        {isGranted ? t('permissions.on') : t('common:allow')}
      </AppText>
      <Icon name="open-in-new" size={20} />
    </View>
  );
}

export function PermissionsTile(): ReactElement {
  const { t } = useTranslation('settings');
  const { granted } = usePermissions();
  const { requestPermission, openPermissionSettings } = useSystemSettings();
  const isTextLarge = useWindowDimensions().fontScale > MAX_TRAILING_FONT_SCALE;
  return (
    <Tile isPadded={false}>
      {PERMISSION_ROWS.map(({ permission, icon }, rowIndex) => {
        const isGranted = granted[permission];
        const title = t(`permissions.${permission}.title`);
        const purpose = t(`permissions.${permission}.purpose`);
        const state = t(isGranted ? 'permissions.on' : 'permissions.off');
        const grantState = <GrantState isGranted={isGranted} />;
        return (
          <ListRow
            key={permission}
            icon={icon}
            title={title}
            subtitle={purpose}
            aria-label={`${title}, ${state}, ${purpose}`}
            accessibilityHint={t('opensSystemSettings')}
            titleAccessory={isTextLarge && grantState}
            trailing={!isTextLarge && grantState}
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
