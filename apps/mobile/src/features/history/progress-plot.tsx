import { useFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { FONT_ASSETS, SPACING, TEXT_STYLES, usePalette } from '../../ui';
import type { ChartPoint } from './progress-series';

const MAX_SCORE = 100;
/** The domain leaves room above the top tick for its label and for a point's radius. */
const AXIS_RANGE = { domain: [0, 110] as [number, number], tickValues: [0, 25, 50, 75, MAX_SCORE] };
/** Makes every load tick a multiple of 5. */
const LOAD_AXIS_STEP = 20;
const BAR_FILL_FRACTION = 0.6;
const MAX_BAR_WIDTH = 28;
const MAX_POINT_RADIUS = 4;

/** Score as a line on the left axis, over load as bars on the right axis. */
export default function ProgressPlot({ points }: { points: ChartPoint[] }): ReactElement {
  const palette = usePalette();
  const font = useFont(FONT_ASSETS.SourceSans3_400Regular, TEXT_STYLES.caption.fontSize);
  const maxLoad = Math.max(...points.map(({ load }) => load ?? 0));
  // The chart rounds each axis's domain separately, so loads are scaled to the score's to share its grid lines.
  const loadPerScorePoint = (Math.ceil(maxLoad / LOAD_AXIS_STEP) * LOAD_AXIS_STEP) / MAX_SCORE;
  const scaledPoints = points.map((point) => ({
    ...point,
    load: point.load && point.load / loadPerScorePoint,
  }));

  return (
    <CartesianChart
      data={scaledPoints}
      xKey="index"
      yKeys={['score', 'load']}
      domain={{ x: [-0.5, points.length - 0.5] }}
      xAxis={{ lineWidth: 0, tickCount: 0 }}
      yAxis={[
        {
          ...AXIS_RANGE,
          yKeys: ['score'],
          font,
          labelColor: palette.accent,
          labelOffset: SPACING.sm,
          lineColor: palette.tint,
          lineWidth: 1,
        },
        {
          ...AXIS_RANGE,
          yKeys: ['load'],
          axisSide: 'right',
          formatYLabel: (tick) => String(Math.round(Number(tick) * loadPerScorePoint)),
          font: maxLoad > 0 ? font : null,
          labelColor: palette.fadedInk,
          labelOffset: SPACING.sm,
          lineWidth: 0,
        },
      ]}
      frame={{ lineColor: palette.fadedInk, lineWidth: { top: 0, right: 0, bottom: 1, left: 0 } }}
    >
      {({ points: { score, load }, chartBounds }) => {
        const barWidth = Math.min(
          MAX_BAR_WIDTH,
          ((chartBounds.right - chartBounds.left) / points.length) * BAR_FILL_FRACTION,
        );
        return (
          <>
            <Bar points={load} chartBounds={chartBounds} barWidth={barWidth} color={palette.chartBar} />
            <Line points={score} color={palette.accent} strokeWidth={2.5} strokeJoin="round" />
            <Scatter
              points={score}
              color={palette.accent}
              radius={Math.min(MAX_POINT_RADIUS, barWidth / 2)}
            />
          </>
        );
      }}
    </CartesianChart>
  );
}
