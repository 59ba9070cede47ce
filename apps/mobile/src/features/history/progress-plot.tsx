import { useFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { FONT_ASSETS, SPACING, TEXT_STYLES, usePalette } from '../../ui';
import type { ChartPoint } from './progress-series';

const TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MAX_SCORE = 100;
/** Makes every load tick a multiple of 5. */
const LOAD_AXIS_STEP = 20;
/** Room above the top tick for its label and for a point's radius. */
const HEADROOM_FACTOR = 1.08;
const BAR_FILL_FRACTION = 0.6;
const MAX_BAR_WIDTH = 28;
const MAX_POINT_RADIUS = 4;

function createAxisRange(maxTick: number): { domain: [number, number]; tickValues: number[] } {
  return {
    domain: [0, maxTick * HEADROOM_FACTOR],
    tickValues: TICK_FRACTIONS.map((fraction) => fraction * maxTick),
  };
}

/** Score as a line on the left axis, over load as bars on the right axis. */
export default function ProgressPlot({ points }: { points: ChartPoint[] }): ReactElement {
  const palette = usePalette();
  const font = useFont(FONT_ASSETS.SourceSans3_400Regular, TEXT_STYLES.caption.fontSize);
  const maxLoad = Math.max(...points.map(({ load }) => load ?? 0));
  const maxLoadTick = Math.max(1, Math.ceil(maxLoad / LOAD_AXIS_STEP)) * LOAD_AXIS_STEP;

  return (
    <CartesianChart
      data={points}
      xKey="index"
      yKeys={['score', 'load']}
      domain={{ x: [-0.5, points.length - 0.5] }}
      xAxis={{ lineWidth: 0, tickCount: 0 }}
      yAxis={[
        {
          ...createAxisRange(MAX_SCORE),
          yKeys: ['score'],
          font,
          labelColor: palette.accent,
          labelOffset: SPACING.sm,
          lineColor: palette.tint,
          lineWidth: 1,
        },
        {
          ...createAxisRange(maxLoadTick),
          yKeys: ['load'],
          axisSide: 'right',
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
            <Bar points={load} chartBounds={chartBounds} barWidth={barWidth} color={palette.rule} />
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
