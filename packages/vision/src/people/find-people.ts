import type { PoseFrame, PoseTrack } from '@formcoach/contract';
import { getSampleTimes } from '../frames/frame-times';
import { mapFrames } from '../frames/map-frames';
import type { PassOptions } from '../frames/pass-options';
import { getProxySize } from '../frames/video-proxy';
import { convertToNormalized, getMedianBodyLength } from '../keypoints';
import type { FrameSize, VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { roundPoseTrack } from '../round-pose-track';
import { createAdaptiveDetector } from './adaptive-detector';
import { detectPeople } from './detect-people';
import { identifyPeople } from './identify-people';
import { markOcclusions } from './mark-occlusions';
import { DETECTION_RATE_HZ } from './tracklet';

const FINE_INPUT_PIXEL_COUNT = 512 * 320;
/** Body length as a fraction of the frame's long side, below which the coarse input is unreliable. */
const MIN_COARSE_BODY_FRACTION = 0.15;
const MAX_PERSON_COUNT = 12;

/** Implements `PoseEstimator.findPeople`. */
export async function findPeople(
  pool: InferencePool,
  video: VideoInfo,
  { signal, onProgress }: PassOptions,
): Promise<PoseTrack[]> {
  const frameSize = getProxySize(video);
  const pass = {
    video,
    frameSize,
    timesMs: getSampleTimes(video, DETECTION_RATE_HZ),
    concurrency: pool.concurrency,
    signal,
  };
  const minBodyLengthPx = MIN_COARSE_BODY_FRACTION * Math.max(frameSize.widthPx, frameSize.heightPx);

  const detectCoarsely = createAdaptiveDetector((frame, pixelCount) => detectPeople(pool, frame, pixelCount));
  let people = identifyPeople(await mapFrames({ ...pass, onProgress }, detectCoarsely));
  if (people.every((person) => getMedianBodyLength(person) < minBodyLengthPx)) {
    people = identifyPeople(
      await mapFrames(pass, (frame) => detectPeople(pool, frame, FINE_INPUT_PIXEL_COUNT)),
    );
  }
  return people
    .slice(0, MAX_PERSON_COUNT)
    .map((person) => createPoseTrack(markOcclusions(person, people), video, frameSize));
}

function createPoseTrack(pixelFrames: PoseFrame[], video: VideoInfo, frameSize: FrameSize): PoseTrack {
  return roundPoseTrack({
    aspectRatio: video.widthPx / video.heightPx,
    durationMs: video.durationMs,
    frames: pixelFrames.map(({ timeMs, keypoints }) => ({
      timeMs,
      keypoints: convertToNormalized(keypoints, frameSize),
    })),
  });
}
