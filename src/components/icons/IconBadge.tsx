import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { IconName } from '../../theme/icons';
import { RADII } from '../../theme/layout';
import { Icon } from './Icon';

/** An icon on a disc, above the title of an explanation. */
export function IconBadge({ name }: { name: IconName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={name} color="onPrimaryContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 48,
    height: 48,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
