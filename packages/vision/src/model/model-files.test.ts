import { appendFile, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPoseEstimator } from '../pose-estimator';
import { getBundledModelDirectory, readTfjsModel } from './model-files';

const FILE_NAMES = ['movenet-multipose.json', 'movenet-multipose.bin'];

async function copyModel() {
  const modelDirectory = await mkdtemp(path.join(tmpdir(), 'formcoach-model-'));
  onTestFinished(() => rm(modelDirectory, { recursive: true }));
  for (const fileName of FILE_NAMES) {
    await copyFile(path.join(getBundledModelDirectory(), fileName), path.join(modelDirectory, fileName));
  }
  return modelDirectory;
}

describe('modelDirectory', () => {
  it('may name a copy of the bundled model', async () => {
    const model = await readTfjsModel('movenet-multipose', await copyModel());
    expect(model.weightData.length).toBe(9_448_838);
  });

  it.each(FILE_NAMES)('is refused if %s has another hash', async (fileName) => {
    const modelDirectory = await copyModel();
    await appendFile(path.join(modelDirectory, fileName), ' ');
    await expect(createPoseEstimator({ modelDirectory })).rejects.toThrow(`${fileName} has SHA-256`);
  });
});
