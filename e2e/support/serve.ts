import { buildApi } from '@formcoach/server';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { runWithCleanup } from '../../tools/support/run-with-cleanup';
import { waitForStopSignal } from '../../tools/support/stop-signal';
import { createTemporaryDirectory, startTemporaryServer } from '../../tools/support/temporary-server';
import { exportWebApp } from '../../tools/support/web-export';
import type { ServerInfo } from './server-info';

// Sequential, because the second export reuses the first one's Metro cache.
const productionAppDirectory = await exportWebApp('apps/mobile');
const devAppDirectory = await exportWebApp('dev/app');

await runWithCleanup(async (cleanup) => {
  const mailDirectory = await createTemporaryDirectory(cleanup);
  const devServer = await startTemporaryServer(cleanup, {
    webAppDirectory: devAppDirectory,
    environment: { RATE_LIMIT_WRITES_PER_MINUTE: '100000', RATE_LIMIT_SIGN_INS_PER_HOUR: '100000' },
    onSignInCode: (email, code) => writeFileSync(path.join(mailDirectory, email), code),
  });

  const { services } = devServer;
  const productionSettings = { ...services.settings, WEB_APP_DIRECTORY: productionAppDirectory };
  const productionApi = await buildApi({ ...services, settings: productionSettings });
  cleanup.defer(() => productionApi.close());

  const serverInfo: ServerInfo = {
    appUrl: devServer.url,
    apiUrl: devServer.url,
    databaseUrl: services.settings.DATABASE_URL,
    productionUrl: await productionApi.listen({ host: '127.0.0.1', port: 0 }),
    mailDirectory,
  };
  console.log(`Ready: ${JSON.stringify(serverInfo)}`);
  await waitForStopSignal();
  return 0;
});
