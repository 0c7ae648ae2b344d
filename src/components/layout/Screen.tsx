import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme/appTheme';
import { GUTTER, SPACING, TILE_GAP } from '../../theme/layout';
import { ScreenHeader } from './ScreenHeader';
import { useIsLargeText } from './useIsLargeText';

/** Keeps lines readable on a tablet or an unfolded phone. */
const MAX_CONTENT_WIDTH = 600;

interface ScreenProps {
  /** Adds the standard header, with a back button. */
  title?: string;
  /** A custom header, for a screen without `title`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard; with large text it scrolls with the content. */
  footer?: ReactNode;
  /** False when `children` hold their own virtualised list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Applies the insets and the gutter, and puts `TILE_GAP` between `children`. */
export function Screen({
  title,
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The line above the footer shows that content continues beneath it.
  const footerLineColor =
    contentHeight > viewportHeight + SPACING.lg ? colors.outlineVariant : colors.background;
  const isLargeText = useIsLargeText();
  const isFooterInline = isScrollable && isLargeText;
  const isFooterPinned = Boolean(footer) && !isFooterInline;
  const bottomInset = isFooterPinned ? 0 : insets.bottom;
  return (
    // An edge-to-edge window is not resized for the keyboard, so the padding is needed on Android.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the navigation bar, whose inset the content already has.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, insetStyle]}>
        {title === undefined ? header : <ScreenHeader title={title} />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
          >
            {children}
            {footer && isFooterInline ? <View style={styles.inlineFooter}>{footer}</View> : null}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, { paddingBottom: bottomInset }]}>
            {children}
          </View>
        )}
        {isFooterPinned ? (
          <View
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + SPACING.md, borderColor: footerLineColor },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, gap: TILE_GAP },
  inlineFooter: { marginTop: 'auto', gap: SPACING.sm },
  footer: { borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.md, gap: SPACING.sm },
});
