import { sampleCorrelation, standardDeviation } from 'simple-statistics';
import { getItem } from '../math/series';
import { getMeasureConfidence } from '../measures/measure';
import type { Body } from '../motion/body';
import type { ViewContext } from '../motion/context';
import type { Movement } from '../movement';
import { getAmplitude, type RepSegment } from './segment';
import { createSignal, type Signal } from './signal';

const MIN_BILATERAL_CORRELATION = 0.5;
/** Bounds on `getUnison`. Between them, one limb lags. */
const MIN_BILATERAL_UNISON = 0.55;
const MAX_SINGLE_LIMB_UNISON = 0.25;

/** The smaller side's amplitude over the larger's during the cycle; 0 unless they move together. */
function getUnison({ positions: { start, end } }: RepSegment, left: Signal, right: Signal): number {
  const leftValues = left.progress.slice(start, end + 2);
  const rightValues = right.progress.slice(start, end + 2);
  const deviations = [standardDeviation(leftValues), standardDeviation(rightValues)];
  const areCorrelated =
    Math.min(...deviations) > 0 && sampleCorrelation(leftValues, rightValues) >= MIN_BILATERAL_CORRELATION;
  return areCorrelated ? Math.min(...deviations) / Math.max(...deviations) : 0;
}

function isDuring({ positions }: RepSegment, other: RepSegment): boolean {
  return positions.turn >= other.positions.outbound && positions.turn <= other.positions.inbound;
}

/** Of two cycles that the two sides make at once, keeps the larger and better seen. */
function dropSimultaneousCycles(segments: RepSegment[], { signal }: Movement): RepSegment[] {
  const getStrength = (segment: RepSegment): number =>
    getAmplitude(segment) *
    getMeasureConfidence(signal[0].measure, getItem(segment.bodies, segment.positions.turn), segment.side);
  const kept: RepSegment[] = [];
  for (const segment of segments.toSorted((first, second) => getStrength(second) - getStrength(first))) {
    if (!kept.some((other) => isDuring(segment, other) || isDuring(other, segment))) kept.push(segment);
  }
  return kept.sort((first, second) => first.positions.turn - second.positions.turn);
}

/** Runs `findInSignal` on each side's own signal where the limbs work singly or in turn, otherwise on both. */
export function findOnWorkingSides(
  bodies: Body[],
  movement: Movement,
  context: ViewContext,
  findInSignal: (signal: Signal) => RepSegment[],
): RepSegment[] {
  if (movement.canBeUnilateral) {
    const left = createSignal(bodies, movement, 'left', context);
    const right = createSignal(bodies, movement, 'right', context);
    const segments = dropSimultaneousCycles([...findInSignal(left), ...findInSignal(right)], movement);
    const unilateralVote = segments.reduce((vote, segment) => {
      const isBilateral = getUnison(segment, left, right) >= MIN_BILATERAL_UNISON;
      return vote + (isBilateral ? -1 : 1) * getAmplitude(segment) ** 2;
    }, 0);
    if (unilateralVote > 0) {
      return segments.map((segment) => ({
        ...segment,
        isSingleLimb: getUnison(segment, left, right) <= MAX_SINGLE_LIMB_UNISON,
      }));
    }
  }
  return findInSignal(createSignal(bodies, movement, 'both', context));
}
