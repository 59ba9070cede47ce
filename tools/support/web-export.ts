import { execa } from 'execa';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EXPO_OFFLINE_ENVIRONMENT } from './expo';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

type AppWorkspace = 'apps/mobile' | 'dev/app';

/** Runs `expo export` into the workspace's `.cache/OUTPUT_NAME`, and returns that directory. */
export async function exportApp(
  workspace: AppWorkspace,
  outputName: string,
  exportArgs: string[],
): Promise<string> {
  const projectDirectory = path.join(REPOSITORY_DIRECTORY, workspace);
  const outputDirectory = path.join(projectDirectory, '.cache', outputName);
  await execa('expo', ['export', ...exportArgs, '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...EXPO_OFFLINE_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
  });
  return outputDirectory;
}

/** Exports a web build that calls the API at its own origin, and returns the output directory. */
export function exportWebApp(workspace: AppWorkspace): Promise<string> {
  return exportApp(workspace, 'web', ['--platform', 'web']);
}
