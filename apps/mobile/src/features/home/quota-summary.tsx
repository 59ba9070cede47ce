import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../data';
import { Button, Icon, SPACING, TallyMarks, Text } from '../../ui';
import { formatQuotaResetDate, formatRemainingAnalyses, STALE_PLAN_MESSAGE } from '../paywall/plan-text';

export function QuotaSummary(): ReactElement {
  const entitlement = useEntitlement();
  if (entitlement === null) return <Text variant="secondary">{STALE_PLAN_MESSAGE}</Text>;

  const { analysesRemaining, quotaResetsAt } = entitlement;
  if (analysesRemaining === null) {
    return (
      <View style={styles.summary}>
        <Icon name="infinity" size={20} />
        <Text variant="label">Unlimited analyses</Text>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <TallyMarks
        values={Array.from({ length: FREE_ANALYSES_PER_MONTH }, (_, index) => index < analysesRemaining)}
      />
      <View style={[styles.texts, analysesRemaining > 0 && styles.textsInRow]}>
        <Text variant="label">{formatRemainingAnalyses(analysesRemaining)}</Text>
        <Text variant="secondary">Resets {formatQuotaResetDate(quotaResetsAt)}</Text>
      </View>
      {analysesRemaining === 0 && (
        <Button variant="text" label="See plans" onPress={() => router.navigate('/paywall')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  textsInRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
