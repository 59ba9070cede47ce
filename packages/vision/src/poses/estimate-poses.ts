import { KEYPOINT_NAMES, type PoseFrame, type PoseTrack } from '@formcoach/contract';
import { median } from 'simple-statistics';
import { mapFrames, type PassOptions } from '../frames/map-frames';
import { convertToNormalized, convertToPixels, getBodyLength } from '../keypoints';
import { fitFrameSize, type FrameSize, type VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { estimatePose } from './estimate-pose';
import { locatePerson } from './locate-person';

export async function estimatePoses(
  pool: InferencePool,
  video: VideoInfo,
  person: PoseTrack,
  timesMs: number[],
  options: PassOptions,
): Promise<PoseFrame[]> {
  const frameSize = chooseFrameSize(video, person);
  const detections = person.frames.map(({ timeMs, keypoints }) => ({
    timeMs,
    keypoints: convertToPixels(keypoints, frameSize),
  }));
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

export function chooseFrameSize(video: VideoInfo, person: PoseTrack): FrameSize {
  const size = fitFrameSize(video, { maxLongSidePx: 640 });
  const bodyLengthPx = median(
    person.frames.map(({ keypoints }) => getBodyLength(convertToPixels(keypoints, size))),
  );
  return bodyLengthPx >= 140 ? size : fitFrameSize(video, { maxLongSidePx: 1280 });
}
