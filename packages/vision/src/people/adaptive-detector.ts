import type { VideoFrame } from '../frames/decode-frames';
import { getBodyLength } from '../keypoints';
import type { Detection } from './detect-people';

const STANDARD_INPUT_PIXEL_COUNT = 256 * 160;
const REDUCED_INPUT_PIXEL_COUNT = 160 * 96;
/** As a fraction of the frame's long side. Such a body is still about 70 px long in the reduced input. */
const MIN_LARGE_BODY_FRACTION = 0.45;
/** One frame in this many always gets the standard input, which finds people who have entered the background. */
const KEYFRAME_INTERVAL = 6;

/**
 * Returns a detector for consecutive frames. It calls `detectPeople` with the reduced input size while every person
 * in the latest keyframe is large.
 */
export function createAdaptiveDetector(
  detectPeople: (frame: VideoFrame, inputPixelCount: number) => Promise<Detection[]>,
): (frame: VideoFrame) => Promise<Detection[]> {
  let frameCount = 0;
  let keyframeDetections: Promise<Detection[]>;

  return async (frame) => {
    const isKeyframe = frameCount % KEYFRAME_INTERVAL === 0;
    frameCount += 1;
    if (isKeyframe) {
      keyframeDetections = detectPeople(frame, STANDARD_INPUT_PIXEL_COUNT);
      return keyframeDetections;
    }
    const canReduceInput = hasOnlyLargePeople(await keyframeDetections, frame);
    return detectPeople(frame, canReduceInput ? REDUCED_INPUT_PIXEL_COUNT : STANDARD_INPUT_PIXEL_COUNT);
  };
}

function hasOnlyLargePeople(detections: Detection[], { widthPx, heightPx }: VideoFrame): boolean {
  const minBodyLengthPx = MIN_LARGE_BODY_FRACTION * Math.max(widthPx, heightPx);
  return (
    detections.length > 0 && detections.every(({ keypoints }) => getBodyLength(keypoints) >= minBodyLengthPx)
  );
}
