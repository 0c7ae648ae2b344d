import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Sentence } from '../../components/text/Sentence';
import { GUTTER, SPACING } from '../../theme/layout';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Sentence role="heading" style={styles.title}>
        {t('common:appName')}
      </Sentence>
      <IconButton
        isContained
        icon="poll"
        label={t('statistics')}
        onPress={() => navigation.navigate('Statistics')}
      />
      <IconButton
        isContained
        icon="cog-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
