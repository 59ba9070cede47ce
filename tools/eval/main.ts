import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createPoseEstimator, type PoseEstimator } from '@formcoach/vision';
import { analyzeClip } from './analyze-clip';
import { createEvalCommand } from './command';
import { evaluateClips } from './evaluate-clips';
import type { VisionCacheOptions } from './vision-cache';

// The model loads on the first cache miss, so a fully cached run never loads it.
let estimatorPromise: Promise<PoseEstimator> | undefined;
const cacheOptions: VisionCacheOptions = {
  cacheDirectory: fileURLToPath(new URL('../../.cache/eval', import.meta.url)),
  getEstimator: () => (estimatorPromise ??= createPoseEstimator({ threadCount: availableParallelism() })),
};

const command = createEvalCommand((clips, outputDirectory) =>
  evaluateClips(
    clips,
    (clip, exercise) => analyzeClip(clip.videoPath, exercise, cacheOptions),
    outputDirectory,
  ),
);
await command.parseAsync();

const estimator = await estimatorPromise;
await estimator?.close();
