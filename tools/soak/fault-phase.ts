import pMap from 'p-map';
import type { Cluster } from '../cluster/cluster';
import { UserClient } from '../cluster/user-client';
import { waitUntil } from '../cluster/wait-until';
import { formatTable } from '../support/format-table';
import { printProgress } from '../support/progress';
import { deleteAccount, FAULTS } from './faults';
import { checkInvariants, listWorkerKillRecoveriesMs, type CheckResults, type SentUser } from './invariants';
import type { PhaseOptions } from './phase';
import { sendSet, type SentSet } from './send-set';
import {
  installDeletionAudit,
  listRunningProcesses,
  listUnfinishedJobs,
  takeSnapshot,
  type Snapshot,
} from './snapshot';
import { planWorkload } from './workload';

const API_COUNT = 2;
const CONCURRENT_USER_COUNT = 6;
const IDLE_WAIT = { timeoutMs: 3 * 60_000, intervalMs: 500 };

/** After a timeout, the snapshot lists the remaining jobs as violations. */
async function takeIdleSnapshot(cluster: Cluster): Promise<Snapshot> {
  const isQueueEmpty = async (): Promise<boolean> => (await listUnfinishedJobs(cluster)).length === 0;
  await waitUntil('an empty job queue', isQueueEmpty, IDLE_WAIT).catch((error) =>
    console.error(error.message),
  );
  return takeSnapshot(cluster);
}

function printSummary({ supervisor }: Cluster, users: SentUser[], { videos }: PhaseOptions): void {
  const sets = users.flatMap((user) => user.sets);
  const countSets = (isMatch: (set: SentSet) => boolean): number => sets.filter(isMatch).length;
  const rows = [
    ['Users', users.length],
    ...Object.keys(videos).map((kind) => [`Videos sent: ${kind}`, countSets((set) => set.video === kind)]),
    ...Object.keys(FAULTS).map((name) => [
      name,
      countSets((set) => set.fault === name && set.recoveryMs !== null),
    ]),
    ['API restarts', supervisor.restartCounts.api],
    ['Worker restarts', supervisor.restartCounts.worker],
    ...['done', 'failed', 'refused', 'deleted'].map((outcome) => [
      `Sets ${outcome}`,
      countSets((set) => set.outcome === outcome),
    ]),
    [
      'Longest recovery from a worker kill (s)',
      Math.round(Math.max(0, ...listWorkerKillRecoveriesMs(users)) / 1000),
    ],
  ];
  console.log(formatTable(rows.map((row) => row.map(String))));
}

async function deleteAllAccounts(cluster: Cluster, clients: UserClient[]): Promise<string[]> {
  for (const user of clients) await deleteAccount({ user });
  const { users, sessions, mediaKeys, jobDescriptions } = await takeIdleSnapshot(cluster);
  return [...[...users, ...sessions].map(({ id }) => `row ${id}`), ...mediaKeys, ...jobDescriptions];
}

/** Sends the workload while injecting its faults, then audits the cluster and stops it. */
export async function runFaultPhase(cluster: Cluster, options: PhaseOptions): Promise<CheckResults> {
  const { supervisor } = cluster;
  await Promise.all([
    supervisor.startProcesses('api', API_COUNT),
    supervisor.startProcesses('worker', options.workerCount),
  ]);
  await installDeletionAudit(cluster);

  let finishedCount = 0;
  const users = await pMap(
    planWorkload(options.setCount),
    async ({ plan, sets }) => {
      const client = await UserClient.signUp(supervisor, plan);
      const sentSets = await Promise.all(sets.map((set) => sendSet(cluster, client, set, options.videos)));
      finishedCount += sets.length;
      printProgress(`${finishedCount} of ${options.setCount} sets finished`);
      return { client, userId: client.userId, plan, sets: sentSets };
    },
    { concurrency: CONCURRENT_USER_COUNT },
  );
  printProgress('');
  printSummary(cluster, users, options);

  const results = checkInvariants(users, await takeIdleSnapshot(cluster));
  const remainingData = await deleteAllAccounts(
    cluster,
    users.map((user) => user.client),
  );
  await supervisor.stop();
  return {
    ...results,
    'Deleting every account leaves no row, file or job': remainingData,
    'No process crashed by itself': supervisor.unexpectedExits,
    'No process is left over': await listRunningProcesses(cluster),
  };
}
