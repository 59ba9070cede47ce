import { KEYPOINT_NAMES, type PoseFrame, type PoseTrack } from '@formcoach/contract';
import { mapFrames, type PassOptions } from '../frames/map-frames';
import { convertToNormalized, convertToPixels, getMedianBodyLength } from '../keypoints';
import { clamp } from '../math';
import { fitFrameSize, type FrameSize, type VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { estimatePose } from './estimate-pose';
import { locatePerson } from './locate-person';

/** Frames are decoded at the size that gives the body about as many pixels as Thunder's input has for it. */
const TARGET_BODY_LENGTH_PX = 240;
const MIN_FRAME_LONG_SIDE_PX = 512;
const MAX_FRAME_LONG_SIDE_PX = 1280;

/** Implements `PoseEstimator.estimatePoses`. */
export async function estimatePoses(
  pool: InferencePool,
  video: VideoInfo,
  person: PoseTrack,
  timesMs: number[],
  options: PassOptions,
): Promise<PoseFrame[]> {
  const frameSize = chooseFrameSize(video, person);
  const detections = getPixelFrames(person, frameSize);
  return mapFrames(
    { ...options, video, timesMs, frameSize, concurrency: pool.concurrency },
    async (frame) => {
      const location = locatePerson(detections, frame.timeMs);
      const keypoints = location
        ? convertToNormalized(await estimatePose(pool, frame, location), frameSize)
        : KEYPOINT_NAMES.map(() => ({ x: 0, y: 0, confidence: 0 }));
      return { timeMs: frame.timeMs, keypoints };
    },
  );
}

function chooseFrameSize(video: VideoInfo, person: PoseTrack): FrameSize {
  const bodyFraction =
    getMedianBodyLength(getPixelFrames(person, video)) / Math.max(video.widthPx, video.heightPx);
  const maxLongSidePx = clamp(
    TARGET_BODY_LENGTH_PX / bodyFraction,
    MIN_FRAME_LONG_SIDE_PX,
    MAX_FRAME_LONG_SIDE_PX,
  );
  return fitFrameSize(video, { maxLongSidePx });
}

function getPixelFrames({ frames }: PoseTrack, frameSize: FrameSize): PoseFrame[] {
  return frames.map(({ timeMs, keypoints }) => ({
    timeMs,
    keypoints: convertToPixels(keypoints, frameSize),
  }));
}
