import pMap from 'p-map';
import type { Cluster } from '../cluster/cluster';
import { uploadSet } from '../cluster/upload-set';
import { UserClient } from '../cluster/user-client';
import { waitUntil } from '../cluster/wait-until';
import type { CheckResults } from './invariants';
import type { PhaseOptions } from './phase';

const BACKLOG_SET_COUNT = 50;
/** The single set arrives during this analysis of the backlog, so that the queue is in a steady state. */
const STARTED_SET_COUNT = 2;
const MAX_DELAY_ANALYSIS_COUNT = 2;

/** With one worker, counts the analyses that end between a single set's upload and its own analysis. */
export async function runFairnessPhase(
  { supervisor }: Cluster,
  { videos }: PhaseOptions,
): Promise<CheckResults> {
  await supervisor.startProcesses('api', 1);
  const backlogUser = await UserClient.signUp(supervisor, 'monthly');
  const singleSetUser = await UserClient.signUp(supervisor, 'free');
  const backlog = Array.from({ length: BACKLOG_SET_COUNT + STARTED_SET_COUNT }, () => videos.squat);
  await pMap(backlog, (video) => uploadSet(backlogUser, video), { concurrency: 4 });

  let startedCount = 0;
  const endedSessionIds: string[] = [];
  supervisor.on('analysis-started', () => startedCount++);
  supervisor.on('analysis-ended', (sessionId) => endedSessionIds.push(sessionId));
  await supervisor.startProcesses('worker', 1);
  await waitUntil('the first analyses', () => startedCount >= STARTED_SET_COUNT);

  const sessionId = await uploadSet(singleSetUser, videos.squat);
  const endedCountAtUpload = endedSessionIds.length;
  await singleSetUser.waitUntilDone(sessionId);
  await waitUntil('the worker’s message', () => endedSessionIds.includes(sessionId));
  const delayCount = endedSessionIds.indexOf(sessionId) - endedCountAtUpload;

  const summary = `Analyses before a single set, behind another user’s ${BACKLOG_SET_COUNT}: ${delayCount}`;
  console.log(summary);
  return {
    [`A backlog delays another user by at most ${MAX_DELAY_ANALYSIS_COUNT} analyses`]:
      delayCount > MAX_DELAY_ANALYSIS_COUNT ? [summary] : [],
  };
}
