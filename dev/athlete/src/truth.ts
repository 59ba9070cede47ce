import {
  KEYPOINT_NAMES,
  type Keypoint,
  type Point,
  type PoseTrack,
  type TimedPoint,
} from '@formcoach/contract';
import { FAR_SIDE_OFFSET, getHeadCenter } from './body';
import { addVectors, movePoint, type Vector } from './geometry';
import { createScene, getFrameTimesMs, getPoseAt, type Figure, type ScriptedRep } from './scene';
import { resolveScript, type AthleteScript, type ResolvedScript } from './script';

/** What a script's video shows. Points are in normalized coordinates. */
export interface ScriptTruth {
  durationMs: number;
  widthPx: number;
  heightPx: number;
  reps: ScriptedRep[];
  /** The athlete's keypoints in every frame. */
  poseTrack: PoseTrack;
  /** The plate's centre in every frame; empty without a barbell. */
  plateTrack: TimedPoint[];
  plateRadiusPx: number | null;
  /** The middle of each person's trunk in the first frame. */
  athletePoint: TimedPoint;
  bystanderPoint: TimedPoint | null;
}

function projectPoint({ x, y }: Vector, { projection }: Figure, script: ResolvedScript): Point {
  return {
    x: (projection.originXPx + projection.scaleX * x) / script.widthPx,
    y: (projection.originYPx + projection.scaleY * y) / script.heightPx,
  };
}

function getKeypoints(figure: Figure, timeMs: number, script: ResolvedScript): Keypoint[] {
  const pose = getPoseAt(figure, timeMs);
  const head = getHeadCenter(pose);
  const { shoulder, elbow, wrist, hip, knee, ankle } = pose;
  const nose = movePoint(head, 0.115, pose.headDeg + 104);
  const eye = movePoint(head, 0.07, pose.headDeg + 82);
  const ear = movePoint(head, 0.02, pose.headDeg - 122);
  const nearJoints = { nose, eye, ear, shoulder, elbow, wrist, hip, knee, ankle };
  // A person who faces right shows the camera their right side.
  const farSide = script.facing === 'right' ? 'left' : 'right';

  return KEYPOINT_NAMES.map((name) => {
    const joint = nearJoints[name.replace(/^(left|right)/, '').toLowerCase() as keyof typeof nearJoints];
    const isFarLimb = name.startsWith(farSide) && joint !== eye && joint !== ear;
    const position = isFarLimb ? addVectors(joint, FAR_SIDE_OFFSET) : joint;
    return { ...projectPoint(position, figure, script), confidence: 1 };
  });
}

function getTrunkPoint(figure: Figure, script: ResolvedScript): TimedPoint {
  const { hip, shoulder } = getPoseAt(figure, 0);
  const center = { x: (hip.x + shoulder.x) / 2, y: (hip.y + shoulder.y) / 2 };
  return { ms: 0, ...projectPoint(center, figure, script) };
}

function getBarTrack(figure: Figure, script: ResolvedScript): TimedPoint[] {
  return getFrameTimesMs(script).flatMap((ms) => {
    const { bar } = getPoseAt(figure, ms);
    return bar ? [{ ms, ...projectPoint(bar, figure, script) }] : [];
  });
}

/** Computes the ground truth of `getAthleteVideo(script)` without rendering it. */
export function getScriptTruth(script: AthleteScript): ScriptTruth {
  const resolved = resolveScript(script);
  const { widthPx, heightPx, frameRate } = resolved;
  const { athlete, bystander } = createScene(resolved);
  const frames = getFrameTimesMs(resolved).map((timeMs) => ({
    timeMs,
    keypoints: getKeypoints(athlete, timeMs, resolved),
  }));
  const durationMs = Math.round((frames.length * 1000) / frameRate);
  const { equipment } = athlete.motion;
  const hasBarbell = equipment?.kind === 'barbell';
  return {
    durationMs,
    widthPx,
    heightPx,
    reps: athlete.reps,
    poseTrack: { aspectRatio: widthPx / heightPx, durationMs, frames },
    plateTrack: hasBarbell ? getBarTrack(athlete, resolved) : [],
    plateRadiusPx: hasBarbell ? equipment.plateRadiusM * Math.abs(athlete.projection.scaleX) : null,
    athletePoint: getTrunkPoint(athlete, resolved),
    bystanderPoint: bystander ? getTrunkPoint(bystander, resolved) : null,
  };
}
