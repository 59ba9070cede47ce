import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PoseFrame, PoseTrack } from '@formcoach/contract';
import {
  probeVideo,
  snapToFrameTimes,
  TRACKER_VERSION,
  type PoseEstimator,
  type VideoInfo,
} from '@formcoach/vision';

/** The results of vision for one video, read from disk where present and computed otherwise. */
export interface VisionCache {
  probeVideo(): Promise<VideoInfo>;
  estimator: PoseEstimator;
}

export interface VisionCacheOptions {
  cacheDirectory: string;
  /** Called only on a cache miss. The caller closes the estimator. */
  getEstimator(): Promise<PoseEstimator>;
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

async function readEntry<Value>(filePath: string): Promise<Value | undefined> {
  return existsSync(filePath) ? JSON.parse(await readFile(filePath, 'utf8')) : undefined;
}

/** The rename is atomic, so an interrupted or concurrent run leaves no partial entry. */
async function writeEntry(filePath: string, value: unknown): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, JSON.stringify(value));
  await rename(temporaryPath, filePath);
}

async function getOrComputeEntry<Value>(filePath: string, compute: () => Promise<Value>): Promise<Value> {
  const cachedValue = await readEntry<Value>(filePath);
  if (cachedValue !== undefined) return cachedValue;
  const value = await compute();
  await writeEntry(filePath, value);
  return value;
}

/** Entries are keyed by the video's content and `TRACKER_VERSION`; poses also by person and frame time. */
export async function openVisionCache(
  videoPath: string,
  { cacheDirectory, getEstimator }: VisionCacheOptions,
): Promise<VisionCache> {
  const directory = path.join(cacheDirectory, `tracker-${TRACKER_VERSION}`, await hashFile(videoPath));
  await mkdir(directory, { recursive: true });

  async function probeCachedVideo(): Promise<VideoInfo> {
    const video = await getOrComputeEntry(path.join(directory, 'video.json'), () => probeVideo(videoPath));
    return { ...video, path: videoPath };
  }

  function findPeople(video: VideoInfo): Promise<PoseTrack[]> {
    return getOrComputeEntry(path.join(directory, 'people.json'), async () =>
      (await getEstimator()).findPeople(video),
    );
  }

  async function estimatePoses(video: VideoInfo, person: PoseTrack, timesMs: number[]): Promise<PoseFrame[]> {
    const personHash = createHash('sha256').update(JSON.stringify(person)).digest('hex');
    const filePath = path.join(directory, `poses-${personHash}.json`);
    const poses = (await readEntry<PoseFrame[]>(filePath)) ?? [];
    const cachedTimesMs = new Set(poses.map(({ timeMs }) => timeMs));
    const requestedTimesMs = new Set(snapToFrameTimes(video, timesMs));
    const missingTimesMs = [...requestedTimesMs].filter((timeMs) => !cachedTimesMs.has(timeMs));
    if (missingTimesMs.length > 0) {
      const estimator = await getEstimator();
      poses.push(...(await estimator.estimatePoses(video, person, missingTimesMs)));
      await writeEntry(filePath, poses);
    }
    return poses.filter(({ timeMs }) => requestedTimesMs.has(timeMs)).sort((a, b) => a.timeMs - b.timeMs);
  }

  return { probeVideo: probeCachedVideo, estimator: { findPeople, estimatePoses, close: async () => {} } };
}
