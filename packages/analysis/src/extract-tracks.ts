import {
  ANALYZER_VERSION,
  getSampleRateHz,
  planPlateIntervals,
  planRefinementTimes,
  selectAthlete,
} from '@formcoach/coach';
import { encodePoseTrack, type Exercise, type PoseTrack, type TimedPoint } from '@formcoach/contract';
import {
  getSampleTimes,
  getStepOptions,
  type PassOptions,
  type PoseEstimator,
  roundPoseTrack,
  snapToFrameTimes,
  TRACKER_VERSION,
  trackPlate,
  type VideoInfo,
} from '@formcoach/vision';
import { STORED_TRACKS_FORMAT_VERSION, type StoredTracks } from './stored-tracks';

/** Overall progress at the end of each pass, from its typical share of the time. */
const PEOPLE_PROGRESS = 0.4;
const BASE_POSES_PROGRESS = 0.85;
const REFINED_POSES_PROGRESS = 0.95;

export interface TrackRequest extends PassOptions {
  video: VideoInfo;
  exercise: Exercise;
  /** Selects the person at this point instead of the one who does the exercise. */
  athletePoint?: TimedPoint;
}

/** Follows the athlete and the plate at the times that the coach needs. Throws AnalysisError. */
export async function extractTracks(
  request: TrackRequest,
  estimator: PoseEstimator,
  plateTracker: typeof trackPlate = trackPlate,
): Promise<StoredTracks> {
  const { video, exercise, athletePoint, signal, onProgress } = request;
  const people = await estimator.findPeople(video, getStepOptions(request, 0, PEOPLE_PROGRESS));
  const athlete = selectAthlete(people, exercise, athletePoint);

  async function addPoses(track: PoseTrack, timesMs: number[], options: PassOptions): Promise<PoseTrack> {
    const knownTimesMs = new Set(track.frames.map(({ timeMs }) => timeMs));
    const newTimesMs = snapToFrameTimes(video, timesMs).filter((timeMs) => !knownTimesMs.has(timeMs));
    const newFrames = await estimator.estimatePoses(video, athlete, newTimesMs, options);
    const frames = [...track.frames, ...newFrames].sort((a, b) => a.timeMs - b.timeMs);
    return roundPoseTrack({ ...track, frames });
  }

  const baseTrack = await addPoses(
    { ...athlete, frames: [] },
    getSampleTimes(video, getSampleRateHz(exercise)),
    getStepOptions(request, PEOPLE_PROGRESS, BASE_POSES_PROGRESS),
  );
  const poseTrack = await addPoses(
    baseTrack,
    planRefinementTimes(baseTrack, exercise),
    getStepOptions(request, BASE_POSES_PROGRESS, REFINED_POSES_PROGRESS),
  );
  const plateIntervals = planPlateIntervals(poseTrack, exercise);
  const plateTrack = await plateTracker(video, poseTrack, plateIntervals, { signal });
  onProgress?.(1);

  return {
    formatVersion: STORED_TRACKS_FORMAT_VERSION,
    trackerVersion: TRACKER_VERSION,
    analyzerVersion: ANALYZER_VERSION,
    exerciseId: exercise.id,
    athletePoint: athletePoint ?? null,
    people: people.map(encodePoseTrack),
    athleteIndex: people.indexOf(athlete),
    poseTrack: encodePoseTrack(poseTrack),
    plateIntervals,
    plateTrack,
  };
}
