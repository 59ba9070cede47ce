import type { Keypoint } from '@formcoach/contract';
import { median } from 'simple-statistics';
import { type Crop, mapFrameToInput } from '../frames/crop';
import { getBoundingBox, getDistance, getExtent } from '../geometry';
import { getBodyLength, getKeypoint, getMidpoint, isConfident } from '../keypoints';
import { INPUT_ALIGNMENT_PX } from '../model/inference-pool';

/** The input size that Thunder was trained with. */
const INPUT_SIDE_PX = 256;
/** Context around the keypoints, in input pixels. */
const MARGIN_PX = 26;
/** Alignment widens a trimmed side's margin by up to 16 px, so that its mean is MARGIN_PX. */
const MIN_TRIMMED_MARGIN_PX = 18;
/** A joint this close to the input's border has probably been cut off. */
const BORDER_WIDTH_PX = 8;
const MIN_BODY_LENGTH_PX = 110;
/** Cosine of the largest angle between straight down and the knee-to-shoulder line of an inverted body. */
const MIN_INVERTED_COSINE = 0.7;

/** Covers all of `poses`. An inverted body is rotated upright; a lying one is estimated better as it is. */
export function createSquareCrop(poses: Keypoint[][]): Crop {
  const keypoints = poses.flat();
  const extentPx = Math.max(getExtent(keypoints), median(poses.map(getBodyLength)));
  const axisSign = poses.filter(isInverted).length > poses.length / 2 ? -1 : 1;
  return {
    center: getBoundingBox(keypoints).center,
    scale: extentPx / (INPUT_SIDE_PX - 2 * MARGIN_PX),
    axisSigns: { x: axisSign, y: axisSign },
    inputWidth: INPUT_SIDE_PX,
    inputHeight: INPUT_SIDE_PX,
  };
}

/** The square crop without its empty sides. Thunder is fully convolutional, so its cost follows the area. */
export function createTrimmedCrop(poses: Keypoint[][]): Crop {
  const crop = createSquareCrop(poses);
  const { width, height } = getBoundingBox(poses.flat());
  const getInputSide = (extentPx: number): number =>
    INPUT_ALIGNMENT_PX * Math.ceil((extentPx / crop.scale + 2 * MIN_TRIMMED_MARGIN_PX) / INPUT_ALIGNMENT_PX);
  return { ...crop, inputWidth: getInputSide(width), inputHeight: getInputSide(height) };
}

/** Whether `pose` is whole and large enough in `crop`. */
export function isWellFramed(pose: Keypoint[], crop: Crop): boolean {
  const isCutOff = pose
    .map((keypoint) => mapFrameToInput(crop, keypoint))
    .some(({ x, y }) => Math.min(x, y, crop.inputWidth - x, crop.inputHeight - y) < BORDER_WIDTH_PX);
  return !isCutOff && getBodyLength(pose) / crop.scale >= MIN_BODY_LENGTH_PX;
}

function isInverted(pose: Keypoint[]): boolean {
  // Knees that are out of view are guessed anywhere, also above the head.
  if (![getKeypoint(pose, 'leftKnee'), getKeypoint(pose, 'rightKnee')].some(isConfident)) return false;
  const [shoulder, knee] = [getMidpoint(pose, 'Shoulder'), getMidpoint(pose, 'Knee')];
  return shoulder.y - knee.y > MIN_INVERTED_COSINE * getDistance(shoulder, knee);
}
