import { getItem } from '../math/series';

/** Indexes of a peak and of the lowest points on either side of it. */
export interface Cycle {
  valleyBefore: number;
  peak: number;
  valleyAfter: number;
}

/** Alternating extremes, starting with a valley, between which `values` changes by at least `minProminence`. */
function findExtremes(values: number[], minProminence: number): number[] {
  const extremes: number[] = [];
  let candidate = 0;
  values.forEach((value, index) => {
    const direction = extremes.length % 2 === 0 ? -1 : 1;
    const advance = direction * (value - getItem(values, candidate));
    if (advance <= -minProminence) extremes.push(candidate);
    if (advance > 0 || advance <= -minProminence) candidate = index;
  });
  return [...extremes, candidate];
}

/** A last peak with no fall after it gets the last index as its `valleyAfter`. */
export function findCycles(values: number[], minProminence: number): Cycle[] {
  const extremes = findExtremes(values, minProminence);
  return extremes.flatMap((peak, order) =>
    order % 2 === 1
      ? [
          {
            valleyBefore: getItem(extremes, order - 1),
            peak,
            valleyAfter: extremes[order + 1] ?? values.length - 1,
          },
        ]
      : [],
  );
}
