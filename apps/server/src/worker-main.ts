import { createAnalyzer } from './analysis/analyzer';
import { runProcess } from './run-process';
import { startWorker } from './worker';

await runProcess(async (services) => {
  const analyzer = await createAnalyzer(services.settings);
  const worker = await startWorker({ ...services, analyzer });
  return {
    async stop() {
      await worker.stop();
      await analyzer.close();
    },
  };
});
