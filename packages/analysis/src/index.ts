export { type AnalysisRequest, type AnalysisResult, analyzeVideo } from './analyze-video';
export { extractTracks, type TrackRequest } from './extract-tracks';
export type { StoredTracks } from './stored-tracks';
