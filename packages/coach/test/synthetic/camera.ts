import {
  KEYPOINT_NAMES,
  type CameraView,
  type Keypoint,
  type KeypointName,
  type PoseTrack,
  type TimedPoint,
} from '@formcoach/contract';
import { probit } from 'simple-statistics';
import { addScaled, rotateVector, type Joints, type Vector3 } from './kinematics';

export type Facing = 'left' | 'right';

export interface CameraSettings {
  view: CameraView;
  facing: Facing;
  sampleRateHz: number;
  seed: number;
}

export interface Animation {
  durationMs: number;
  getJoints(timeMs: number): Joints;
}

/** Nobody films from exactly the side or the front. */
const AZIMUTH_DEG: Record<CameraView, number> = { side: 84, oblique: 48, front: 6 };
// Distances are in trunk lengths.
const CAMERA_DISTANCE = 9;
const FRAME_SIZE = 12;
const FAR_SIDE_DEPTH = 0.3;
const NEAR_JOINT = { confidence: 0.75, noiseDeviation: 0.01 };
const FAR_JOINT = { confidence: 0.45, noiseDeviation: 0.018 };
const SIDE_SWAP_PROBABILITY = 0.08;

/** The Park-Miller generator; values are in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

const OPPOSITE_NAMES = Object.fromEntries(
  KEYPOINT_NAMES.map((name) => [
    name,
    name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')),
  ]),
) as Record<KeypointName, KeypointName>;

/** A pinhole projection of a point whose z is its distance towards the camera. */
function projectPoint([x, y, z]: Vector3) {
  const scale = CAMERA_DISTANCE / (CAMERA_DISTANCE - z) / FRAME_SIZE;
  return { x: 0.5 + x * scale, y: 0.5 - y * scale };
}

/** What the pose model and the plate tracker would report for `animation`, from a camera at hip height. */
export function recordTracks(
  animation: Animation,
  { view, facing, sampleRateHz, seed }: CameraSettings,
): { poseTrack: PoseTrack; plateTrack: TimedPoint[] } {
  const getRandom = createRandom(seed);
  const [targetX, targetY] = animation.getJoints(0).leftHip;
  // The athlete's axes are left-handed, so the picture is mirrored, as from a front camera.
  const yawDeg = -90 + (facing === 'right' ? 1 : -1) * AZIMUTH_DEG[view];
  const convertToCameraSpace = (point: Vector3) =>
    rotateVector(addScaled(point, [targetX, targetY, 0], -1), [0, 1, 0], yawDeg);

  function observeJoint(joints: Joints, name: KeypointName): Keypoint {
    const point = convertToCameraSpace(joints[name]);
    const isFar = convertToCameraSpace(joints[OPPOSITE_NAMES[name]])[2] - point[2] > FAR_SIDE_DEPTH;
    const { confidence, noiseDeviation } = isFar ? FAR_JOINT : NEAR_JOINT;
    const noise: Vector3 = [probit(getRandom()), probit(getRandom()), 0];
    return { ...projectPoint(addScaled(point, noise, noiseDeviation)), confidence };
  }

  const samples = Array.from(
    { length: Math.ceil((animation.durationMs * sampleRateHz) / 1000) },
    (_, index) => {
      const timeMs = Math.round((index * 1000) / sampleRateHz);
      return { timeMs, joints: animation.getJoints(timeMs) };
    },
  );
  const frames = samples.map(({ timeMs, joints }) => {
    // The first frame defines which side is which.
    const isSwapped = getRandom() < SIDE_SWAP_PROBABILITY && timeMs > 0;
    return {
      timeMs,
      keypoints: KEYPOINT_NAMES.map((name) => observeJoint(joints, isSwapped ? OPPOSITE_NAMES[name] : name)),
    };
  });
  const plateTrack = samples.map(({ timeMs, joints: { leftWrist } }) => ({
    ms: timeMs,
    ...projectPoint(convertToCameraSpace([leftWrist[0], leftWrist[1], 0])),
  }));
  return { poseTrack: { aspectRatio: 1, durationMs: animation.durationMs, frames }, plateTrack };
}
