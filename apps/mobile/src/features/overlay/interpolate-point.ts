import type { Point, TimedPoint } from '@formcoach/contract';

/** Across a longer gap between samples, the position is unknown. */
const MAX_GAP_MS = 550;
/** A sample at the edge of a gap stays valid for about one video frame. */
const MAX_HOLD_MS = 40;

// Worklets are not hoisted, so each helper is declared before its caller.

function findFirstIndexAfter(samples: TimedPoint[], timeMs: number): number {
  'worklet';
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (samples[middle]!.ms <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The harmonic mean of the adjacent slopes, which keeps the spline from overshooting its samples. */
function getTangent(samples: TimedPoint[], index: number, axis: keyof Point): number {
  'worklet';
  const previous = samples[index - 1];
  const current = samples[index];
  const next = samples[index + 1];
  if (!previous || !current || !next) return 0;

  const slopeBefore = (current[axis] - previous[axis]) / (current.ms - previous.ms);
  const slopeAfter = (next[axis] - current[axis]) / (next.ms - current.ms);
  return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

/** Evaluates the cubic Hermite spline between the samples at `endIndex - 1` and `endIndex`. */
function interpolateAxis(samples: TimedPoint[], endIndex: number, timeMs: number, axis: keyof Point): number {
  'worklet';
  const start = samples[endIndex - 1]!;
  const end = samples[endIndex]!;
  const durationMs = end.ms - start.ms;
  const t = (timeMs - start.ms) / durationMs;
  return (
    start[axis] +
    t * t * (3 - 2 * t) * (end[axis] - start[axis]) +
    t * (1 - t) * (1 - t) * durationMs * getTangent(samples, endIndex - 1, axis) -
    t * t * (1 - t) * durationMs * getTangent(samples, endIndex, axis)
  );
}

/** Returns the position at `timeMs`, or null where `samples` (sorted by time) do not cover it. */
export function interpolatePoint(samples: TimedPoint[], timeMs: number): Point | null {
  'worklet';
  const endIndex = findFirstIndexAfter(samples, timeMs);
  const start = samples[endIndex - 1];
  const end = samples[endIndex];

  if (start && end && end.ms - start.ms <= MAX_GAP_MS) {
    return {
      x: interpolateAxis(samples, endIndex, timeMs, 'x'),
      y: interpolateAxis(samples, endIndex, timeMs, 'y'),
    };
  }
  if (start && timeMs - start.ms <= MAX_HOLD_MS) return { x: start.x, y: start.y };
  if (end && end.ms - timeMs <= MAX_HOLD_MS) return { x: end.x, y: end.y };
  return null;
}
