import { findMaximumBy, getItem, type IndexRange } from '../math/series';
import type { WorkingSide } from '../measures/measure';
import type { Body } from '../motion/body';
import { createViewContext } from '../motion/context';
import { getSampleCount } from '../motion/resample';
import type { Movement } from '../movement';
import { findCycles } from './cycles';
import { satisfiesAll } from './metric';
import { applyPositionRules, findBasePositions } from './positions';
import type { Positions, RepSegment } from './segment';
import { findActiveRuns, getProgress } from './signal';

const MIN_PROMINENCE = 0.2;
const MIN_HOLD_MS = 2000;

function createSegment(
  bodies: Body[],
  progress: number[],
  positions: Positions,
  side: WorkingSide,
): RepSegment {
  const context = createViewContext(bodies.slice(positions.start, positions.end + 1));
  return { bodies, progress, positions, side, context };
}

function findCyclePositions(progress: number[], run: IndexRange): Positions[] {
  return findCycles(progress.slice(run.first, run.last + 1), MIN_PROMINENCE).map(
    ({ valleyBefore, peak, valleyAfter }) =>
      findBasePositions(
        progress,
        {
          valleyBefore: run.first + valleyBefore,
          peak: run.first + peak,
          valleyAfter: run.first + valleyAfter,
        },
        run,
      ),
  );
}

function findHoldPositions(runs: IndexRange[]): Positions[] {
  const run = findMaximumBy(runs, ({ first, last }) => last - first);
  if (!run || run.last - run.first < getSampleCount(MIN_HOLD_MS)) return [];
  const { first, last } = run;
  const turn = Math.round((first + last) / 2);
  return [
    {
      restStart: first,
      start: first,
      outbound: first,
      arrival: first,
      turn,
      departure: last,
      inbound: last,
      end: last,
      restEnd: last,
    },
  ];
}

export function findSegments(bodies: Body[], movement: Movement): RepSegment[] {
  const context = createViewContext(bodies);
  const progress = getProgress(bodies, movement, 'both', context);
  const runs = findActiveRuns(bodies, movement, 'both', context);
  const candidates =
    movement.kind === 'hold'
      ? findHoldPositions(runs)
      : runs.flatMap((run) => findCyclePositions(progress, run));
  return candidates
    .filter(
      ({ turn, end }) =>
        movement.kind === 'hold' || getItem(progress, turn) - getItem(progress, end) > MIN_PROMINENCE / 2,
    )
    .map((positions) =>
      applyPositionRules(createSegment(bodies, progress, positions, 'both'), movement.positions),
    )
    .filter((segment) => satisfiesAll(movement.requirements, segment));
}
