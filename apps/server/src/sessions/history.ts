import { getAthleteLabelKey, type sessionListQuerySchema, type sessionPageSchema } from '@formcoach/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { ApiError } from '../http/api-error';
import { sessions } from './schema';
import { publicSessionColumns, serializeSession, type PublicSessionRow } from './serialize-session';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

const getPageQuery = definePreparedQuery(
  (executor, hasExercise: boolean, hasAthlete: boolean, hasCursor: boolean) => {
    const cursor = sql`(${sql.placeholder('recordedAt')}, ${sql.placeholder('id')})`;
    return executor
      .select(publicSessionColumns)
      .from(sessions)
      .where(
        and(
          eq(sessions.userId, sql.placeholder('userId')),
          eq(sessions.exerciseId, sql.placeholder('exerciseId')).if(hasExercise),
          eq(sessions.athleteLabelKey, sql.placeholder('athleteLabelKey')).if(hasAthlete),
          sql`(${sessions.recordedAt}, ${sessions.id}) < ${cursor}`.if(hasCursor),
        ),
      )
      .orderBy(desc(sessions.recordedAt), desc(sessions.id))
      .limit(sql.placeholder('limit'))
      .prepare(`list_sessions_${hasExercise}_${hasAthlete}_${hasCursor}`);
  },
);

function encodeCursor({ recordedAt, id }: PublicSessionRow): string {
  return [recordedAt.getTime(), id].join(CURSOR_SEPARATOR);
}

function decodeCursor(cursor: string): { recordedAt: string; id: string } {
  const result = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success)
    throw new ApiError(400, 'invalid_request', 'cursor: Expected the nextCursor of a page');

  const [recordedAtMs, id] = result.data;
  return { recordedAt: new Date(Number(recordedAtMs)).toISOString(), id };
}

/** Newest first. The cursor is a sort key, so pages stay consistent while sessions are added or deleted. */
export async function listSessions(
  database: Database,
  userId: string,
  { exerciseId, athleteLabel = '', cursor, limit }: z.infer<typeof sessionListQuerySchema>,
): Promise<z.infer<typeof sessionPageSchema>> {
  const query = getPageQuery(database, Boolean(exerciseId), Boolean(athleteLabel), Boolean(cursor));
  const rows = await query.execute({
    userId,
    exerciseId,
    athleteLabelKey: getAthleteLabelKey(athleteLabel),
    ...(cursor && decodeCursor(cursor)),
    // The extra row shows whether there is a next page.
    limit: limit + 1,
  });

  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    sessions: rows.slice(0, limit).map(serializeSession),
    nextCursor: cursorRow ? encodeCursor(cursorRow) : null,
  };
}
