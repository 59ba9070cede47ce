import { EXERCISES } from '@formcoach/catalog';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';

async function runExercises(...args) {
  const { stdout } = await execa('npm', ['run', '--silent', 'exercises', '--', ...args]);
  return stdout;
}

describe.concurrent('npm run exercises', () => {
  it('prints the whole catalog as JSON without a query', async () => {
    expect(JSON.parse(await runExercises('--json'))).toEqual(EXERCISES);
  });

  it('prints the best match in the first row', async () => {
    const [, firstRow] = (await runExercises('dead', 'lifts')).split('\n');
    expect(firstRow).toMatch(/^deadlift /);
  });
});
