import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Cluster } from '../cluster/cluster';
import { ResponseError } from '../cluster/http';
import type { RunningApi } from '../cluster/supervisor';
import { uploadSet } from '../cluster/upload-set';
import type { UserClient } from '../cluster/user-client';
import { FAULTS } from './faults';
import type { Videos } from './videos';
import type { PlannedSet } from './workload';

/** An upload pauses this long before and after its fault starts, so that the API is writing at the time. */
const UPLOAD_PAUSE_MS = 250;

/** What the user saw in the end. `refused` means that the quota was exhausted. */
export type SetOutcome = 'done' | 'failed' | 'refused' | 'deleted';

const OUTCOME_BY_HTTP_STATUS: Record<number, SetOutcome> = {
  401: 'deleted',
  402: 'refused',
  404: 'deleted',
  410: 'deleted',
};

export interface SentSet extends PlannedSet {
  sessionId: string;
  outcome: SetOutcome;
  /** Time from the fault's injection to the outcome; null if no fault was injected. */
  recoveryMs: number | null;
}

/** Sends one set, injects its fault at the planned stage, and waits for its outcome. */
export async function sendSet(
  cluster: Cluster,
  user: UserClient,
  set: PlannedSet,
  videos: Videos,
): Promise<SentSet> {
  const sessionId = randomUUID();
  const fault = set.fault && FAULTS[set.fault];
  let injection: { startMs: number; completion: Promise<PromiseSettledResult<unknown>[]> } | undefined;

  function injectFaultOnce(serverProcess: ChildProcess): void {
    injection ??= {
      startMs: performance.now(),
      completion: Promise.allSettled([fault?.inject({ cluster, user, sessionId, serverProcess })]),
    };
  }

  async function onHalfSent(api: RunningApi): Promise<void> {
    if (fault?.during !== 'upload' || injection) return;
    await setTimeout(UPLOAD_PAUSE_MS);
    injectFaultOnce(api.child);
    await setTimeout(UPLOAD_PAUSE_MS);
  }

  function onAnalysisStarted(startedSessionId: string, worker: ChildProcess): void {
    if (fault?.during === 'analysis' && startedSessionId === sessionId) injectFaultOnce(worker);
  }

  async function uploadAndWait(): Promise<SetOutcome> {
    try {
      await uploadSet(user, videos[set.video], { sessionId, onHalfSent });
      const { status } = await user.waitForOutcome(sessionId);
      return status === 'done' || status === 'failed' ? status : 'refused';
    } catch (error) {
      const outcome = error instanceof ResponseError && OUTCOME_BY_HTTP_STATUS[error.status];
      if (!outcome) throw error;
      return outcome;
    }
  }

  cluster.supervisor.on('analysis-started', onAnalysisStarted);
  const outcome = await uploadAndWait();
  cluster.supervisor.off('analysis-started', onAnalysisStarted);

  const recoveryMs = injection ? performance.now() - injection.startMs : null;
  const [injectionResult] = (await injection?.completion) ?? [];
  if (injectionResult?.status === 'rejected') throw injectionResult.reason;
  return { ...set, sessionId, outcome, recoveryMs };
}
