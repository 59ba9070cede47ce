import type { Keypoint, Point } from '@formcoach/contract';
import { mean } from 'simple-statistics';
import { type Crop, extractCrop, mapFrameToInput, mapInputToFrame } from '../frames/crop';
import type { VideoFrame } from '../frames/decode-frames';
import { getCentroid } from '../geometry';
import { getKeypoint, getPositionCost } from '../keypoints';
import { decodeKeypoints, findCenterNear } from '../model/decode-output';
import type { InferencePool } from '../model/inference-pool';
import { averagePoses } from './average-poses';
import type { PersonLocation } from './locate-person';
import { createSquareCrop, createTrimmedCrop, isWellFramed } from './person-crop';

const SEARCH_RADIUS_CELLS = 16;
/** Below this, as behind a plate or in poor light, a second estimate is worth its cost. */
const MIN_SINGLE_RUN_CONFIDENCE = 0.55;
const MAX_POSITION_COST = 0.2;
const JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

/** Returns the keypoints, in frame pixels, of the person at `location`; undefined if they are not visible. */
export async function estimatePose(
  pool: InferencePool,
  frame: VideoFrame,
  location: PersonLocation,
): Promise<Keypoint[] | undefined> {
  const { expectedCenter, referencePoses, isInDetectionGap } = location;
  const crop = createTrimmedCrop(referencePoses);
  let pose = await runThunder(pool, frame, crop, expectedCenter);

  if (getPoseConfidence(pose) < MIN_SINGLE_RUN_CONFIDENCE) {
    const mirroredCrop = mirrorCrop(createSquareCrop(referencePoses));
    pose = averagePoses(pose, await runThunder(pool, frame, mirroredCrop, expectedCenter));
  } else if (!isWellFramed(pose, crop)) {
    const reframedPose = await runThunder(pool, frame, createSquareCrop([pose]), getCentroid(pose));
    const hasSwitchedPerson = isAtLocation(pose, location) && !isAtLocation(reframedPose, location);
    if (!hasSwitchedPerson) pose = reframedPose;
  }
  // Thunder always returns a pose: that of a passer-by, or an invented one.
  return isInDetectionGap && !isAtLocation(pose, location) ? undefined : pose;
}

function isAtLocation(pose: Keypoint[], { referencePoses }: PersonLocation): boolean {
  return referencePoses.some((referencePose) => getPositionCost(referencePose, pose) <= MAX_POSITION_COST);
}

/** `expectedCenter` and the result are in frame pixels. */
async function runThunder(
  pool: InferencePool,
  frame: VideoFrame,
  crop: Crop,
  expectedCenter: Point,
): Promise<Keypoint[]> {
  const output = await pool.runModel('movenet-thunder', extractCrop(frame, crop));
  const centerCell = findCenterNear(output, mapFrameToInput(crop, expectedCenter), SEARCH_RADIUS_CELLS);
  return decodeKeypoints(output, centerCell, SEARCH_RADIUS_CELLS).map((keypoint) =>
    mapInputToFrame(crop, keypoint),
  );
}

/** Takes each joint's better side, because a side view hides the other. */
function getPoseConfidence(pose: Keypoint[]): number {
  return mean(
    JOINTS.map((joint) =>
      Math.max(getKeypoint(pose, `left${joint}`).confidence, getKeypoint(pose, `right${joint}`).confidence),
    ),
  );
}

function mirrorCrop(crop: Crop): Crop {
  return { ...crop, axisSigns: { x: -crop.axisSigns.x, y: crop.axisSigns.y } };
}
