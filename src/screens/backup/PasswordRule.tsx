import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../../components/icons/InlineIcon';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/layout';

export function PasswordRule({ rule, isMet }: { rule: string; isMet: boolean }): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <View
      accessible
      aria-label={t(isMet ? 'rules.met' : 'rules.unmet', { rule })}
      style={styles.rule}
    >
      <InlineIcon
        name={isMet ? 'check' : 'circle-outline'}
        size={16}
        textVariant="labelMedium"
        color={isMet ? 'primary' : 'outline'}
      />
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.text}>
        {rule}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
