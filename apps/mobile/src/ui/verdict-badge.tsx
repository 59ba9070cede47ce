import type { Verdict } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import type { ColorToken } from './palette';
import { Text } from './text';
import { SPACING } from './theme';

export const VERDICT_STYLES: Record<Verdict, { label: string; icon: IconName; color: ColorToken }> = {
  valid: { label: 'Valid', icon: 'check-bold', color: 'valid' },
  no_rep: { label: 'No-rep', icon: 'close-thick', color: 'noRep' },
  attempt: { label: 'Attempt', icon: 'circle-half-full', color: 'attempt' },
};

/** Returns text such as "3 valid", "1 no-rep" or "2 attempts". */
export function formatVerdictCount(verdict: Verdict, count: number): string {
  const pluralSuffix = verdict === 'valid' || count === 1 ? '' : 's';
  return `${count} ${VERDICT_STYLES[verdict].label.toLowerCase()}${pluralSuffix}`;
}

interface VerdictBadgeProps {
  verdict: Verdict;
  /** Shows a rep count ("3 valid") instead of the bare word. */
  count?: number;
  size?: 'small' | 'large';
}

export function VerdictBadge({ verdict, count, size = 'small' }: VerdictBadgeProps): ReactElement {
  const { label, icon, color } = VERDICT_STYLES[verdict];
  const isLarge = size === 'large';
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={isLarge ? 20 : 15} color={color} />
      <Text variant={isLarge ? 'strong' : 'label'} color={color}>
        {count === undefined ? label : formatVerdictCount(verdict, count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
