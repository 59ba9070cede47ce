import type { Verdict } from '@formcoach/contract';
import { MOTIONS, type AthleteExercise } from './motions';

/** Describes one video of the drawn athlete, seen from the side. */
export interface AthleteScript {
  exercise: AthleteExercise;
  /** The true verdict of each rep. With an empty list the athlete stands idle. */
  reps: readonly Verdict[];
  /** Default: 2. */
  repDurationSec?: number;
  /** Pause between reps. Default: 0.3. */
  restSec?: number;
  /** Pause before the first rep, and after the last. Default: 0.8. */
  leadInSec?: number;
  /** Pads the end of the video, or cuts it. Default: as long as the reps need; 4 without reps. */
  durationSec?: number;
  /** Default: 360x640; 640x360 for push-ups and with a bystander. H.264 requires even numbers. */
  widthPx?: number;
  heightPx?: number;
  /** Default: 30. */
  frameRate?: number;
  /** Default: right. */
  facing?: 'left' | 'right';
  /** A second, larger person to the right, who does `repCount` valid reps of `exercise`; 0 stands idle. */
  bystander?: { repCount: number };
}

export type ResolvedScript = Required<Omit<AthleteScript, 'bystander'>> & Pick<AthleteScript, 'bystander'>;

export const SAMPLE_SET: AthleteScript = {
  exercise: 'air-squat',
  reps: ['valid', 'no_rep', 'valid', 'no_rep', 'valid'],
};

const SHORT_SIDE_PX = 360;
const LONG_SIDE_PX = 640;
const IDLE_DURATION_SEC = 4;

/** Fills in the defaults. The key order is fixed, so that equivalent scripts serialize identically. */
export function resolveScript(script: AthleteScript): ResolvedScript {
  const { exercise, reps, bystander, repDurationSec = 2, restSec = 0.3, leadInSec = 0.8 } = script;
  const isLandscape = MOTIONS[exercise].isLandscape || bystander !== undefined;
  const repCount = Math.max(reps.length, bystander?.repCount ?? 0);
  const setDurationSec = 2 * leadInSec + repCount * repDurationSec + (repCount - 1) * restSec;
  return {
    exercise,
    reps,
    bystander,
    repDurationSec,
    restSec,
    leadInSec,
    durationSec: script.durationSec ?? (repCount === 0 ? IDLE_DURATION_SEC : setDurationSec),
    widthPx: script.widthPx ?? (isLandscape ? LONG_SIDE_PX : SHORT_SIDE_PX),
    heightPx: script.heightPx ?? (isLandscape ? SHORT_SIDE_PX : LONG_SIDE_PX),
    frameRate: script.frameRate ?? 30,
    facing: script.facing ?? 'right',
  };
}
