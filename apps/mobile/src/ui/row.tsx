import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorToken } from './palette';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

const MIN_ROW_HEIGHT = 56;

interface RowProps extends AccessibilityProps {
  title?: string;
  titleColor?: ColorToken;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered under the title and subtitle. */
  children?: ReactNode;
  /** Makes the whole row a button; such a row must not contain another control. */
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A list row above a hairline. */
export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  disabled,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const palette = usePalette();
  const rowStyle = [styles.row, { borderBottomColor: palette.rule }, style];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
        ) : null}
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View {...viewProps} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      {...viewProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: palette.tint }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
  },
  body: { flex: 1 },
});
