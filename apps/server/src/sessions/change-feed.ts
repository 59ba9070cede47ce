import type { SessionChanges } from '@formcoach/contract';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { UserRow } from '../accounts/schema';
import type { Database } from '../database/database';
import { deletedSessions, sessions } from './schema';
import { publicSessionColumns, serializeSession } from './serialize-session';

export const CHANGE_PAGE_SIZE = 500;

/**
 * Lists the changes in (`sinceRevision`, `user.sessionRevision`]. Revisions commit in order under the
 * user's lock, so none in that range can still appear. A row that changes during this call gets a revision
 * above the range, where the next call finds it.
 */
export async function listSessionChanges(
  database: Database,
  user: UserRow,
  sinceRevision: number,
): Promise<SessionChanges> {
  if (sinceRevision >= user.sessionRevision) {
    return { sessions: [], deletedSessionIds: [], revision: user.sessionRevision, hasMore: false };
  }

  function buildRangeCondition(
    table: typeof sessions | typeof deletedSessions,
    lastRevision: number,
  ): SQL | undefined {
    return and(
      eq(table.userId, user.id),
      gt(table.revision, sinceRevision),
      lte(table.revision, lastRevision),
    );
  }

  const rows = await database
    .select(publicSessionColumns)
    .from(sessions)
    .where(buildRangeCondition(sessions, user.sessionRevision))
    .orderBy(sessions.revision)
    .limit(CHANGE_PAGE_SIZE);
  const revision = rows[CHANGE_PAGE_SIZE - 1]?.revision ?? user.sessionRevision;
  const tombstones = await database
    .select({ id: deletedSessions.id })
    .from(deletedSessions)
    .where(buildRangeCondition(deletedSessions, revision));

  return {
    sessions: rows.map(serializeSession),
    deletedSessionIds: tombstones.map(({ id }) => id),
    revision,
    hasMore: revision < user.sessionRevision,
  };
}
