import { isDeepStrictEqual } from 'node:util';
import { ANALYZER_VERSION } from '@formcoach/coach';
import {
  decodePoseTrack,
  type EncodedPoseTrack,
  encodePoseTrack,
  type Exercise,
  type TimedPoint,
} from '@formcoach/contract';
import { type PoseEstimator, type TimeInterval, trackPlate } from '@formcoach/vision';

export const STORED_TRACKS_FORMAT_VERSION = 1;

/** Everything that an analysis read from the video, and the inputs that it depended on. Plain JSON. */
export interface StoredTracks {
  formatVersion: typeof STORED_TRACKS_FORMAT_VERSION;
  trackerVersion: number;
  analyzerVersion: number;
  exerciseId: string;
  athletePoint: TimedPoint | null;
  /** The sparse track of each person in the video. */
  people: EncodedPoseTrack[];
  /** Index in `people` of the person whom `poseTrack` follows. */
  athleteIndex: number;
  poseTrack: EncodedPoseTrack;
  /** The intervals in which the plate was searched for. */
  plateIntervals: TimeInterval[];
  plateTrack: TimedPoint[];
}

/** Whether the coach would request the same person and times as it did for `tracks`. */
export function areTracksCurrent(
  tracks: StoredTracks,
  exercise: Exercise,
  athletePoint?: TimedPoint,
): boolean {
  return (
    tracks.analyzerVersion === ANALYZER_VERSION &&
    tracks.exerciseId === exercise.id &&
    isDeepStrictEqual(tracks.athletePoint, athletePoint ?? null)
  );
}

/** Returns an estimator that answers from `tracks`, and runs `estimator` only for poses that they lack. */
export function reuseStoredPoses(estimator: PoseEstimator, tracks: StoredTracks): PoseEstimator {
  const people = tracks.people.map(decodePoseTrack);
  const storedFrames = new Map(
    decodePoseTrack(tracks.poseTrack).frames.map((frame) => [frame.timeMs, frame]),
  );
  return {
    ...estimator,
    findPeople: async () => people,
    async estimatePoses(video, person, timesMs, options) {
      if (person !== people[tracks.athleteIndex])
        return estimator.estimatePoses(video, person, timesMs, options);
      const missingTimesMs = timesMs.filter((timeMs) => !storedFrames.has(timeMs));
      const newFrames = await estimator.estimatePoses(video, person, missingTimesMs, options);
      const reusedFrames = timesMs.flatMap((timeMs) => storedFrames.get(timeMs) ?? []);
      return [...reusedFrames, ...newFrames].sort((a, b) => a.timeMs - b.timeMs);
    },
  };
}

/** Returns a plate tracker that answers from `tracks` if the poses and intervals are the stored ones. */
export function reuseStoredPlateTrack(tracks: StoredTracks): typeof trackPlate {
  return async (video, poseTrack, intervals, options) => {
    const hasSameInputs =
      isDeepStrictEqual(intervals, tracks.plateIntervals) &&
      isDeepStrictEqual(encodePoseTrack(poseTrack), tracks.poseTrack);
    return hasSameInputs ? tracks.plateTrack : trackPlate(video, poseTrack, intervals, options);
  };
}
