import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, Row, SectionHeading, SPACING, Text } from '../../ui';

const STEPS = [
  { title: 'Film a set', subtitle: 'Squats, cleans, pull-ups and 500 more.' },
  { title: 'Get every rep judged', subtitle: 'A verdict, a score and the proof.' },
  { title: 'Fix one thing next set', subtitle: 'One cue, before your rest is over.' },
];

export function Welcome(): ReactElement {
  return (
    <View style={styles.page}>
      <Illustration name="filming" />
      <Text variant="title" role="heading" style={styles.title}>
        Form Coach
      </Text>
      <Text color="fadedInk">A judge and a coach for every set you film.</Text>
      <SectionHeading title="How it works" detail={`${FREE_ANALYSES_PER_MONTH} free analyses a month`} />
      {STEPS.map((step, index) => (
        <Row
          key={step.title}
          {...step}
          leading={
            <Text variant="title" color="accent" style={styles.numeral}>
              {index + 1}
            </Text>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.xl },
  title: { fontSize: 44, lineHeight: 54 },
  numeral: { minWidth: 24 },
});
