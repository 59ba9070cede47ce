import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { getPart, readClips } from './labels';
import { createLabel, createLabelledRep } from './test/builders';
import { createTemporaryDirectory } from './test/temporary-directory';

async function writeLabels(textByName) {
  const directory = await createTemporaryDirectory();
  for (const [name, text] of Object.entries(textByName))
    await writeFile(path.join(directory, `${name}.json`), text);
  return directory;
}

describe('getPart', () => {
  it('holds out about a third of the repositories', () => {
    const parts = Array.from({ length: 3000 }, (_, index) => getPart(`example/repository-${index}`));
    expect(parts.filter((part) => part === 'held-out').length / parts.length).toBeCloseTo(1 / 3, 1);
  });
});

describe('readClips', () => {
  const labelText = JSON.stringify(createLabel());

  it('keeps the names that contain any filter', async () => {
    const directory = await writeLabels({ 'air-squat': labelText, deadlift: labelText, plank: labelText });
    const clips = await readClips(directory, ['squat', 'plank']);
    expect(clips.map(({ name }) => name)).toEqual(['air-squat', 'plank']);
  });

  it('sorts the reps by time', async () => {
    const label = { ...createLabel(), reps: [createLabelledRep(3), createLabelledRep(1)] };
    const [clip] = await readClips(await writeLabels({ clip: JSON.stringify(label) }), []);
    expect(clip.label.reps.map(({ turnSec }) => turnSec)).toEqual([1, 3]);
  });

  it('accepts a byte order mark', async () => {
    const [clip] = await readClips(await writeLabels({ clip: `\ufeff${labelText}` }), []);
    expect(clip.label).toEqual(createLabel());
  });

  it('names the file and field of an invalid label', async () => {
    const directory = await writeLabels({ clip: JSON.stringify({ ...createLabel(), guided: 'yes' }) });
    await expect(readClips(directory, [])).rejects.toThrow(/clip\.json.*guided/s);
  });
});
