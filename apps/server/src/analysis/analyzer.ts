import { analyzeVideo, type AnalysisRequest, type AnalysisResult } from '@formcoach/analysis';
import { createPoseEstimator } from '@formcoach/vision';
import type { Settings } from '../settings';
import { rethrowAsStartupError } from '../startup-error';

export interface Analyzer {
  analyzeVideo(request: AnalysisRequest): Promise<AnalysisResult>;
  close(): Promise<void>;
}

/** Loads the pose model once, for all analyses of the process. */
export async function createAnalyzer(settings: Settings): Promise<Analyzer> {
  const estimator = await createPoseEstimator({
    threadCount: settings.ANALYSIS_THREAD_COUNT,
    modelDirectory: settings.MODEL_DIRECTORY,
  }).catch(rethrowAsStartupError('load the pose model', 'MODEL_DIRECTORY'));
  return { analyzeVideo: (request) => analyzeVideo(request, estimator), close: () => estimator.close() };
}
