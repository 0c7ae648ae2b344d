import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { IconName } from '../../theme/icons';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { ErrorLine } from '../feedback/ErrorLine';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where a placeholder or a sentence names the field. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const backgroundColor = inputProps.multiline ? colors.surface : colors.surfaceVariant;
  const validBorderColor = isFocused ? colors.primary : backgroundColor;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="labelMedium" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.onSurface, fontSize: typeScale.bodyLarge.fontSize },
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {trailing}
      </View>
      {error ? <ErrorLine>{error}</ErrorLine> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    minHeight: MIN_HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.medium,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 180, lineHeight: 24, textAlignVertical: 'top' },
});
