import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import { getOriginalKey, getVideoKey } from '@formcoach/server';
import type { SentSet } from './send-set';
import type { Snapshot, StoredSession } from './snapshot';
import { EXPECTED_ERROR_CODES } from './videos';
import type { PlannedUser } from './workload';

const MAX_RECOVERY_MS = 3 * 60_000;

export interface SentUser extends PlannedUser {
  userId: string;
  sets: SentSet[];
}

/** Maps each invariant's statement to its violations. */
export type CheckResults = Record<string, string[]>;

function isAccountDeleted(user: SentUser): boolean {
  return user.sets.some((set) => set.fault === 'Account deleted mid-analysis');
}

function hasExpectedEnd(user: SentUser, set: SentSet, session: StoredSession | undefined): boolean {
  const isSetDeleted = set.fault === 'Set deleted mid-upload' || set.fault === 'Set deleted mid-analysis';
  if (isSetDeleted || isAccountDeleted(user)) return session === undefined;
  if (!session) return false;
  if (set.outcome === 'refused') return ['pending_upload', 'uploading'].includes(session.status);

  const expectedErrorCode = EXPECTED_ERROR_CODES[set.video];
  const expectedStatus = expectedErrorCode === null ? 'done' : 'failed';
  return (
    set.outcome === expectedStatus &&
    session.status === expectedStatus &&
    session.errorCode === expectedErrorCode &&
    (expectedErrorCode === null || Boolean(session.errorMessage))
  );
}

function findWrongEnds(user: SentUser, { sessions }: Snapshot): string[] {
  return user.sets.flatMap((set) => {
    const session = sessions.find(({ id }) => id === set.sessionId);
    return hasExpectedEnd(user, set, session)
      ? []
      : [`sent ${JSON.stringify(set)}, stored ${JSON.stringify(session)}`];
  });
}

function findWrongReportCounts({ sessions }: Snapshot): string[] {
  return sessions
    .filter(({ status, reportHashes }) => reportHashes.length !== (status === 'done' ? 1 : 0))
    .map(({ id, status, reportHashes }) => `${status} session ${id} has ${reportHashes.length} reports`);
}

/** Every report comes from the same video, so a difference reveals a corrupted upload or analysis. */
function findDifferingReports({ sessions }: Snapshot): string[] {
  const variantCount = new Set(sessions.flatMap((session) => session.reportHashes)).size;
  return variantCount > 1 ? [`${variantCount} different reports of one video`] : [];
}

function findQuotaErrors(user: SentUser, { users, sessions, deletions }: Snapshot): string[] {
  if (isAccountDeleted(user)) return [];

  const sessionIds = user.sets.map((set) => set.sessionId);
  const expectedCount = [...sessions, ...deletions].filter(
    ({ id, status }) => sessionIds.includes(id) && ['analyzing', 'done'].includes(status),
  ).length;
  const chargedCount = users.find(({ id }) => id === user.userId)?.chargedCount;
  const limit = user.plan === 'free' ? FREE_ANALYSES_PER_MONTH : Infinity;
  const wasRefused = user.sets.some((set) => set.outcome === 'refused');

  const errors = [];
  if (chargedCount !== expectedCount)
    errors.push(`was charged ${chargedCount} for ${expectedCount} analyses`);
  if (expectedCount > limit) errors.push(`got ${expectedCount} free analyses`);
  if (wasRefused && expectedCount < limit) errors.push(`was refused after ${expectedCount} analyses`);
  return errors.map((error) => `user ${user.userId} ${error}`);
}

function findFileErrors({ sessions, mediaKeys }: Snapshot): string[] {
  const expectedKeys = [
    ...sessions.filter((session) => session.status === 'done' || session.hasPlaybackCopy).map(getVideoKey),
    ...sessions.filter((session) => session.hasExpiringOriginal).map(getOriginalKey),
  ];
  return [
    ...expectedKeys.filter((key) => !mediaKeys.includes(key)).map((key) => `missing ${key}`),
    ...mediaKeys.filter((key) => !expectedKeys.includes(key)).map((key) => `unreferenced ${key}`),
  ];
}

export function listWorkerKillRecoveriesMs(users: SentUser[]): number[] {
  return users
    .flatMap((user) => user.sets)
    .filter((set) => set.fault === 'Worker killed mid-analysis')
    .flatMap((set) => set.recoveryMs ?? []);
}

/** Compares what the users sent and saw with the state that the idle cluster has stored. */
export function checkInvariants(users: SentUser[], snapshot: Snapshot): CheckResults {
  return {
    'Every set ended as its video and fault require': users.flatMap((user) => findWrongEnds(user, snapshot)),
    'No report is doubled or missing': findWrongReportCounts(snapshot),
    'Equal videos have equal reports': findDifferingReports(snapshot),
    'Every quota is exact': users.flatMap((user) => findQuotaErrors(user, snapshot)),
    'No file is missing or left over': findFileErrors(snapshot),
    'No job is left over': snapshot.jobDescriptions,
    'A killed worker’s set finished within 3 minutes': listWorkerKillRecoveriesMs(users)
      .filter((recoveryMs) => recoveryMs > MAX_RECOVERY_MS)
      .map((recoveryMs) => `recovery took ${Math.round(recoveryMs / 1000)} s`),
  };
}
