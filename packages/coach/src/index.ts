export { ANALYZER_VERSION, analyzeTrack, getRepSignal, type AnalyzeTrackOptions } from './analyze-track';
export { applyRepEdits } from './apply-rep-edits';
export { compareWithPreviousSet } from './compare-sets';
export type { CueInput, CueWriter } from './feedback/cue-writer';
export { MOVEMENTS, type MovementId } from './movements';
export { getSampleRateHz, planPlateIntervals, planRefinementTimes, type TimeInterval } from './plan-sampling';
export { resolveMovement } from './resolve-movement';
export { selectAthlete } from './select-athlete';
