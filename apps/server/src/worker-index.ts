// Separate from index.ts, so that an API process never loads the pose model's runtime.
export { createAnalyzer, type Analyzer } from './analysis/analyzer';
export { startWorker, type WorkerServices } from './worker';
