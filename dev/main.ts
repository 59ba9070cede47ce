import { assertFfmpegInstalled } from '@formcoach/vision/media';
import { runWithCleanup } from '../tools/support/run-with-cleanup';
import type { CleanupStack } from './server/cleanup-stack';
import { startDevServer } from './server/dev-server';
import { parseDevSettings } from './server/dev-settings';
import { getAppOrigins, startExpoServer } from './server/expo-server';
import { assertPortAvailable } from './server/ports';
import { SetupError } from './server/setup-error';

async function runUntilStopped(cleanup: CleanupStack): Promise<never> {
  const { DATABASE_URL, MEDIA_DIRECTORY, HOST, PORT, APP_PORT } = parseDevSettings(process.env);
  await assertFfmpegInstalled().catch((error: Error) => {
    throw new SetupError(error.message);
  });
  await assertPortAvailable(HOST, PORT, 'PORT');
  await assertPortAvailable(HOST, APP_PORT, 'APP_PORT');

  const devServer = await startDevServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    host: HOST,
    port: PORT,
    environment: { ...process.env, CORS_ORIGINS: getAppOrigins(HOST, APP_PORT).join(',') },
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  cleanup.defer(() => devServer.stop());

  const expoServer = startExpoServer({ host: HOST, port: APP_PORT, apiUrl: devServer.url });
  cleanup.defer(() => expoServer.stop());
  await expoServer.waitUntilReady();

  // Expo prints `localhost`, and a browser keeps separate storage for each host name.
  const appHost = HOST === '127.0.0.1' ? 'localhost' : HOST;
  console.log(`
Form Coach is running. Open http://${appHost}:${APP_PORT}

  The first page load bundles the app, which can take a minute.
  The API is at ${devServer.url}. Sign-in codes are printed here.
  Press Ctrl-C to stop.
`);
  return expoServer.failure;
}

await runWithCleanup(runUntilStopped, { interruptExitCode: 0 });
