import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

interface Stat {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  onPress?: () => void;
}

function StatCell({ label, value, unit, detail, onPress }: Stat): ReactElement {
  const palette = usePalette();
  const accessibleName = [`${label}:`, value, unit, detail && `(${detail})`].filter(Boolean).join(' ');
  const content = (
    <>
      <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.value}>
        {value}
        {unit ? <Text variant="label"> {unit}</Text> : null}
      </Text>
      <Text variant="secondary">{label}</Text>
      {detail ? (
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </>
  );
  if (!onPress)
    return (
      <View accessible role="group" aria-label={accessibleName} style={styles.cell}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: palette.tint }]}
    >
      {content}
    </Pressable>
  );
}

/** Equal columns, each with a numeral above its label. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.row, { borderBottomColor: palette.rule }]}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, borderBottomWidth: 1 },
  cell: { flex: 1, paddingVertical: SPACING.md },
  value: { fontSize: 26, lineHeight: 34 },
});
