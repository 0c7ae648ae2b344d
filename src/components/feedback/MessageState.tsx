import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { Sentence } from '../text/Sentence';

interface MessageStateProps {
  /** A mascot scene or an `IconBadge`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** An empty or error state, centred in the remaining space. */
export function MessageState({
  illustration,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {illustration}
      <Sentence role="heading" isCentered style={styles.text}>
        {title}
      </Sentence>
      <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 300 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
});
