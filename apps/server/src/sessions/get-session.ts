import { eq, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/schema';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { NotFoundError } from '../http/api-error';
import { deletedSessions, sessions, type SessionKey, type SessionRow } from './schema';

const getSessionQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('find_session'),
);

export class SessionNotFoundError extends NotFoundError {
  constructor() {
    super('This set was not found. It may have been deleted.');
  }
}

/** Does not check the owner: the caller must have verified a signature for `id`. */
export async function getSessionById(executor: Executor, id: string): Promise<SessionRow> {
  const [session] = await getSessionQuery(executor).execute({ id });
  if (!session) throw new SessionNotFoundError();
  return session;
}

export async function getOwnedSession(executor: Executor, { id, userId }: SessionKey): Promise<SessionRow> {
  const session = await getSessionById(executor, id);
  if (session.userId !== userId) throw new SessionNotFoundError();
  return session;
}

export async function findTombstone(executor: Executor, id: string): Promise<SessionKey | undefined> {
  const [tombstone] = await executor.select().from(deletedSessions).where(eq(deletedSessions.id, id));
  return tombstone;
}

export function getSessionKey(request: { params: { id: string }; user: UserRow }): SessionKey {
  return { id: request.params.id, userId: request.user.id };
}
