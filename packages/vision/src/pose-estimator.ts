import { availableParallelism } from 'node:os';
import type { PoseFrame, PoseTrack } from '@formcoach/contract';
import type { PassOptions } from './frames/pass-options';
import type { VideoInfo } from './media';
import { createInferencePool } from './model/inference-pool';
import { getBundledModelDirectory } from './model/model-files';
import { findPeople } from './people/find-people';
import { estimatePoses } from './poses/estimate-poses';

/** Increment with any change that alters poses: it invalidates stored and cached tracks. */
export const TRACKER_VERSION = 5;

/** Each thread takes about 150 MB. Further cores are used by FFmpeg and the main thread. */
const MAX_DEFAULT_THREAD_COUNT = 2;

export interface PoseEstimator {
  /** Returns a sparse, coarse track for each person in the video, the most prominent first. */
  findPeople(video: VideoInfo, options?: PassOptions): Promise<PoseTrack[]>;
  /**
   * Returns the pose of `person`, a track from findPeople, in the frame nearest to each time: sorted by time and
   * without duplicates. A pose does not depend on the other times requested. Where the person is not visible, every
   * confidence is 0.
   */
  estimatePoses(
    video: VideoInfo,
    person: PoseTrack,
    timesMs: number[],
    options?: PassOptions,
  ): Promise<PoseFrame[]>;
  close(): Promise<void>;
}

export interface PoseEstimatorOptions {
  /** Defaults to the core count, up to 2. Poses are identical for any value. */
  threadCount?: number;
  /** Holds `movenet-{thunder,multipose}.{json,bin}`. Defaults to the npm package that ships them. */
  modelDirectory?: string;
}

export async function createPoseEstimator({
  threadCount = Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
  modelDirectory = getBundledModelDirectory(),
}: PoseEstimatorOptions = {}): Promise<PoseEstimator> {
  const pool = await createInferencePool(threadCount, modelDirectory);
  return {
    findPeople: (video, options = {}) => findPeople(pool, video, options),
    estimatePoses: (video, person, timesMs, options = {}) =>
      estimatePoses(pool, video, person, timesMs, options),
    close: () => pool.close(),
  };
}
