import { expect, test } from 'vitest';
import { checkInvariants } from './invariants';

function createCorrectRun() {
  const set = {
    sessionId: 's',
    video: 'squat',
    fault: 'Worker killed mid-analysis',
    outcome: 'done',
    recoveryMs: 35_000,
  };
  const session = {
    id: 's',
    userId: 'u',
    status: 'done',
    errorCode: null,
    hasPlaybackCopy: true,
    reportHashes: ['a'],
  };
  const snapshot = {
    users: [{ id: 'u', chargedCount: 1 }],
    sessions: [session],
    deletions: [],
    mediaKeys: ['users/u/sessions/s.mp4'],
    jobDescriptions: [],
  };
  return { set, session, snapshot };
}

function listViolations({ set, snapshot }) {
  return Object.values(checkInvariants([{ userId: 'u', plan: 'free', sets: [set] }], snapshot)).flat();
}

test('a correct run has no violation', () => {
  expect(listViolations(createCorrectRun())).toEqual([]);
});

test.each([
  ['"status":"analyzing"', ({ session }) => (session.status = 'analyzing')],
  ['stored undefined', ({ snapshot }) => snapshot.sessions.pop()],
  ['has 2 reports', ({ session }) => session.reportHashes.push('a')],
  ['2 different reports', ({ session }) => session.reportHashes.push('b')],
  ['was charged 2 for 1', ({ snapshot }) => (snapshot.users[0].chargedCount = 2)],
  ['was refused after 1', ({ set }) => (set.outcome = 'refused')],
  ['missing users/u/sessions/s.mp4', ({ snapshot }) => snapshot.mediaKeys.pop()],
  ['unreferenced other.tmp', ({ snapshot }) => snapshot.mediaKeys.push('other.tmp')],
  ['analysis job 1', ({ snapshot }) => snapshot.jobDescriptions.push('analysis job 1')],
  ['recovery took 181 s', ({ set }) => (set.recoveryMs = 181_000)],
])('detects the violation: %s', (expectedText, corruptRun) => {
  const run = createCorrectRun();
  corruptRun(run);
  expect(listViolations(run)).toContainEqual(expect.stringContaining(expectedText));
});
