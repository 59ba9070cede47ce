/** A reading of the timeline's position, from which the UI thread extrapolates until the next one. */
export interface ClockSample {
  timeMs: number;
  /** `Date.now()` at the reading. */
  wallTimeMs: number;
  /** 0 while the video is paused, seeking or buffering. */
  rate: number;
}

/** Bounds how far the overlay runs ahead if the video stalls and readings stop. */
const MAX_EXTRAPOLATION_MS = 100;

export function extrapolateTimeMs({ timeMs, wallTimeMs, rate }: ClockSample, nowMs: number): number {
  'worklet';
  return timeMs + Math.min(nowMs - wallTimeMs, MAX_EXTRAPOLATION_MS) * rate;
}
