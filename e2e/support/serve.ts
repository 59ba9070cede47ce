import { buildApi } from '@formcoach/server';
import { writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, startDevServer } from '../../dev/server';
import { createCleanupStack } from '../../dev/server/cleanup-stack';
import { waitForStopSignal } from '../../tools/support/stop-signal';
import { exportWebApp } from '../../tools/support/web-export';
import type { ServerInfo } from './server-info';

// Sequential, because the second export reuses the first one's Metro cache.
const productionAppDirectory = await exportWebApp('apps/mobile');
const devAppDirectory = await exportWebApp('dev/app');

const stopSignal = waitForStopSignal();
const cleanup = createCleanupStack();
try {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'formcoach-e2e-'));
  cleanup.defer(() => rm(temporaryDirectory, { recursive: true }));
  const database = await createTemporaryDatabase('formcoach_e2e');
  cleanup.defer(() => database.drop());

  const devServer = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory: path.join(temporaryDirectory, 'media'),
    webAppDirectory: devAppDirectory,
    environment: { RATE_LIMIT_WRITES_PER_MINUTE: '100000', RATE_LIMIT_SIGN_INS_PER_HOUR: '100000' },
    onSignInCode: (email, code) => writeFileSync(path.join(temporaryDirectory, email), code),
  });
  cleanup.defer(() => devServer.stop());

  const { services } = devServer;
  const productionSettings = { ...services.settings, WEB_APP_DIRECTORY: productionAppDirectory };
  const productionApi = await buildApi({ ...services, settings: productionSettings });
  cleanup.defer(() => productionApi.close());

  const serverInfo: ServerInfo = {
    appUrl: devServer.url,
    apiUrl: devServer.url,
    databaseUrl: database.url,
    productionUrl: await productionApi.listen({ host: '127.0.0.1', port: 0 }),
    mailDirectory: temporaryDirectory,
  };
  console.log(`Ready: ${JSON.stringify(serverInfo)}`);
  await stopSignal;
} finally {
  await cleanup.dispose();
}
