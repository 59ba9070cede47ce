import { analyzeTrack } from '@formcoach/coach';
import { type Analysis, decodePoseTrack } from '@formcoach/contract';
import { type PoseEstimator, probeVideo, type VideoInfo } from '@formcoach/vision';
import { extractTracks, type TrackRequest } from './extract-tracks';
import { areTracksCurrent, reuseStoredPoses, type StoredTracks } from './stored-tracks';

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
  const { videoPath, exercise, athletePoint, storedTracks, signal } = request;
  const video = await probeVideo(videoPath, { signal });
  const tracks =
    storedTracks && areTracksCurrent(storedTracks, exercise, athletePoint)
      ? storedTracks
      : await extractTracks({ ...request, video }, reuseStoredPoses(estimator, storedTracks));
  const analysis = analyzeTrack(decodePoseTrack(tracks.poseTrack), exercise, {
    plateTrack: tracks.plateTrack,
  });
  return { analysis, tracks, video };
}
