import type { TimedPoint } from '@formcoach/contract';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { buildPath } from './build-path';
import { getBounds, convertToViewportPoint, type Rect } from './framing';
import { interpolatePoint } from './interpolate-point';
import { OutlinedPath } from './outlined-path';

/** How far the vertical reference line extends past each end of the path. */
const REFERENCE_EXTENSION = 28;

interface BarPathProps {
  barPath: TimedPoint[];
  timeMs: DerivedValue<number>;
  frame: Rect;
}

/** Draws the bar's path, emphasized up to `timeMs`, against the vertical through its starting point. */
export function BarPath({ barPath, timeMs, frame }: BarPathProps): ReactElement {
  const { points, wholePath, referencePath } = useMemo(() => {
    const points = barPath.map((point) => ({ ms: point.ms, ...convertToViewportPoint(point, frame) }));
    const { y, height } = getBounds(points);
    const referenceLines = points.slice(0, 1).map(({ x }) => [
      { x, y: y - REFERENCE_EXTENSION },
      { x, y: y + height + REFERENCE_EXTENSION },
    ]);
    return { points, wholePath: buildPath([points], []), referencePath: buildPath(referenceLines, []) };
  }, [barPath, frame]);

  const elapsedPath = useDerivedValue(() => {
    const currentMs = timeMs.get();
    const position = interpolatePoint(points, currentMs);
    const dots = position ? [position] : [];
    return buildPath([[...points.filter(({ ms }) => ms <= currentMs), ...dots]], dots);
  });

  return (
    <>
      <OutlinedPath path={referencePath} color="ink" width={1.5} dashed />
      <OutlinedPath path={wholePath} color="accent" width={1.5} opacity={0.7} />
      <OutlinedPath path={elapsedPath} color="accent" width={4} />
    </>
  );
}
