import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll } from 'vitest';

const directory = mkdtempSync(join(tmpdir(), 'formcoach-media-'));
afterAll(() => rm(directory, { recursive: true }));

/** 4 s at 10 fps. Frame n is uniformly gray with luma 20 + 5n, so a decoded frame reveals its index. */
const FRAME_COUNTER_SOURCE = 'color=size=64x48:rate=10:duration=4,geq=lum=20+5*N:cb=128:cr=128';
export const H264_ARGS = '-c:v libx264 -pix_fmt yuv420p -g 10';

export function createPath(extension = 'mp4') {
  return join(directory, `${randomUUID()}.${extension}`);
}

export async function createFile(content: string) {
  const path = createPath();
  await writeFile(path, content);
  return path;
}

/** Encodes the lavfi `source`. `args` holds further FFmpeg arguments, separated by spaces. */
export async function createVideo({
  source = FRAME_COUNTER_SOURCE,
  args = H264_ARGS,
  extension = 'mp4',
} = {}) {
  const path = createPath(extension);
  await execa`ffmpeg -nostdin -f lavfi -i ${source} ${args.split(' ')} ${path}`;
  return path;
}

export async function filterVideo(sourcePath: string, filters: string) {
  const path = createPath();
  await execa`ffmpeg -nostdin -i ${sourcePath} -vf ${filters} -preset ultrafast -pix_fmt yuv420p ${path}`;
  return path;
}

export async function addRotationTag(sourcePath: string, degrees: number) {
  const path = createPath();
  // FFmpeg 6 replaced the rotate tag with -display_rotation.
  await execa`ffmpeg -nostdin -display_rotation ${degrees} -i ${sourcePath} -c copy ${path}`.catch(
    () => execa`ffmpeg -nostdin -i ${sourcePath} -c copy -metadata:s:v rotate=${degrees} ${path}`,
  );
  return path;
}

export async function truncateFile(path: string, keptFraction: number) {
  await truncate(path, Math.round((await stat(path)).size * keptFraction));
  return path;
}

/** Returns the pixels of all frames after `filters`, as stored: a rotation tag is ignored. */
export async function readPixels(path: string, filters: string) {
  const { stdout } = await execa({
    encoding: 'buffer',
    stripFinalNewline: false,
  })`ffmpeg -nostdin -noautorotate -i ${path} -vf ${filters} -fps_mode passthrough -f rawvideo pipe:1`;
  return [...stdout];
}

/** Returns the FRAME_COUNTER_SOURCE index of each frame. */
export async function readFrameIndexes(path: string) {
  const lumas = await readPixels(path, 'scale=1:1:out_range=limited,format=yuv444p,extractplanes=y');
  return lumas.map((luma) => Math.abs(Math.round((luma - 20) / 5)));
}

export async function readMetadata(path: string) {
  const { stdout } = await execa`ffprobe -show_format -show_streams -show_packets -of json ${path}`;
  return JSON.parse(stdout);
}
