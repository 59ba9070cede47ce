import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useEntitlement } from '../../data';
import { Icon, SPACING, Text } from '../../ui';
import { formatQuotaResetDate } from './plan-text';

const BENEFITS = [
  'Analyze every set you film',
  'See if each cue worked in the next set',
  'Coach as many athletes as you like',
];

export function PaywallPitch(): ReactElement {
  const { timeZone } = useAccount().user;
  const entitlement = useEntitlement();
  const quotaText =
    entitlement?.analysesRemaining === 0
      ? `You’ve used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. They reset on ${formatQuotaResetDate(entitlement.quotaResetsAt, timeZone)}.`
      : `The free plan has ${FREE_ANALYSES_PER_MONTH} analyses a month.`;

  return (
    <View style={styles.pitch}>
      <Text variant="title" role="heading">
        Go unlimited
      </Text>
      <Text color="fadedInk">{quotaText} Your history stays free.</Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" color="accent" />
          <Text style={styles.benefitText}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', gap: SPACING.sm },
  benefitText: { flex: 1 },
});
