import { analyzeVideo, type AnalysisRequest, type AnalysisResult } from '@formcoach/analysis';
import { createPoseEstimator } from '@formcoach/vision';
import { availableParallelism } from 'node:os';
import type { Settings } from '../settings';
import { rethrowAsStartupError } from '../startup-error';

/** Decoding and inference keep this many cores busy. */
const ANALYSIS_CORE_COUNT = 2;

export interface Analyzer {
  /** Whether a transcode can run during an analysis without delaying its report. */
  hasSpareCores: boolean;
  analyzeVideo(request: AnalysisRequest): Promise<AnalysisResult>;
  close(): Promise<void>;
}

/** Loads the pose model once, for all analyses of the process. */
export async function createAnalyzer(settings: Settings): Promise<Analyzer> {
  const estimator = await createPoseEstimator({
    threadCount: settings.ANALYSIS_THREAD_COUNT,
    modelDirectory: settings.MODEL_DIRECTORY,
  }).catch(rethrowAsStartupError('load the pose model', 'MODEL_DIRECTORY'));
  return {
    hasSpareCores: availableParallelism() > ANALYSIS_CORE_COUNT,
    analyzeVideo: (request) => analyzeVideo(request, estimator),
    close: () => estimator.close(),
  };
}
