import { getItem, type IndexRange } from '../math/series';

/** Indexes of a peak and of the lowest points on either side of it. */
export interface Cycle {
  valleyBefore: number;
  peak: number;
  valleyAfter: number;
}

const MIN_PROMINENCE = 0.17;

/** Alternating extremes, starting with a valley, between which `values` changes by at least `MIN_PROMINENCE`. */
function findExtremes(values: number[]): number[] {
  const extremes: number[] = [];
  let candidate = 0;
  values.forEach((value, index) => {
    const direction = extremes.length % 2 === 0 ? -1 : 1;
    const advance = direction * (value - getItem(values, candidate));
    if (advance <= -MIN_PROMINENCE) extremes.push(candidate);
    if (advance > 0 || advance <= -MIN_PROMINENCE) candidate = index;
  });
  return [...extremes, candidate];
}

/** Joins peaks that only a bounce, a hitch or a tracking glitch separates. */
function mergeCycles(values: number[], cycles: Cycle[], resetFraction: number): Cycle[] {
  const merged: Cycle[] = [];
  for (const cycle of cycles) {
    const previous = merged.at(-1);
    if (previous && getValleyFraction(values, previous, cycle) > resetFraction) {
      previous.valleyAfter = cycle.valleyAfter;
      if (getItem(values, cycle.peak) > getItem(values, previous.peak)) previous.peak = cycle.peak;
    } else {
      merged.push({ ...cycle });
    }
  }
  return merged;
}

/** Height of the valley between two cycles: 0 at the level of the outer valleys, 1 at the lower peak. */
function getValleyFraction(values: number[], first: Cycle, second: Cycle): number {
  const baseValue = Math.max(
    0,
    Math.min(getItem(values, first.valleyBefore), getItem(values, second.valleyAfter)),
  );
  const peakValue = Math.min(getItem(values, first.peak), getItem(values, second.peak));
  return peakValue > baseValue
    ? (getItem(values, first.valleyAfter) - baseValue) / (peakValue - baseValue)
    : 0;
}

/** The cycles of `progress` within `run`. A last peak with no fall after it ends at the run's last index. */
export function findCycles(progress: number[], run: IndexRange, resetFraction: number): Cycle[] {
  const extremes = findExtremes(progress.slice(run.first, run.last + 1)).map((offset) => run.first + offset);
  const cycles = extremes.flatMap((peak, order) =>
    order % 2 === 1
      ? [{ valleyBefore: getItem(extremes, order - 1), peak, valleyAfter: extremes[order + 1] ?? run.last }]
      : [],
  );
  return mergeCycles(progress, cycles, resetFraction);
}
