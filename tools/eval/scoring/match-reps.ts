import type { Rep } from '@formcoach/contract';
import type { Label, LabelledRep } from '../labels';

const TOLERANCE_MS = 300;

export interface RepPair {
  labelled: LabelledRep;
  detected: Rep;
}

/** Optional reps, their detections and forgiven detections are in none of the lists. */
export interface RepMatching {
  found: RepPair[];
  missed: LabelledRep[];
  ghosts: Rep[];
}

interface Assignment {
  pairs: RepPair[];
  foundCount: number;
  /** Paired detections that would otherwise be ghosts. */
  avoidedGhostCount: number;
  turnErrorMs: number;
}

const EMPTY_ASSIGNMENT: Assignment = { pairs: [], foundCount: 0, avoidedGhostCount: 0, turnErrorMs: 0 };

export function getTurnMs({ turnSec }: LabelledRep): number {
  return Math.round(turnSec * 1000);
}

function isWithinTolerance({ labelled, detected }: RepPair): boolean {
  const turnMs = getTurnMs(labelled);
  return detected.startMs - TOLERANCE_MS <= turnMs && turnMs <= detected.endMs + TOLERANCE_MS;
}

/** Returns the outermost detection at each cut-off edge, if it turns outside all labelled reps. */
function getEdgeDetections({ reps, cutOff }: Label, detections: readonly Rep[]): Rep[] {
  const turnTimesMs = reps.map(getTurnMs);
  const first = detections.at(0);
  const last = detections.at(-1);
  return [
    ...(cutOff.start && first && first.turnMs < Math.min(...turnTimesMs) ? [first] : []),
    ...(cutOff.end && last && last.turnMs > Math.max(...turnTimesMs) ? [last] : []),
  ];
}

function addPair(assignment: Assignment, pair: RepPair, edgeDetections: readonly Rep[]): Assignment {
  return {
    pairs: [...assignment.pairs, pair],
    foundCount: assignment.foundCount + (pair.labelled.optional ? 0 : 1),
    avoidedGhostCount: assignment.avoidedGhostCount + (edgeDetections.includes(pair.detected) ? 0 : 1),
    turnErrorMs: assignment.turnErrorMs + Math.abs(pair.detected.turnMs - getTurnMs(pair.labelled)),
  };
}

function selectBetterAssignment(first: Assignment, second: Assignment): Assignment {
  const advantage =
    first.foundCount - second.foundCount ||
    first.avoidedGhostCount - second.avoidedGhostCount ||
    second.turnErrorMs - first.turnErrorMs;
  return advantage >= 0 ? first : second;
}

/**
 * Both lists are in time order and no detection contains another, so an optimal matching has no crossing
 * pairs, and sequence alignment finds it. `row[n]` is the best assignment to the first n detections.
 */
function alignReps(
  reps: readonly LabelledRep[],
  detections: readonly Rep[],
  edgeDetections: Rep[],
): RepPair[] {
  let previousRow: Assignment[] = [];
  for (const labelled of reps) {
    const row = [EMPTY_ASSIGNMENT];
    let best = EMPTY_ASSIGNMENT;
    for (const [index, detected] of detections.entries()) {
      const pair = { labelled, detected };
      best = selectBetterAssignment(best, previousRow[index + 1] ?? EMPTY_ASSIGNMENT);
      if (isWithinTolerance(pair)) {
        const paired = addPair(previousRow[index] ?? EMPTY_ASSIGNMENT, pair, edgeDetections);
        best = selectBetterAssignment(best, paired);
      }
      row.push(best);
    }
    previousRow = row;
  }
  return previousRow.at(-1)?.pairs ?? [];
}

/** Matches one to one: the most reps found, then the fewest ghosts, then the closest turn times. */
export function matchReps(label: Label, detections: readonly Rep[]): RepMatching {
  const edgeDetections = getEdgeDetections(label, detections);
  const pairs = alignReps(label.reps, detections, edgeDetections);
  const pairedReps = new Set(pairs.flatMap(({ labelled, detected }) => [labelled, detected]));
  return {
    found: pairs.filter(({ labelled }) => !labelled.optional),
    missed: label.reps.filter((labelled) => !pairedReps.has(labelled) && !labelled.optional),
    ghosts: detections.filter((detected) => !pairedReps.has(detected) && !edgeDetections.includes(detected)),
  };
}
