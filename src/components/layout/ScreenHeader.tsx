import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_HEIGHTS, SPACING } from '../../theme/layout';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';

export function ScreenHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
      <AppText role="heading" aria-label={title} variant="titleLarge" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEIGHTS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: GUTTER,
  },
  title: { flex: 1 },
});
