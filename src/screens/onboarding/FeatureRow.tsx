import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { AppText } from '../../components/text/AppText';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';

interface FeatureRowProps {
  icon: IconName;
  iconColor?: ColorToken;
  text: { title: string; detail: string };
}

export function FeatureRow({ icon, iconColor = 'primary', text }: FeatureRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyLarge">{text.title}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {text.detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginTop: SPACING.xs },
  texts: { flex: 1 },
});
