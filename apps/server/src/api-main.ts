import { buildApi } from './api';
import { runProcess } from './run-process';

await runProcess(async (services) => {
  const api = await buildApi(services);
  await api.listen({ host: services.settings.HOST, port: services.settings.PORT });
  return { stop: () => api.close() };
});
