import { eq, sql } from 'drizzle-orm';
import assert from 'node:assert';
import { users } from '../accounts/schema';
import { runWithUserLock, type LockedUser } from '../accounts/user-lock';
import type { Services } from '../services';
import { getOwnedSession } from './get-session';
import { sessions, type SessionKey, type SessionRow } from './schema';

export interface LockedSession extends LockedUser {
  /** The row as it was when the lock was acquired. */
  session: SessionRow;
}

export function runWithSessionLock<Result>(
  services: Services,
  key: SessionKey,
  callback: (locked: LockedSession) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(services, key.userId, async (locked) =>
    callback({ ...locked, session: await getOwnedSession(locked.transaction, key) }),
  );
}

export async function allocateRevision({ transaction, user }: LockedUser): Promise<number> {
  const [row] = await transaction
    .update(users)
    .set({ sessionRevision: sql`${users.sessionRevision} + 1` })
    .where(eq(users.id, user.id))
    .returning({ revision: users.sessionRevision });
  assert(row);
  return row.revision;
}

/** Applies `changes` under a new revision, which publishes them in the change feed. */
export async function updateSession(
  locked: LockedSession,
  changes: Partial<SessionRow>,
): Promise<SessionRow> {
  const revision = await allocateRevision(locked);
  const [session] = await locked.transaction
    .update(sessions)
    .set({ ...changes, revision })
    .where(eq(sessions.id, locked.session.id))
    .returning();
  assert(session);
  return session;
}
