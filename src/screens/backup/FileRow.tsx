import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/layout';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

interface FileRowProps {
  fileName: string;
  byteCount: number;
  trailing?: ReactNode;
}

export function FileRow({ fileName, byteCount, trailing }: FileRowProps): ReactElement {
  const { t } = useTranslation('backup');
  const isLargeText = useIsLargeText();
  const action = trailing ? <View style={styles.trailing}>{trailing}</View> : null;
  return (
    <View style={styles.row}>
      <Icon name="file-lock-outline" />
      <View style={styles.texts}>
        <View accessible>
          <AppText variant="bodyLarge">{fileName}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {byteCount < BYTES_PER_MB
              ? t('size.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KB) })
              : t('size.megabytes', { size: (byteCount / BYTES_PER_MB).toFixed(1) })}
          </AppText>
        </View>
        {isLargeText && action}
      </View>
      {!isLargeText && action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  // Cancels a text button's padding, so that its label aligns with the tile's content.
  trailing: { flexDirection: 'row', marginHorizontal: -SPACING.md },
});
