import {
  clampValue,
  interpolateValue,
  type Keypoint,
  type KeypointName,
  type Point,
} from '@formcoach/contract';
import { mean, median } from 'simple-statistics';
import type { VideoFrame } from '../frames/decode-frames';
import { getKeypoint } from '../keypoints';

type Segment = [KeypointName, KeypointName];

const TRUNK_DIAGONALS: Segment[] = [
  ['leftShoulder', 'rightHip'],
  ['rightShoulder', 'leftHip'],
];
const THIGHS: Segment[] = [
  ['leftHip', 'leftKnee'],
  ['rightHip', 'rightKnee'],
];
const SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
const CHANNELS = [0, 1, 2];

/** The median RGB color of the trunk, then of the thighs, with each channel in [0, 1]. */
export type Appearance = number[];

/** `keypoints` are in frame pixels. */
export function measureAppearance(frame: VideoFrame, keypoints: Keypoint[]): Appearance {
  return [TRUNK_DIAGONALS, THIGHS].flatMap((segments) => {
    const points = segments.flatMap(([start, end]) =>
      sampleSegment(getKeypoint(keypoints, start), getKeypoint(keypoints, end)),
    );
    return CHANNELS.map((channel) => median(points.map((point) => readChannel(frame, point, channel))));
  });
}

export function getMedianAppearance(detections: { appearance: Appearance }[]): Appearance {
  const appearances = detections.map(({ appearance }) => appearance);
  const [first = []] = appearances;
  return first.map((_, index) => median(appearances.map((appearance) => appearance[index]!)));
}

/** From 0 for identical colors to 1 for black against white. */
export function getAppearanceDistance(a: Appearance, b: Appearance): number {
  return mean(a.map((value, index) => Math.abs(value - b[index]!)));
}

function sampleSegment(start: Point, end: Point): Point[] {
  return SAMPLE_FRACTIONS.map((fraction) => ({
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
  }));
}

function readChannel({ widthPx, heightPx, pixels }: VideoFrame, point: Point, channel: number): number {
  const x = clampValue(Math.floor(point.x), 0, widthPx - 1);
  const y = clampValue(Math.floor(point.y), 0, heightPx - 1);
  return pixels[(y * widthPx + x) * CHANNELS.length + channel]! / 255;
}
