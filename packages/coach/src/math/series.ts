import { median, quantile } from 'simple-statistics';

/** Inclusive index range. */
export interface IndexRange {
  first: number;
  last: number;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined)
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  return item;
}

/** The first item with the highest score; undefined for an empty array. */
export function findMaximumBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** NaN for an empty array. */
export function getMedian(values: number[]): number {
  return values.length === 0 ? NaN : median(values);
}

/** NaN for an empty array. */
export function getQuantile(values: number[], fraction: number): number {
  return values.length === 0 ? NaN : quantile(values, fraction);
}

/** 0 for an empty array. */
export function getInterdecileRange(values: number[]): number {
  return getQuantile(values, 0.9) - getQuantile(values, 0.1) || 0;
}

/** Each value's increase from the minimum up to it. */
export function getRisesFromMinimum(values: number[]): number[] {
  let minimum = Infinity;
  return values.map((value) => {
    minimum = Math.min(minimum, value);
    return value - minimum;
  });
}

/** Zero-phase Gaussian filter for a uniformly sampled series. */
export function smoothSeries(values: number[], sigmaSamples: number): number[] {
  const radius = Math.ceil(sigmaSamples * 2);
  const kernel = Array.from({ length: radius * 2 + 1 }, (_, tap) =>
    Math.exp(-0.5 * ((tap - radius) / sigmaSamples) ** 2),
  );
  return values.map((_, index) => {
    let weightedSum = 0;
    let weightSum = 0;
    const last = Math.min(values.length - 1, index + radius);
    for (let source = Math.max(0, index - radius); source <= last; source++) {
      const weight = kernel[source - index + radius] ?? 0;
      weightedSum += weight * (values[source] ?? 0);
      weightSum += weight;
    }
    return weightedSum / weightSum;
  });
}

/** Ranges of true flags, joined across gaps of at most `maxGapLength` false flags. */
export function findRuns(flags: boolean[], maxGapLength: number): IndexRange[] {
  const runs: IndexRange[] = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    const run = runs.at(-1);
    if (run && index - run.last - 1 <= maxGapLength) run.last = index;
    else runs.push({ first: index, last: index });
  });
  return runs;
}

/** Scans from `from` towards `to` and returns the first index that matches, or `to`. */
export function scanToIndex(
  values: number[],
  from: number,
  to: number,
  isMatch: (value: number) => boolean,
): number {
  const step = Math.sign(to - from);
  let index = from;
  while (index !== to && !isMatch(getItem(values, index))) index += step;
  return index;
}
