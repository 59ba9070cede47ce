import { execa } from 'execa';

/** Throws an Error with a one-sentence remedy unless ffmpeg and ffprobe can be run. */
export async function assertFfmpegInstalled(): Promise<void> {
  try {
    await Promise.all([execa('ffmpeg', ['-version']), execa('ffprobe', ['-version'])]);
  } catch (cause) {
    throw new Error('FFmpeg was not found: install FFmpeg 5.1 or later, with ffmpeg and ffprobe on PATH.', {
      cause,
    });
  }
}
