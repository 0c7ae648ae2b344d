import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_HEIGHTS, SPACING, TILE_PADDING } from '../../theme/layout';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { useIsLargeText } from './useIsLargeText';

const ICON_SIZE = 24;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  subtitle?: string;
  titleVariant?: 'bodyLarge' | 'titleMedium';
  /** Colours the title and `icon`. */
  color?: ColorToken;
  /** Follows the title on its line: a tag or a grade's name. */
  titleAccessory?: ReactNode;
  icon?: IconName;
  /** Takes the position of `icon`: an `AppIcon`, for example. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A wide figure or chip. It ends the row, or with large text follows the subtitle. */
  value?: ReactNode;
  /** Ends a long title with an ellipsis, where the screen or the row's target shows it whole. */
  isTitleTruncated?: boolean;
  hasChevron?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/**
 * A row of a `Tile` with `isPadded={false}`. Its accessible name is the title and the subtitle;
 * pass `aria-label` when `trailing`, `value` or `titleAccessory` adds information.
 */
export function ListRow({
  title,
  subtitle,
  titleVariant = 'bodyLarge',
  color,
  titleAccessory,
  icon,
  leading,
  trailing,
  value,
  isTitleTruncated = false,
  hasChevron = false,
  hasDivider = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const maxTitleLineCount = isLargeText ? 3 : 2;
  const rowProps = {
    'aria-label': subtitle ? `${title}, ${subtitle}` : title,
    ...accessibilityProps,
    style: styles.row,
  };
  const content = (
    <>
      {hasDivider && (
        <View
          style={[
            styles.divider,
            icon && styles.insetDivider,
            { backgroundColor: colors.outlineVariant },
          ]}
        />
      )}
      {icon ? <Icon name={icon} size={ICON_SIZE} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant={titleVariant}
            color={isDisabled ? 'onSurfaceVariant' : color}
            numberOfLines={isTitleTruncated ? maxTitleLineCount : undefined}
            style={styles.title}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && value ? <View style={styles.stackedValue}>{value}</View> : null}
      </View>
      {!isLargeText && value}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} disabled={isDisabled} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHTS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: 10,
  },
  divider: { position: 'absolute', top: 0, left: TILE_PADDING, right: 0, height: 1 },
  insetDivider: { left: TILE_PADDING + ICON_SIZE + SPACING.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  stackedValue: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
