import { analyzeTrack } from '@formcoach/coach';
import { type Analysis, decodePoseTrack } from '@formcoach/contract';
import {
  type PoseEstimator,
  probeVideo,
  runWithVideoProxy,
  TRACKER_VERSION,
  trackPlate,
  type VideoInfo,
} from '@formcoach/vision';
import { extractTracks, type TrackRequest } from './extract-tracks';
import {
  areTracksCurrent,
  reuseStoredPlateTrack,
  reuseStoredPoses,
  type StoredTracks,
} from './stored-tracks';

export interface AnalysisRequest extends Omit<TrackRequest, 'video'> {
  videoPath: string;
  /** From an earlier analysis of the same video. They are reused as far as they still apply. */
  storedTracks?: StoredTracks;
}

export interface AnalysisResult {
  analysis: Analysis;
  tracks: StoredTracks;
  video: VideoInfo;
}

/** Turns a video file into a report. Throws AnalysisError if the video yields none. */
export async function analyzeVideo(
  request: AnalysisRequest,
  estimator: PoseEstimator,
): Promise<AnalysisResult> {
  const { videoPath, exercise, signal } = request;
  const video = await probeVideo(videoPath, { signal });
  const tracks = await getTracks(video, request, estimator);
  const analysis = analyzeTrack(decodePoseTrack(tracks.poseTrack), exercise, {
    plateTrack: tracks.plateTrack,
  });
  return { analysis, tracks, video };
}

async function getTracks(
  video: VideoInfo,
  request: AnalysisRequest,
  estimator: PoseEstimator,
): Promise<StoredTracks> {
  const { exercise, athletePoint, storedTracks } = request;
  const isReusable = storedTracks?.trackerVersion === TRACKER_VERSION;
  if (isReusable && areTracksCurrent(storedTracks, exercise, athletePoint)) return storedTracks;

  const poseEstimator = isReusable ? reuseStoredPoses(estimator, storedTracks) : estimator;
  const plateTracker = isReusable ? reuseStoredPlateTrack(storedTracks) : trackPlate;
  return runWithVideoProxy(video, (proxiedVideo) =>
    extractTracks({ ...request, video: proxiedVideo }, poseEstimator, plateTracker),
  );
}
