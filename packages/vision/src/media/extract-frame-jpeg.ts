import { AnalysisError } from '@formcoach/contract';
import { runFfmpeg } from './ffmpeg';
import { buildPictureFilters, fitFrameSize } from './filters';
import { probeVideo } from './probe-video';
import { buildSeekArgs, findFrameIndex } from './seek';

/** Returns the frame nearest to `timeMs` as an upright JPEG. `path` is an upload or its playback copy. */
export async function extractFrameJpeg(
  path: string,
  timeMs: number,
  { maxSidePx, signal }: { maxSidePx: number; signal?: AbortSignal },
): Promise<Buffer> {
  const video = await probeVideo(path, { signal });
  const filters = buildPictureFilters(video, fitFrameSize(video, { maxLongSidePx: maxSidePx }), 'yuvj420p');
  const jpeg = await runFfmpeg({
    inputPath: path,
    inputArgs: ['-threads', '1', ...buildSeekArgs(video, findFrameIndex(video, timeMs))],
    outputArgs: ['-vf', filters.join(','), '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg', 'pipe:1'],
    signal,
  });
  if (jpeg.length === 0) throw new AnalysisError('video_damaged');
  return jpeg;
}
