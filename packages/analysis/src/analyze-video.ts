import { analyzeTrack } from '@formcoach/coach';
import { type Analysis, decodePoseTrack } from '@formcoach/contract';
import {
  getStepOptions,
  type PoseEstimator,
  probeVideo,
  runWithVideoProxy,
  TRACKER_VERSION,
  type VideoInfo,
} from '@formcoach/vision';
import { extractTracks, type TrackRequest } from './extract-tracks';
import { areTracksCurrent, reuseStoredPoses, type StoredTracks } from './stored-tracks';

/** Overall progress once the video is decoded. */
const PROXY_PROGRESS = 0.25;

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
  if (storedTracks?.trackerVersion === TRACKER_VERSION) {
    return areTracksCurrent(storedTracks, exercise, athletePoint)
      ? storedTracks
      : extractTracks({ ...request, video }, reuseStoredPoses(estimator, storedTracks));
  }
  return runWithVideoProxy(video, getStepOptions(request, 0, PROXY_PROGRESS), (proxiedVideo) =>
    extractTracks(
      { ...request, ...getStepOptions(request, PROXY_PROGRESS, 1), video: proxiedVideo },
      estimator,
    ),
  );
}
