import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getAthleteVideo } from '@formcoach/athlete';
import { ANALYSIS_ERROR_MESSAGES, analysisSchema } from '@formcoach/contract';
import { execa } from 'execa';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { runAnalyzeCommand } from './command';

const VIDEO_NAME = '-sentadilla é (1).mp4';

let directory;
let videoPath;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'formcoach-analyze-'));
  videoPath = path.join(directory, VIDEO_NAME);
  await copyFile(
    await getAthleteVideo({ exercise: 'air-squat', reps: ['no_rep'], frameRate: 10 }),
    videoPath,
  );
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => rm(directory, { recursive: true }));

async function runCommand(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
  const exitCode = await runAnalyzeCommand(args);
  return { exitCode, stdout: log.mock.calls.join('\n'), stderr: logError.mock.calls.join('\n') };
}

async function getJsonError(...args) {
  const { exitCode, stdout } = await runCommand(...args, '--json');
  expect(exitCode).toBe(1);
  return JSON.parse(stdout).error;
}

describe('npm run analyze', () => {
  it('prints one JSON report for a relative file name that starts with a hyphen', async () => {
    const npmArgs = ['--prefix', process.cwd(), 'run', '--silent', 'analyze', '--'];
    const { stdout } = await execa('npm', [...npmArgs, VIDEO_NAME, '--exercise', 'AIR_SQUAT', '--json'], {
      cwd: directory,
    });
    expect(analysisSchema.parse(JSON.parse(stdout))).toMatchObject({
      exerciseId: 'air-squat',
      noRepCount: 1,
    });
  });

  it('prints a readable report without --json', async () => {
    const { stdout } = await runCommand(videoPath, '--exercise', 'air squat');
    expect(stdout).toMatch(
      /^air squat, side view\n.*no-rep: 1.*\n1 .* No-rep .*Depth: missed.*To improve\n1\. .*Cue: /is,
    );
  });

  it('prints the cause of a refused video', async () => {
    const emptyPath = path.join(directory, 'empty.mp4');
    await writeFile(emptyPath, '');
    expect(await getJsonError(emptyPath, '--exercise', 'air squat')).toEqual({
      code: 'video_empty',
      message: ANALYSIS_ERROR_MESSAGES.video_empty,
    });
  });

  it('suggests exercises for an unknown name', async () => {
    expect(await getJsonError(videoPath, '--exercise', 'deadlfit')).toEqual({
      code: 'unknown_exercise',
      message: expect.stringContaining('Did you mean: Deadlift'),
    });
  });

  it('refuses a missing option', async () => {
    expect(await getJsonError(videoPath)).toEqual({
      code: 'invalid_arguments',
      message: expect.stringContaining('--exercise'),
    });
  });

  it('prints a refusal to standard error without --json', async () => {
    expect(await runCommand('/missing.mp4', '--exercise', 'air squat')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'There is no file at /missing.mp4.',
    });
  });
});
