import type { Exercise, Measurement, PoseTrack } from '@formcoach/contract';
import { hasPlaceholder } from './feedback/format';
import { getMargin, runCheck } from './judging/run-check';
import { createBodies } from './motion/create-bodies';
import { getSampleTimeMs } from './motion/resample';
import type { Standard } from './movement';
import { resolveMovement } from './resolve-movement';
import { findSegments } from './segmentation/find-segments';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

const REFINEMENT_OFFSETS_MS = [-67, 0, 67];
const MIN_FRAME_SPACING_MS = 50;
const CLEAR_MARGIN_TOLERANCES = 0.75;

export function getSampleRateHz(exercise: Exercise): number {
  return resolveMovement(exercise).sampleRateHz;
}

/** More poses change neither a clear pass nor what was not seen; they do sharpen a value that the report quotes. */
function needsRefinement({ met, criteria }: Standard, measurement: Measurement): boolean {
  if (measurement.result === 'unseen') return false;
  return (
    hasPlaceholder(met.finding) || getMargin(measurement) < CLEAR_MARGIN_TOLERANCES * criteria[0].tolerance
  );
}

/** Times around the standards' deciding frames that the track has no pose near yet. */
export function planRefinementTimes(track: PoseTrack, exercise: Exercise): number[] {
  const movement = resolveMovement(exercise);
  const set = { segments: findSegments(createBodies(track), movement), aspectRatio: track.aspectRatio };
  const candidateTimesMs = movement.standards
    .flatMap((standard) =>
      runCheck(standard, set).filter((measurement) => needsRefinement(standard, measurement)),
    )
    .flatMap(({ atMs }) => REFINEMENT_OFFSETS_MS.map((offsetMs) => atMs + offsetMs))
    .filter((timeMs) => timeMs >= 0 && timeMs < track.durationMs);

  const timesMs = track.frames.map(({ timeMs }) => timeMs);
  for (const candidateMs of candidateTimesMs) {
    if (timesMs.every((timeMs) => Math.abs(timeMs - candidateMs) >= MIN_FRAME_SPACING_MS))
      timesMs.push(candidateMs);
  }
  return timesMs.slice(track.frames.length).sort((first, second) => first - second);
}

/** The reps whose bar path can be drawn: a barbell lift seen from the side. */
export function planPlateIntervals(track: PoseTrack, exercise: Exercise): TimeInterval[] {
  if (exercise.equipment !== 'barbell') return [];
  return findSegments(createBodies(track), resolveMovement(exercise))
    .filter(({ context }) => context.view === 'side')
    .map(({ positions }) => ({
      startMs: getSampleTimeMs(positions.start),
      endMs: getSampleTimeMs(positions.end),
    }));
}
