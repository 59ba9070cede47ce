import { runProcess } from '@formcoach/server';
import { createAnalyzer, startWorker, type Analyzer } from '@formcoach/server/worker';
import assert from 'node:assert';
import { crashIfMarked, injectDiskFullErrors } from './fault-injection';
import { reportReady, sendToParent } from './messages';

const SESSION_ID_IN_PATH_PATTERN = /\/(?:uploads|sessions)\/([0-9a-f-]{36})/;

/** Wraps `analyzer` so that it reports each analysis to the parent and crashes on a marked video. */
function instrumentAnalyzer(analyzer: Analyzer): Analyzer {
  return {
    ...analyzer,
    async analyzeVideo(request) {
      const [, sessionId] = SESSION_ID_IN_PATH_PATTERN.exec(request.videoPath) ?? [];
      assert(sessionId, `No session id in videoPath ${request.videoPath}`);
      await crashIfMarked(request.videoPath);

      sendToParent({ type: 'analysis-started', sessionId });
      const startMs = performance.now();
      try {
        return await analyzer.analyzeVideo(request);
      } finally {
        sendToParent({ type: 'analysis-ended', sessionId, durationMs: performance.now() - startMs });
      }
    },
  };
}

await runProcess(async (services) => {
  const analyzer = instrumentAnalyzer(await createAnalyzer(services.settings));
  const worker = await startWorker({
    ...services,
    analyzer,
    mediaStore: injectDiskFullErrors(services.mediaStore),
  });
  reportReady(null);
  return {
    async stop() {
      await worker.stop();
      await analyzer.close();
    },
  };
});
