import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton } from 'react-native-paper';
import type { IconName } from './icon';
import type { ColorToken } from './palette';
import { BORDER_RADIUS, MIN_TARGET_SIZE, SPACING, usePalette } from './theme';

const PRIMARY_BUTTON_HEIGHT = 56;
/** Paper truncates a label to one line, so unbounded font scaling would hide words. */
const MAX_LABEL_FONT_SCALE = 1.4;

const VARIANTS = {
  primary: { mode: 'contained', textColor: 'onAccent' },
  secondary: { mode: 'outlined', textColor: 'ink' },
  text: { mode: 'text', textColor: 'accent' },
  neutral: { mode: 'text', textColor: 'ink' },
  danger: { mode: 'text', textColor: 'noRep' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and disables the button. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function renderSpinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator color={color} aria-hidden />;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { mode, textColor } = VARIANTS[variant];
  return (
    <PaperButton
      compact
      mode={mode}
      textColor={palette[textColor]}
      icon={loading ? renderSpinner : icon}
      disabled={disabled || loading}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={[styles.content, variant === 'primary' && styles.primaryContent]}
    >
      {label}
    </PaperButton>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperIconButton
      icon={icon}
      iconColor={palette[color]}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.iconButton, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: BORDER_RADIUS },
  content: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xs },
  primaryContent: { minHeight: PRIMARY_BUTTON_HEIGHT },
  iconButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: 0, borderRadius: BORDER_RADIUS },
});
