import type { PaidPlan } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorePlan } from '../../data';
import { capitalizeText, Icon, Row, SectionHeading, SPACING, Text, usePalette } from '../../ui';
import { BILLING_PERIODS, describeRenewalTerms, getYearlySavingPercent } from './plan-pricing';

interface PlanOptionsProps {
  storePlans: StorePlan[];
  selectedPlan: StorePlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanOptions({ storePlans, selectedPlan, onSelect }: PlanOptionsProps): ReactElement {
  const palette = usePalette();
  const savingPercent = getYearlySavingPercent(storePlans);
  return (
    <View>
      <SectionHeading title="Choose a plan" />
      <View role="radiogroup" aria-label="Plan">
        {storePlans.map(({ plan, displayPrice }) => {
          const isSelected = plan === selectedPlan.plan;
          return (
            <Row
              key={plan}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(plan)}
              leading={
                isSelected ? (
                  <Icon name="radiobox-marked" color="accent" />
                ) : (
                  <Icon name="radiobox-blank" color="fadedInk" />
                )
              }
              title={capitalizeText(plan)}
              trailing={
                <View style={styles.price}>
                  <Text variant="heading">{displayPrice}</Text>
                  <Text variant="caption">per {BILLING_PERIODS[plan]}</Text>
                </View>
              }
              style={[styles.option, isSelected && { backgroundColor: palette.tint }]}
            >
              {plan === 'yearly' && savingPercent > 0 && (
                <Text variant="label" color="accent">
                  Save {savingPercent}%
                </Text>
              )}
            </Row>
          );
        })}
      </View>
      <Text variant="caption" style={styles.terms}>
        {describeRenewalTerms(selectedPlan)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  price: { alignItems: 'flex-end' },
  terms: { marginTop: SPACING.md },
});
