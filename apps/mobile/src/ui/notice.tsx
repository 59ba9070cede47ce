import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, SPACING, usePalette } from './theme';

const TONES = {
  info: { icon: 'information-outline', color: 'fadedInk' },
  offline: { icon: 'cloud-off-outline', color: 'fadedInk' },
  success: { icon: 'check-bold', color: 'valid' },
  error: { icon: 'alert-circle-outline', color: 'noRep' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An inline message beside content that stays usable. */
export function Notice({ message, tone = 'info', icon, style }: NoticeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette.sheet, borderColor: palette.rule }, style]}
    >
      <Icon name={icon ?? TONES[tone].icon} size={20} color={TONES[tone].color} />
      <Text variant="secondary" color="ink" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  message: { flex: 1 },
});
