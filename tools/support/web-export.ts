import { execa } from 'execa';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EXPO_OFFLINE_ENVIRONMENT } from './expo';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Exports a web build that calls the API at its own origin, and returns the output directory. */
export async function exportWebApp(workspace: 'apps/mobile' | 'dev/app'): Promise<string> {
  const projectDirectory = path.join(REPOSITORY_DIRECTORY, workspace);
  const outputDirectory = path.join(projectDirectory, '.cache/web');
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...EXPO_OFFLINE_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
  });
  return outputDirectory;
}
