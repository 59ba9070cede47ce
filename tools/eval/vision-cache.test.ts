import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from './test/temporary-directory';
import { openVisionCache } from './vision-cache';

const video = { durationMs: 400, frameTimesMs: [0, 100, 200, 300] };
const [person, otherPerson] = [0, 100].map((timeMs) => ({ frames: [{ timeMs, keypoints: [] }] }));

async function createFixture() {
  const cacheDirectory = await createTemporaryDirectory();
  const model = {
    findPeople: vi.fn(async () => [person]),
    estimatePoses: vi.fn(async (_video, _person, timesMs) =>
      timesMs.map((timeMs) => ({ timeMs, keypoints: [] })),
    ),
  };
  const getEstimator = vi.fn(async () => model);

  async function openEstimator({ fileName = 'clip.mp4', content = 'video bytes' } = {}) {
    const videoPath = path.join(cacheDirectory, fileName);
    await writeFile(videoPath, content);
    return (await openVisionCache(videoPath, { cacheDirectory, getEstimator })).estimator;
  }
  return { model, getEstimator, openEstimator };
}

describe('openVisionCache', () => {
  it('does not load the model for cached content under another file name', async () => {
    const { getEstimator, openEstimator } = await createFixture();
    await (await openEstimator()).findPeople(video);
    await (await openEstimator({ fileName: 'renamed.mp4' })).findPeople(video);
    expect(getEstimator).toHaveBeenCalledTimes(1);
  });

  it('runs the model again if the content changes', async () => {
    const { model, openEstimator } = await createFixture();
    await (await openEstimator()).findPeople(video);
    await (await openEstimator({ content: 'other bytes' })).findPeople(video);
    expect(model.findPeople).toHaveBeenCalledTimes(2);
  });

  it('estimates only the frames that are not cached', async () => {
    const { model, openEstimator } = await createFixture();
    await (await openEstimator()).estimatePoses(video, person, [100]);
    await (await openEstimator()).estimatePoses(video, person, [110, 290]);
    expect(model.estimatePoses).toHaveBeenLastCalledWith(video, person, [300]);
  });

  it('returns only the requested frames, in time order', async () => {
    const { openEstimator } = await createFixture();
    await (await openEstimator()).estimatePoses(video, person, [200, 300]);
    const poses = await (await openEstimator()).estimatePoses(video, person, [0, 200]);
    expect(poses.map(({ timeMs }) => timeMs)).toEqual([0, 200]);
  });

  it('does not reuse the poses of another person', async () => {
    const { model, openEstimator } = await createFixture();
    await (await openEstimator()).estimatePoses(video, person, [100]);
    await (await openEstimator()).estimatePoses(video, otherPerson, [100]);
    expect(model.estimatePoses).toHaveBeenLastCalledWith(video, otherPerson, [100]);
  });
});
