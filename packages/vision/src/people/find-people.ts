import type { PoseFrame, PoseTrack } from '@formcoach/contract';
import { getSampleTimes } from '../frames/frame-times';
import { mapFrames } from '../frames/map-frames';
import type { PassOptions } from '../frames/pass-options';
import { getProxySize } from '../frames/video-proxy';
import { convertToNormalized, getMedianBodyLength } from '../keypoints';
import type { FrameSize, VideoInfo } from '../media';
import type { InferencePool } from '../model/inference-pool';
import { roundPoseTrack } from '../round-pose-track';
import { detectPeople } from './detect-people';
import { identifyPeople } from './identify-people';
import { markOcclusions } from './mark-occlusions';
import { DETECTION_RATE_HZ, type Tracklet } from './tracklet';

const COARSE_INPUT_PIXEL_COUNT = 256 * 160;
const FINE_INPUT_PIXEL_COUNT = 512 * 320;
/** Body length as a fraction of the frame's long side, below which the coarse input is unreliable. */
const MIN_COARSE_BODY_FRACTION = 0.15;
const MAX_PERSON_COUNT = 12;

/** Implements `PoseEstimator.findPeople`. */
export async function findPeople(
  pool: InferencePool,
  video: VideoInfo,
  options: PassOptions,
): Promise<PoseTrack[]> {
  const frameSize = getProxySize(video);
  const pass = {
    video,
    frameSize,
    timesMs: getSampleTimes(video, DETECTION_RATE_HZ),
    concurrency: pool.concurrency,
  };
  const minBodyLengthPx = MIN_COARSE_BODY_FRACTION * Math.max(frameSize.widthPx, frameSize.heightPx);

  async function scanVideo(inputPixelCount: number, passOptions: PassOptions): Promise<Tracklet[]> {
    return identifyPeople(
      await mapFrames({ ...pass, ...passOptions }, (frame) => detectPeople(pool, frame, inputPixelCount)),
    );
  }

  let people = await scanVideo(COARSE_INPUT_PIXEL_COUNT, options);
  if (people.every((person) => getMedianBodyLength(person) < minBodyLengthPx)) {
    people = await scanVideo(FINE_INPUT_PIXEL_COUNT, { signal: options.signal });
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
