import { runProcess } from '@formcoach/server';
import { buildDevApi } from '../../dev/server/dev-api';
import { injectDiskFullErrors } from './fault-injection';
import { reportReady } from './messages';

await runProcess(async (services) => {
  const api = await buildDevApi({ ...services, mediaStore: injectDiskFullErrors(services.mediaStore) });
  reportReady(await api.listen({ host: '127.0.0.1', port: 0 }));
  return { stop: () => api.close() };
});
