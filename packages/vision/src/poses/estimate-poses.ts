import { KEYPOINT_NAMES, type PoseFrame, type PoseTrack } from '@formcoach/contract';
import { mapFrames } from '../frames/map-frames';
import type { PassOptions } from '../frames/pass-options';
import { getProxySize } from '../frames/video-proxy';
import { convertToNormalized, convertToPixels, getMedianBodyLength } from '../keypoints';
import { fitFrameSize, type FrameSize, type VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { estimatePose } from './estimate-pose';
import { locatePerson } from './locate-person';

/** A body that is shorter in the proxy is read from the original, which has more detail. */
const MIN_PROXY_BODY_LENGTH_PX = 150;
const DETAILED_LONG_SIDE_PX = 1280;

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
      const pose = location && (await estimatePose(pool, frame, location));
      const keypoints = pose
        ? convertToNormalized(pose, frameSize)
        : KEYPOINT_NAMES.map(() => ({ x: 0, y: 0, confidence: 0 }));
      return { timeMs: frame.timeMs, keypoints };
    },
  );
}

function chooseFrameSize(video: VideoInfo, person: PoseTrack): FrameSize {
  const proxySize = getProxySize(video);
  const isSmall = getMedianBodyLength(getPixelFrames(person, proxySize)) < MIN_PROXY_BODY_LENGTH_PX;
  return isSmall ? fitFrameSize(video, { maxLongSidePx: DETAILED_LONG_SIDE_PX }) : proxySize;
}

function getPixelFrames({ frames }: PoseTrack, frameSize: FrameSize): PoseFrame[] {
  return frames.map(({ timeMs, keypoints }) => ({
    timeMs,
    keypoints: convertToPixels(keypoints, frameSize),
  }));
}
