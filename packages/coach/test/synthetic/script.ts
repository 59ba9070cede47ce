import type { CameraView } from '@formcoach/contract';
import type { Animation } from './camera';
import { completePose, interpolatePose, mirrorPose, solveJoints, type Anchor, type Pose } from './kinematics';

type PoseName =
  | 'start'
  | 'dip'
  | 'knee'
  | 'extension'
  | 'outbound'
  | 'turn'
  | 'stand'
  | 'overhead'
  | 'finish'
  | 'inbound'
  | 'end';

/** Move to the named pose in this many seconds. Repeating a pose holds it. */
export type Step = [pose: PoseName, durationSec: number];

/** One rep, or the differences from another script. */
export interface RepScript extends Partial<Record<PoseName, Pose>> {
  /** A name in the catalog. */
  exercise?: string;
  /** Applies to every pose. */
  base?: Pose;
  /** The steps after `start`. Default: to `turn` and back, at a controlled pace. */
  steps?: Step[];
  /** Time at `start` between reps. */
  restSec?: number;
  /** Every second rep is mirrored. */
  alternates?: boolean;
  /** Default: the ankles. */
  anchor?: Anchor;
  /** Default: from the side. */
  view?: CameraView;
}

/** The cases of one movement. All but `good` are differences from `good`. */
export interface MovementCases {
  good: RepScript & { exercise: string };
  /** Views in which the motion is along the camera's axis, so that reps cannot be counted. */
  unsupportedViews?: CameraView[];
  /** By check id: a rep that misses that standard or has that fault. */
  misses: Record<string, RepScript>;
  /** Null for a hold, and where a cycle under 70% of the range is too small to tell from no rep at all. */
  attempt: RepScript | null;
  /** By exercise name: a good rep of a variant whose body position or standards differ. */
  variants?: Record<string, RepScript>;
}

interface Keyframe {
  timeMs: number;
  pose: Required<Pose>;
}

const CONTROLLED_STEPS: Step[] = [
  ['turn', 0.8],
  ['turn', 0.15],
  ['start', 0.8],
];
const DEFAULT_REST_SEC = 0.3;
const LEAD_IN_MS = 500;
const LEAD_OUT_MS = 400;

/** Later layers override earlier ones. */
export function mergeSettings(layers: RepScript[]): RepScript {
  return Object.assign({}, ...layers);
}

function resolvePose(layers: RepScript[], name: PoseName): Required<Pose> {
  return completePose(Object.assign({}, ...layers.flatMap((layer) => [layer.base, layer[name]])));
}

function createKeyframes(reps: RepScript[][]): Keyframe[] {
  const keyframes: Keyframe[] = [{ timeMs: 0, pose: resolvePose(reps[0], 'start') }];
  const appendKeyframe = (pose: Required<Pose>, durationMs: number) =>
    keyframes.push({ timeMs: keyframes.at(-1).timeMs + durationMs, pose });

  appendKeyframe(keyframes[0].pose, LEAD_IN_MS);
  reps.forEach((layers, repIndex) => {
    const { steps = CONTROLLED_STEPS, restSec = DEFAULT_REST_SEC, alternates } = mergeSettings(layers);
    if (repIndex > 0) appendKeyframe(keyframes.at(-1).pose, 1000 * restSec);
    for (const [name, durationSec] of steps) {
      const pose = resolvePose(layers, name);
      appendKeyframe(alternates && repIndex % 2 === 1 ? mirrorPose(pose) : pose, 1000 * durationSec);
    }
  });
  appendKeyframe(keyframes.at(-1).pose, LEAD_OUT_MS);
  return keyframes;
}

/** Animates a set. Each rep is a list of script layers. */
export function createAnimation(reps: RepScript[][]): Animation {
  const keyframes = createKeyframes(reps);
  const { anchor = 'Ankle' } = mergeSettings(reps[0]);
  return {
    durationMs: Math.floor(keyframes.at(-1).timeMs),
    getJoints(timeMs) {
      const nextIndex = keyframes.findIndex((keyframe) => keyframe.timeMs > timeMs);
      const [from, to] = [keyframes[nextIndex - 1], keyframes[nextIndex]];
      const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
      const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
      return solveJoints(interpolatePose(from.pose, to.pose, easedFraction), anchor);
    },
  };
}
