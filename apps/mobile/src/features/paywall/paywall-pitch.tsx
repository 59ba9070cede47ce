import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../data';
import { Icon, Row, SPACING, Text } from '../../ui';
import { formatQuotaResetDate } from './plan-text';

const BENEFITS = [
  { icon: 'infinity', title: 'Every set you film', subtitle: 'Warm-ups and top sets alike' },
  { icon: 'chart-line', title: 'Progress you can see', subtitle: 'Learn if each cue worked, set by set' },
  {
    icon: 'account-multiple-outline',
    title: 'Every athlete you coach',
    subtitle: 'One plan covers the whole class',
  },
] as const;

export function PaywallPitch(): ReactElement {
  const entitlement = useEntitlement();
  const quotaText =
    entitlement?.analysesRemaining === 0
      ? `You’ve used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. They reset on ${formatQuotaResetDate(entitlement.quotaResetsAt)}.`
      : `The free plan has ${FREE_ANALYSES_PER_MONTH} analyses a month.`;

  return (
    <View style={styles.pitch}>
      <Text variant="title" role="heading">
        Go unlimited
      </Text>
      <Text color="fadedInk">{quotaText} Your history stays free.</Text>
      <View>
        {BENEFITS.map(({ icon, ...texts }) => (
          <Row
            key={icon}
            {...texts}
            leading={<Icon name={icon} size={28} color="accent" />}
            style={styles.benefit}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.sm },
  benefit: { gap: SPACING.lg, paddingVertical: SPACING.xs, borderBottomWidth: 0 },
});
