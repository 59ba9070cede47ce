import type { Keypoint, Point } from '@formcoach/contract';
import { type Crop, extractCrop, mapFrameToInput, mapInputToFrame } from '../frames/crop';
import type { VideoFrame } from '../frames/decode-frames';
import { getBoundingBox, getCentroid, getExtent } from '../geometry';
import { getBodyLength, getJoints, getMeanConfidence } from '../keypoints';
import { findMaximum } from '../math';
import { decodeKeypoints, findCenterNear } from '../model/decode-output';
import type { InferencePool } from '../model/inference-pool';
import type { PersonLocation } from './locate-person';
import { median } from 'simple-statistics';

export const THUNDER_INPUT_SIDE_PX = 256;
const CENTER_SEARCH_RADIUS_CELLS = 16;
const KEYPOINT_SEARCH_RADIUS_CELLS = 10;
/** A crop's side divided by the extent of the poses that it covers. */
const CROP_PADDING_RATIO = 1.3;
/** A joint this close to the input's border has probably been cut off. */
const BORDER_WIDTH_PX = 10;
/** Body length as a fraction of the crop's side, below which a tighter crop is worth a second run. */
const MIN_BODY_FRACTION = 0.4;

/** Runs MoveNet Thunder on the person at `location`. Returns keypoints in frame pixels. */
export async function estimatePose(
  pool: InferencePool,
  frame: VideoFrame,
  { expectedCenter, referencePoses }: PersonLocation,
): Promise<Keypoint[]> {
  const crop = createCrop(referencePoses);
  const pose = await runThunder(pool, frame, crop, expectedCenter);
  const isTooSmall = getBodyLength(pose) < MIN_BODY_FRACTION * THUNDER_INPUT_SIDE_PX * crop.scale;
  if (!isTooSmall && !touchesBorder(pose, crop)) return pose;

  const correctedCrop = createCrop(isTooSmall ? [pose] : [...referencePoses, pose]);
  const correctedPose = await runThunder(pool, frame, correctedCrop, getCentroid(pose));
  return findMaximum([pose, correctedPose], (keypoints) => getMeanConfidence(getJoints(keypoints)));
}

export async function runThunder(
  pool: InferencePool,
  frame: VideoFrame,
  crop: Crop,
  expectedCenter: Point,
): Promise<Keypoint[]> {
  const output = await pool.runModel('movenet-thunder', extractCrop(frame, crop));
  const centerCell = findCenterNear(
    output,
    mapFrameToInput(crop, expectedCenter),
    CENTER_SEARCH_RADIUS_CELLS,
  );
  return decodeKeypoints(output, centerCell, KEYPOINT_SEARCH_RADIUS_CELLS).map((keypoint) =>
    mapInputToFrame(crop, keypoint),
  );
}

export function createCrop(poses: Keypoint[][]): Crop {
  const keypoints = poses.flat();
  const sidePx = CROP_PADDING_RATIO * Math.max(getExtent(keypoints), median(poses.map(getBodyLength)));
  return {
    center: getBoundingBox(keypoints).center,
    scale: sidePx / THUNDER_INPUT_SIDE_PX,
    rotationRad: 0,
    inputWidth: THUNDER_INPUT_SIDE_PX,
    inputHeight: THUNDER_INPUT_SIDE_PX,
  };
}

function touchesBorder(pose: Keypoint[], crop: Crop): boolean {
  return pose
    .map((keypoint) => mapFrameToInput(crop, keypoint))
    .some(({ x, y }) => Math.min(x, y, crop.inputWidth - x, crop.inputHeight - y) < BORDER_WIDTH_PX);
}
