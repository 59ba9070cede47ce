import type { SessionRow } from '../sessions/schema';
import type { LockedSession } from '../sessions/session-lock';
import type { JobKind, JobRow } from './schema';

export interface Attempt {
  job: JobRow;
  /** The row as it was when the job was claimed. */
  session: SessionRow;
}

/** The `on…` hooks run inside the transaction that changes the job's state. */
export interface JobHandler {
  kind: JobKind;
  maxFailureCount: number;
  timeoutMs: number;
  /** Must end with `finishAttempt`. A rejection counts as a failure, as does an expired lease. */
  run(attempt: Attempt, signal: AbortSignal): Promise<void>;
  onClaim?(locked: LockedSession): Promise<unknown>;
  onRequeue?(locked: LockedSession): Promise<unknown>;
  onRetriesExhausted?(locked: LockedSession): Promise<unknown>;
}
