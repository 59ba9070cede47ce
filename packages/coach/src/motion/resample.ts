import { getItem } from '../math/series';

export const SAMPLE_RATE_HZ = 30;

export function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function getSampleTimeMs(index: number): number {
  return Math.round((index * 1000) / SAMPLE_RATE_HZ);
}

/** The two inputs around a sample's time. Outside the inputs' span both are the nearest input. */
export interface Bracket<Input> {
  before: Input;
  after: Input;
  fraction: number;
  /** Length of the interval with no input around the sample. */
  gapMs: number;
}

/** One bracket per uniform sample. `inputs` must be sorted by time and not empty. */
export function findBrackets<Input extends { timeMs: number }>(
  inputs: Input[],
  sampleCount: number,
): Bracket<Input>[] {
  let inputIndex = 0;
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const timeMs = getSampleTimeMs(sampleIndex);
    while ((inputs[inputIndex + 1]?.timeMs ?? Infinity) <= timeMs) inputIndex++;
    const before = getItem(inputs, inputIndex);
    const after = inputs[inputIndex + 1];
    if (!after || timeMs <= before.timeMs) {
      return { before, after: before, fraction: 0, gapMs: 2 * Math.abs(timeMs - before.timeMs) };
    }
    const gapMs = after.timeMs - before.timeMs;
    return { before, after, fraction: (timeMs - before.timeMs) / gapMs, gapMs };
  });
}
