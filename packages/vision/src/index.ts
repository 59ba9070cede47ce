export { decodeFrames, type VideoFrame } from './frames/decode-frames';
export { findFrameIndexes, getSampleTimes, snapToFrameTimes } from './frames/frame-times';
export { getStepOptions, type PassOptions } from './frames/pass-options';
export { runWithVideoProxy } from './frames/video-proxy';
export * from './media';
export { type TimeInterval, trackPlate } from './plate';
export {
  createPoseEstimator,
  type PoseEstimator,
  type PoseEstimatorOptions,
  TRACKER_VERSION,
} from './pose-estimator';
export { roundPoseTrack } from './round-pose-track';
