import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getAthleteVideo, getScriptTruth } from '@formcoach/athlete';
import { loadImage } from '@napi-rs/canvas';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { PICTURE_WIDTH_PX } from './drawing/style';
import { createLabel, createLabelledRep } from './test/builders';
import { createTemporaryDirectory } from './test/temporary-directory';

const script = { exercise: 'air-squat', reps: ['valid'], frameRate: 10 };

async function createClipDirectory() {
  const directory = await createTemporaryDirectory();
  const reps = getScriptTruth(script).reps.map(({ turnMs }) => createLabelledRep(turnMs / 1000));
  await writeFile(path.join(directory, 'drawn.json'), JSON.stringify(createLabel({ reps })));
  await copyFile(await getAthleteVideo(script), path.join(directory, 'drawn.mp4'));
  return directory;
}

function runEval(...args) {
  return execa('npm', ['run', '--silent', 'eval', '--', ...args]);
}

describe('npm run eval', () => {
  it('scores a clip through the real pipeline', async () => {
    const { stdout } = await runEval(await createClipDirectory(), '--json');
    expect(JSON.parse(stdout).groups[0]).toMatchObject({ group: 'all', repF1: 1, verdictsRight: 1 });
  });

  it('writes a PNG for each clip with --draw', async () => {
    const directory = await createClipDirectory();
    const outputDirectory = path.join(directory, 'output');
    await runEval(directory, '--draw', outputDirectory);
    expect((await loadImage(path.join(outputDirectory, 'drawn.png'))).width).toBe(PICTURE_WIDTH_PX);
  });
});
