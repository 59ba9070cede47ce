import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, MIN_TARGET_SIZE, SPACING, usePalette } from './theme';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected = false,
  trailingIcon,
  style,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = selected ? 'paper' : 'ink';
  const backgroundColor = selected ? palette.ink : palette.sheet;
  const pressedColor = selected ? palette.fadedInk : palette.tint;
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        {
          backgroundColor: pressed ? pressedColor : backgroundColor,
          borderColor: selected ? palette.ink : palette.rule,
        },
        style,
      ]}
    >
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  label: { flexShrink: 1 },
});
