import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconBadge } from '../../components/icons/IconBadge';
import { Tile } from '../../components/layout/Tile';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { useSystemSettings } from '../../components/system/useSystemSettings';
import { AppText } from '../../components/text/AppText';
import { Sentence } from '../../components/text/Sentence';
import { RADII, SPACING } from '../../theme/layout';

export function AccessRevokedTile(): ReactElement {
  const { t } = useTranslation('home');
  const { requestPermission } = useSystemSettings();
  const isShortScreen = useIsShortScreen();
  return (
    <Tile style={styles.tile}>
      {!isShortScreen && <IconBadge name="eye-off-outline" />}
      <Sentence role="heading">{t('accessRevoked.title')}</Sentence>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t('accessRevoked.message')}
      </AppText>
      <Button
        label={t('accessRevoked.action')}
        trailingIcon="open-in-new"
        onPress={() => requestPermission('usageAccess')}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.xl, gap: SPACING.lg, borderRadius: RADII.extraLarge },
});
