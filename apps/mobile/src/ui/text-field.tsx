import type { ReactElement, ReactNode, Ref } from 'react';
import { useState } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, MIN_TARGET_SIZE, SPACING, TEXT_STYLES, usePalette } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, also shown above the input unless `hideLabel` is set. */
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  icon?: IconName;
  /** Text after the value, such as a unit. */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  icon,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const isDark = useTheme().dark;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: palette.sheet, borderColor: palette.fadedInk },
          isFocused && [styles.focusedBox, { borderColor: palette.accent, outlineColor: palette.accent }],
          error ? { borderColor: palette.noRep, outlineColor: palette.noRep } : null,
        ]}
      >
        {icon && <Icon name={icon} color="fadedInk" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.fadedInk}
          cursorColor={palette.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: palette.ink }]}
        />
        {suffix ? (
          <Text color="fadedInk" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Text variant="secondary" color="noRep" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  focusedBox: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    // No lineHeight: on iOS it shifts single-line input text off centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The surrounding box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { paddingRight: SPACING.md },
});
