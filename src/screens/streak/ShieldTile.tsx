import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { GOAL_DAYS_PER_SHIELD, MAX_SHIELDS, type Streak } from '../../domain/streak/streak';
import { SPACING } from '../../theme/layout';

export function ShieldTile({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation('streak');
  const { shields, goalDaysSinceShield } = streak;
  return (
    <Tile isPadded={false} style={styles.tile}>
      <ListRow
        title={t('shields.title', { held: shields, max: MAX_SHIELDS })}
        titleVariant="titleMedium"
        subtitle={
          shields === MAX_SHIELDS
            ? t('shields.full')
            : t('shields.next', { count: GOAL_DAYS_PER_SHIELD - goalDaysSinceShield })
        }
        leading={
          <View style={styles.shields}>
            {Array.from({ length: MAX_SHIELDS }, (_, shieldIndex) => {
              const isHeld = shieldIndex < shields;
              return (
                <Icon
                  key={shieldIndex}
                  name={isHeld ? 'shield' : 'shield-outline'}
                  size={30}
                  color={isHeld ? 'rest' : 'outline'}
                />
              );
            })}
          </View>
        }
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: SPACING.xs },
  shields: { flexDirection: 'row' },
});
