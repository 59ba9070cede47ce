import { z } from 'zod';

/** The 17 COCO keypoints, in the order of `PoseFrame.keypoints`. */
export const KEYPOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type KeypointName = (typeof KEYPOINT_NAMES)[number];

export const KEYPOINT_INDEX = Object.fromEntries(
  KEYPOINT_NAMES.map((name, index) => [name, index]),
) as Record<KeypointName, number>;

export const SKELETON_EDGES: readonly (readonly [KeypointName, KeypointName])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'leftWrist'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'rightWrist'],
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
];

/** Normalized coordinates: fractions of the upright frame's width and height, origin at the top left. */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export const timedPointSchema = pointSchema.extend({ ms: z.number().min(0) });
export type TimedPoint = z.infer<typeof timedPointSchema>;

export interface Keypoint extends Point {
  /** Model confidence in [0, 1]. */
  confidence: number;
}

export interface PoseFrame {
  /** Integer presentation time, relative to the video's first frame. */
  timeMs: number;
  keypoints: Keypoint[];
}

/** One person's unfiltered poses, sorted by time. The sampling interval is irregular. */
export interface PoseTrack {
  /** Upright display width divided by height. */
  aspectRatio: number;
  durationMs: number;
  frames: PoseFrame[];
}

export const POSE_TRACK_FORMAT_VERSION = 1;
const COORDINATE_SCALE = 10_000;
const CONFIDENCE_SCALE = 100;

/** Storage and wire format. Each row is `[timeMs, x, y, confidence, x, y, confidence, ...]` in fixed point. */
export const encodedPoseTrackSchema = z.object({
  formatVersion: z.literal(POSE_TRACK_FORMAT_VERSION),
  aspectRatio: z.number().positive(),
  durationMs: z.number(),
  rows: z.array(z.array(z.number())),
});
export type EncodedPoseTrack = z.infer<typeof encodedPoseTrackSchema>;

export function encodePoseTrack({ aspectRatio, durationMs, frames }: PoseTrack): EncodedPoseTrack {
  const rows = frames.map(({ timeMs, keypoints }) => [
    timeMs,
    ...keypoints.flatMap(({ x, y, confidence }) => [
      Math.round(x * COORDINATE_SCALE),
      Math.round(y * COORDINATE_SCALE),
      Math.round(confidence * CONFIDENCE_SCALE),
    ]),
  ]);
  return { formatVersion: POSE_TRACK_FORMAT_VERSION, aspectRatio, durationMs, rows };
}

export function decodePoseTrack({ aspectRatio, durationMs, rows }: EncodedPoseTrack): PoseTrack {
  const frames = rows.map(([timeMs = 0, ...values]) => ({
    timeMs,
    keypoints: KEYPOINT_NAMES.map((_, index) => {
      const [x = 0, y = 0, confidence = 0] = values.slice(index * 3, index * 3 + 3);
      return { x: x / COORDINATE_SCALE, y: y / COORDINATE_SCALE, confidence: confidence / CONFIDENCE_SCALE };
    }),
  }));
  return { aspectRatio, durationMs, frames };
}
