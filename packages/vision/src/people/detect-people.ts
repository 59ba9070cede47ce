import type { Keypoint } from '@formcoach/contract';
import { type Crop, extractCrop, mapInputToFrame } from '../frames/crop';
import type { VideoFrame } from '../frames/decode-frames';
import { getDistance, getExtent } from '../geometry';
import { getJoints, isConfident } from '../keypoints';
import { decodeKeypoints, findPersonCenters } from '../model/decode-output';
import { type InferencePool, INPUT_ALIGNMENT_PX } from '../model/inference-pool';
import { type Appearance, measureAppearance } from './appearance';

const MIN_CENTER_SCORE = 0.15;
const MAX_CENTER_COUNT = 10;
const KEYPOINT_SEARCH_RADIUS_CELLS = 5;
const MIN_CONFIDENT_JOINT_COUNT = 4;
/** Two detections are one person if this many of their keypoints coincide. */
const DUPLICATE_KEYPOINT_COUNT = 6;
/** As a fraction of the smaller detection's extent. */
const COINCIDENCE_DISTANCE = 0.06;

export interface Detection {
  timeMs: number;
  /** The model's confidence that this is a person. */
  score: number;
  /** In frame pixels. */
  keypoints: Keypoint[];
  appearance: Appearance;
}

/** Runs MoveNet MultiPose on the whole frame, scaled to about `inputPixelCount`. */
export async function detectPeople(
  pool: InferencePool,
  frame: VideoFrame,
  inputPixelCount: number,
): Promise<Detection[]> {
  const crop = createFullFrameCrop(frame, inputPixelCount);
  const output = await pool.runModel('movenet-multipose', extractCrop(frame, crop));
  const detections: Detection[] = [];
  for (const { cell, score } of findPersonCenters(output, MIN_CENTER_SCORE).slice(0, MAX_CENTER_COUNT)) {
    const keypoints = decodeKeypoints(output, cell, KEYPOINT_SEARCH_RADIUS_CELLS).map((keypoint) =>
      mapInputToFrame(crop, keypoint),
    );
    if (getJoints(keypoints).filter(isConfident).length < MIN_CONFIDENT_JOINT_COUNT) continue;
    if (detections.some((detection) => isSameBody(detection.keypoints, keypoints))) continue;
    detections.push({
      timeMs: frame.timeMs,
      score,
      keypoints,
      appearance: measureAppearance(frame, keypoints),
    });
  }
  return detections;
}

function createFullFrameCrop({ widthPx, heightPx }: VideoFrame, inputPixelCount: number): Crop {
  const idealScale = Math.sqrt((widthPx * heightPx) / inputPixelCount);
  const getInputSide = (sidePx: number): number =>
    INPUT_ALIGNMENT_PX * Math.max(1, Math.round(sidePx / idealScale / INPUT_ALIGNMENT_PX));
  const [inputWidth, inputHeight] = [getInputSide(widthPx), getInputSide(heightPx)];
  return {
    center: { x: widthPx / 2, y: heightPx / 2 },
    scale: Math.max(widthPx / inputWidth, heightPx / inputHeight),
    axisSigns: { x: 1, y: 1 },
    inputWidth,
    inputHeight,
  };
}

function isSameBody(a: Keypoint[], b: Keypoint[]): boolean {
  const maxDistance = COINCIDENCE_DISTANCE * Math.min(getExtent(a), getExtent(b));
  const coincidentKeypoints = a.filter((keypoint, index) => getDistance(keypoint, b[index]!) <= maxDistance);
  return coincidentKeypoints.length >= DUPLICATE_KEYPOINT_COUNT;
}
