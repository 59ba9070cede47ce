import type { Units } from '@formcoach/contract';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate, createLazySkiaComponent, LoadingState, SPACING, Text, usePalette } from '../../ui';
import { describeChartSeries, type ChartSeries } from './progress-series';

const PLOT_HEIGHT = 170;

const ProgressPlot = memo(
  createLazySkiaComponent(() => import('./progress-plot'), <LoadingState label="Drawing the chart" />),
);

export function ProgressChart({ series, units }: { series: ChartSeries; units: Units }): ReactElement {
  const palette = usePalette();
  const { points, resolution } = series;
  // Drawing is the slowest part of a filter change, so it follows the list's update instead of delaying it.
  const plottedPoints = useDeferredValue(points, []);
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return (
    <>
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          <View style={[styles.lineSwatch, { backgroundColor: palette.accent }]} />
          <Text variant="caption" color="accent">
            Average score
          </Text>
        </View>
        {points.some(({ load }) => load !== null) && (
          <View style={styles.legendItem}>
            <View style={[styles.barSwatch, { backgroundColor: palette.chartBar }]} />
            <Text variant="caption">{`${resolution === 'set' ? 'Load' : 'Heaviest load'} (${units})`}</Text>
          </View>
        )}
      </View>
      <View accessible role="img" aria-label={`Progress chart. ${describeChartSeries(series, units)}`}>
        <View style={styles.plot}>{plottedPoints.length > 0 && <ProgressPlot points={plottedPoints} />}</View>
      </View>
      <View style={[styles.dates, points.length === 1 && styles.singleDate]}>
        {endPoints.map(({ index, timeMs }) => (
          <Text key={index} variant="caption">
            {formatShortDate(timeMs)}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineSwatch: { width: 18, height: 3 },
  barSwatch: { width: 12, height: 12 },
  // The chart's gesture detector must not capture the list's scroll gesture.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'none' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xxl },
  singleDate: { justifyContent: 'center' },
});
