import { KEYPOINT_INDEX, KEYPOINT_NAMES } from '@formcoach/contract';
import type { Keypoint, KeypointName, Point, PoseFrame, PoseTrack, TimedPoint } from '@formcoach/contract';

/** The trusted positions of each joint, sorted by time. */
export type JointTracks = Record<KeypointName, TimedPoint[]>;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

type JointPair = readonly [left: KeypointName, right: KeypointName];

const ARM_PAIRS: JointPair[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftElbow', 'rightElbow'],
  ['leftWrist', 'rightWrist'],
];
const LEG_PAIRS: JointPair[] = [
  ['leftHip', 'rightHip'],
  ['leftKnee', 'rightKnee'],
  ['leftAnkle', 'rightAnkle'],
];

const MIN_CONFIDENCE = 0.25;
/** Samples this far outside the range are kept, so that its ends can be interpolated. */
const RANGE_PADDING_MS = 300;
/** A joint that jumps this far (in frame heights) and back within one sample was misdetected. */
const MIN_OUTLIER_DISTANCE = 0.12;

/** Prepares the model's unfiltered poses in `range` for drawing. */
export function buildJointTracks({ frames, aspectRatio }: PoseTrack, range: TimeRange): JointTracks {
  const framesInRange = frames.filter(
    ({ timeMs }) => timeMs >= range.startMs - RANGE_PADDING_MS && timeMs <= range.endMs + RANGE_PADDING_MS,
  );
  const alignedFrames = alignSides(framesInRange, aspectRatio);

  const entries = KEYPOINT_NAMES.map((name) => {
    const samples = alignedFrames.flatMap(({ timeMs, keypoints }) => {
      const { x, y, confidence } = getKeypoint(keypoints, name);
      const isInFrame = Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
      return isInFrame && confidence >= MIN_CONFIDENCE ? [{ ms: timeMs, x, y }] : [];
    });
    return [name, removeOutliers(samples, aspectRatio)];
  });
  return Object.fromEntries(entries) as JointTracks;
}

/** Reverts the model's left-right swaps, across which interpolated limbs would pass through each other. */
function alignSides(frames: PoseFrame[], aspectRatio: number): PoseFrame[] {
  const alignedFrames: PoseFrame[] = [];
  for (const frame of frames) {
    const previous = alignedFrames.at(-1)?.keypoints ?? frame.keypoints;
    let { keypoints } = frame;
    for (const pairs of [ARM_PAIRS, LEG_PAIRS]) {
      const swapped = swapSides(keypoints, pairs);
      const isSwapCloser =
        getPoseDistance(previous, swapped, aspectRatio) < getPoseDistance(previous, keypoints, aspectRatio);
      if (isSwapCloser) keypoints = swapped;
    }
    alignedFrames.push({ timeMs: frame.timeMs, keypoints });
  }
  return alignedFrames;
}

function swapSides(keypoints: Keypoint[], pairs: JointPair[]): Keypoint[] {
  const swapped = [...keypoints];
  for (const [left, right] of pairs) {
    swapped[KEYPOINT_INDEX[left]] = getKeypoint(keypoints, right);
    swapped[KEYPOINT_INDEX[right]] = getKeypoint(keypoints, left);
  }
  return swapped;
}

function removeOutliers(samples: TimedPoint[], aspectRatio: number): TimedPoint[] {
  return samples.filter((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return true;

    const jump = Math.min(getDistance(previous, sample, aspectRatio), getDistance(sample, next, aspectRatio));
    return jump < Math.max(MIN_OUTLIER_DISTANCE, 2 * getDistance(previous, next, aspectRatio));
  });
}

function getKeypoint(keypoints: Keypoint[], name: KeypointName): Keypoint {
  return keypoints[KEYPOINT_INDEX[name]]!;
}

function getPoseDistance(from: Keypoint[], to: Keypoint[], aspectRatio: number): number {
  return KEYPOINT_NAMES.reduce(
    (total, name) => total + getDistance(getKeypoint(from, name), getKeypoint(to, name), aspectRatio),
    0,
  );
}

/** In frame heights. */
function getDistance(from: Point, to: Point, aspectRatio: number): number {
  return Math.hypot((to.x - from.x) * aspectRatio, to.y - from.y);
}
