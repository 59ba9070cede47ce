export { assertFfmpegInstalled } from './assert-ffmpeg-installed';
export { extractFrameJpeg } from './extract-frame-jpeg';
export { type FfmpegJob, runFfmpeg, streamFfmpeg, streamRawFrames } from './ffmpeg';
export { FfmpegError } from './ffmpeg-error';
export { buildPictureFilters, fitFrameSize } from './filters';
export { writePlaybackCopy } from './playback-copy';
export { probeVideo } from './probe-video';
export { findFrameIndex } from './find-frame-index';
export type { FrameSize, VideoInfo } from './video-info';
