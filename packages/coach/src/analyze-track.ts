import {
  AnalysisError,
  type Analysis,
  type Exercise,
  type PoseTrack,
  type Rep,
  type TimedPoint,
} from '@formcoach/contract';
import type { CueWriter } from './feedback/cue-writer';
import { summarizeReps } from './feedback/summarize-reps';
import { dropCutRep } from './judging/cut-reps';
import { judgeReps } from './judging/judge-reps';
import { createViewContext } from './motion/context';
import { createBodies } from './motion/create-bodies';
import { getSampleTimeMs } from './motion/resample';
import { resolveMovement } from './resolve-movement';
import { findSegments } from './segmentation/find-segments';
import { getMainView } from './segmentation/segment';
import { createSignal, isSignalVisible } from './segmentation/signal';

/** Increment whenever the same video and exercise can yield a different report. */
export const ANALYZER_VERSION = 1;

export interface AnalyzeTrackOptions {
  plateTrack?: TimedPoint[];
  cueWriter?: CueWriter;
}

export function analyzeTrack(
  track: PoseTrack,
  exercise: Exercise,
  options: AnalyzeTrackOptions = {},
): Analysis {
  const movement = resolveMovement(exercise);
  const bodies = createBodies(track, options.plateTrack);
  const set = dropCutRep(
    { segments: findSegments(bodies, movement), aspectRatio: track.aspectRatio },
    movement,
  );
  if (set.segments.length === 0) {
    const areJointsSeen = bodies.some((body) => isSignalVisible(body, movement, 'both'));
    throw new AnalysisError(areJointsSeen ? 'no_reps' : 'joints_not_visible');
  }

  const reps = judgeReps(set, movement);
  return {
    analyzerVersion: ANALYZER_VERSION,
    exerciseId: exercise.id,
    view: getMainView(set.segments),
    ...summarizeReps({ exercise: exercise.name, movement, reps }, options.cueWriter),
  };
}

/** The signal in which reps are searched, over the whole clip. */
export function getRepSignal(track: PoseTrack, exercise: Exercise): Rep['signal'] {
  const bodies = createBodies(track);
  return createSignal(bodies, resolveMovement(exercise), 'both', createViewContext(bodies)).progress.map(
    (value, index) => ({ ms: getSampleTimeMs(index), value }),
  );
}
