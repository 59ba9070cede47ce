import { buildApi } from './api';
import { runProcess } from './run-process';
import { rethrowAsStartupError } from './startup-error';

await runProcess(async (services) => {
  const api = await buildApi(services);
  await api
    .listen({ host: services.settings.HOST, port: services.settings.PORT })
    .catch(rethrowAsStartupError('listen', 'HOST and PORT'));
  return { stop: () => api.close() };
});
