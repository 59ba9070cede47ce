import { availableParallelism } from 'node:os';
import type { Cluster } from '../cluster/cluster';
import { uploadSet } from '../cluster/upload-set';
import { UserClient } from '../cluster/user-client';
import { formatTable } from '../support/format-table';
import type { CheckResults } from './invariants';
import type { PhaseOptions } from './phase';

const SET_COUNT_PER_WORKER = 10;

/** Sends `setCount` sets at once. The time runs from the first request until the last set is done. */
async function measureSetsPerMinute(user: UserClient, video: Buffer, setCount: number): Promise<number> {
  const startMs = performance.now();
  await Promise.all(
    Array.from({ length: setCount }, async () => user.waitUntilDone(await uploadSet(user, video))),
  );
  return (setCount * 60_000) / (performance.now() - startMs);
}

/** Prints the throughput of one worker, two workers, and so on up to one per core. It checks no limit. */
export async function runThroughputPhase(
  { supervisor }: Cluster,
  { videos }: PhaseOptions,
): Promise<CheckResults> {
  await supervisor.startProcesses('api', 1);
  const user = await UserClient.signUp(supervisor, 'monthly');

  const rows = [['Workers', 'Sets per minute', 'Speed-up']];
  let singleWorkerRate: number | undefined;
  for (let workerCount = 1; workerCount <= availableParallelism(); workerCount++) {
    await supervisor.startProcesses('worker', 1);
    // The first batch warms up the new worker.
    await measureSetsPerMinute(user, videos.squat, workerCount);
    const rate = await measureSetsPerMinute(user, videos.squat, workerCount * SET_COUNT_PER_WORKER);
    singleWorkerRate ??= rate;
    rows.push([String(workerCount), rate.toFixed(1), (rate / singleWorkerRate).toFixed(2)]);
  }
  console.log(formatTable(rows));
  return {};
}
