import type { Rep } from '@formcoach/contract';
import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { DARK_PALETTE, type ColorToken } from '../../ui';
import { buildPath } from '../overlay/build-path';
import type { Size } from '../overlay/framing';
import type { TimeRange } from '../overlay/joint-tracks';

const VERTICAL_PADDING = 5;

export interface SignalSeries {
  signal: Rep['signal'];
  color: ColorToken;
}

interface SignalChartProps {
  series: SignalSeries[];
  /** Plots progress downwards, so that the curve of a squat dips as the athlete does. */
  isDescending: boolean;
  range: TimeRange;
  size: Size;
}

/** Plots signals on a scale that always holds the start position (0) and the standard (1), which is dotted. */
export default function SignalChart({ series, isDescending, range, size }: SignalChartProps): ReactElement {
  const values = series.flatMap(({ signal }) => signal.map(({ value }) => value));
  const valueDomain = [Math.min(0, ...values), Math.max(1, ...values)];
  const getX = (ms: number): number => interpolate(ms, [range.startMs, range.endMs], [0, size.width]);
  const [top, bottom] = [VERTICAL_PADDING, size.height - VERTICAL_PADDING];
  const getY = (value: number): number =>
    interpolate(value, valueDomain, isDescending ? [top, bottom] : [bottom, top]);
  const standardLine = [0, size.width].map((x) => ({ x, y: getY(1) }));

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path path={buildPath([standardLine], [])} color={DARK_PALETTE.fadedInk} style="stroke" strokeWidth={1}>
        <DashPathEffect intervals={[2, 5]} />
      </Path>
      {series.map(({ signal, color }) => (
        <Path
          key={color}
          path={buildPath([signal.map(({ ms, value }) => ({ x: getX(ms), y: getY(value) }))], [])}
          color={DARK_PALETTE[color]}
          style="stroke"
          strokeWidth={2}
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}
