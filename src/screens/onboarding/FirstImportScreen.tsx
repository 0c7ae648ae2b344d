import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageState } from '../../components/feedback/MessageState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { MascotPond } from '../../components/mascot/MascotPond';
import { SPACING } from '../../theme/layout';

/** Shows that the import has started before it reports its first day. */
const MIN_FRACTION = 0.08;

export function FirstImportScreen({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('onboarding');
  // The import cannot be cancelled, so Back does nothing.
  usePreventRemove(true, () => undefined);
  return (
    <Screen>
      <MessageState
        illustration={<MascotPond stage="egg" band="high" size={150} isAnimated />}
        title={t('firstImport.title')}
        message={t('firstImport.message')}
      >
        <View style={styles.progress}>
          <ProgressBar fraction={Math.max(MIN_FRACTION, fraction)} label={t('firstImport.title')} />
        </View>
      </MessageState>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 200, marginTop: SPACING.md } });
