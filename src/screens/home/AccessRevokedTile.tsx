import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Sentence } from '../../components/Sentence';
import { Tile } from '../../components/Tile';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useSystemSettings } from '../../components/useSystemSettings';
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
