import type { PoseTrack } from '@formcoach/contract';
import { getSampleTimes } from '../frames/frame-times';
import { mapFrames, type PassOptions } from '../frames/map-frames';
import { convertToNormalized } from '../keypoints';
import { fitFrameSize, type VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { roundPoseTrack } from '../round-pose-track';
import { detectPeople } from './detect-people';
import { linkDetections } from './link-detections';

const DETECTION_RATE_HZ = 2;
const FRAME_LONG_SIDE_PX = 640;
const INPUT_PIXEL_COUNT = 256 * 160;
const MIN_DETECTION_COUNT = 3;
const MAX_PERSON_COUNT = 8;

export async function findPeople(
  pool: InferencePool,
  video: VideoInfo,
  options: PassOptions,
): Promise<PoseTrack[]> {
  const frameSize = fitFrameSize(video, { maxLongSidePx: FRAME_LONG_SIDE_PX });
  const timesMs = getSampleTimes(video, DETECTION_RATE_HZ);
  const detectionsByFrame = await mapFrames(
    { ...options, video, timesMs, frameSize, concurrency: pool.concurrency },
    (frame) => detectPeople(pool, frame, INPUT_PIXEL_COUNT),
  );
  return linkDetections(detectionsByFrame)
    .filter((tracklet) => tracklet.length >= MIN_DETECTION_COUNT)
    .slice(0, MAX_PERSON_COUNT)
    .map((tracklet) =>
      roundPoseTrack({
        aspectRatio: video.widthPx / video.heightPx,
        durationMs: video.durationMs,
        frames: tracklet.map(({ timeMs, keypoints }) => ({
          timeMs,
          keypoints: convertToNormalized(keypoints, frameSize),
        })),
      }),
    );
}
