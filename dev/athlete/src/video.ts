import { Readable } from 'node:stream';
import { execa } from 'execa';
import { getCachedFile } from './cache';
import { renderFrames } from './drawing/frames';
import { resolveScript, type AthleteScript, type ResolvedScript } from './script';

/** Chromium plays an MJPEG capture file at this rate, since the format stores none. */
const CAMERA_FRAME_RATE = 30;

function getEncodedFile(
  script: ResolvedScript,
  extension: string,
  outputArguments: string[],
): Promise<string> {
  const inputArguments = [
    ['-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba'],
    ['-video_size', `${script.widthPx}x${script.heightPx}`, '-framerate', String(script.frameRate)],
    ['-i', 'pipe:0'],
  ].flat();
  return getCachedFile(script, extension, (targetPath) =>
    execa('ffmpeg', [...inputArguments, ...outputArguments, targetPath], {
      input: Readable.from(renderFrames(script), { objectMode: false }),
    }),
  );
}

/** Returns the path of an H.264 MP4 of `script`. The file is shared: copy it before moving or changing it. */
export function getAthleteVideo(script: AthleteScript): Promise<string> {
  const resolved = resolveScript(script);
  const outputArguments = [
    ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '20', '-pix_fmt', 'yuv420p'],
    // x264's output depends on its thread count, which by default depends on the machine.
    ['-threads', '1'],
    ['-colorspace', 'smpte170m'],
    ['-g', String(Math.round(resolved.frameRate)), '-movflags', '+faststart'],
  ].flat();
  return getEncodedFile(resolved, 'mp4', outputArguments);
}

/** Returns the path of an MJPEG file of `script`, for Chromium's `--use-file-for-fake-video-capture`. */
export function getAthleteCameraFeed(script: AthleteScript): Promise<string> {
  const resolved = resolveScript({ ...script, frameRate: CAMERA_FRAME_RATE });
  // Chromium reads camera frames as limited range, which is unofficial in JPEG.
  return getEncodedFile(resolved, 'mjpeg', ['-q:v', '3', '-pix_fmt', 'yuv420p', '-strict', 'unofficial']);
}
