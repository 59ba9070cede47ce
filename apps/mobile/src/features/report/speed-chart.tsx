import type { Report } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading, SPACING, Text, usePalette } from '../../ui';
import { describeFormFade, describeSpeed, formatSpeed, getTimedReps } from './speed-summary';

const MAX_BAR_HEIGHT = 88;
const MAX_BAR_WIDTH = 36;
/** More bars are too narrow for a label each. */
const MAX_LABELED_BAR_COUNT = 8;

/** Each rep's lifting speed against the fastest. The reps after form began to fade take the accent color. */
export function SpeedChart({ report }: { report: Report }): ReactElement | null {
  const palette = usePalette();
  const reps = getTimedReps(report.reps);
  if (reps.length < 2) return null;

  const title = report.cadencePerMin === null ? 'Lifting speed' : 'Rep speed';
  const fadeIndex = report.formFadeRepIndex;
  const isEachBarLabeled = reps.length <= MAX_LABELED_BAR_COUNT;
  const axisReps = reps.filter((_, index) => isEachBarLabeled || index === 0 || index === reps.length - 1);
  const speedList = reps.map((rep) => `rep ${rep.index} ${formatSpeed(rep)}`).join(', ');

  return (
    <>
      <SectionHeading title={title} detail="Against the fastest rep" />
      <View accessible role="img" aria-label={`${title}: ${speedList}`} style={styles.chart}>
        <View style={[styles.bars, { borderBottomColor: palette.fadedInk }]}>
          {reps.map((rep) => {
            const hasFaded = fadeIndex !== null && rep.index >= fadeIndex;
            const backgroundColor = hasFaded ? palette.accent : palette.fadedInk;
            return (
              <View key={rep.index} style={[styles.column, hasFaded && { backgroundColor: palette.tint }]}>
                {isEachBarLabeled && (
                  <Text variant="caption" color="ink" maxFontSizeMultiplier={1.2}>
                    {formatSpeed(rep)}
                  </Text>
                )}
                <View style={[styles.bar, { height: MAX_BAR_HEIGHT * rep.relativeSpeed, backgroundColor }]} />
              </View>
            );
          })}
        </View>
        <View style={styles.axis}>
          {axisReps.map(({ index }) => (
            <Text key={index} variant="caption" style={isEachBarLabeled && styles.barLabel}>
              {isEachBarLabeled ? index : `Rep ${index}`}
            </Text>
          ))}
        </View>
      </View>
      <Text variant="strong" color={fadeIndex === null ? 'ink' : 'accent'}>
        {describeFormFade(report)}
      </Text>
      <Text variant="secondary">{describeSpeed(reps)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  bars: { flexDirection: 'row', borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: MAX_BAR_WIDTH },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  barLabel: { flex: 1, textAlign: 'center' },
});
