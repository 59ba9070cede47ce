import {
  getAthleteLabelKey,
  type progressQuerySchema,
  type ProgressSeries,
  type sessionListQuerySchema,
  type sessionPageSchema,
} from '@formcoach/contract';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { sessions, type SessionRow } from './schema';
import { serializeSession } from './serialize-session';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

interface SessionFilters {
  exerciseId?: string;
  athleteLabel?: string;
}

function buildFilterCondition(userId: string, { exerciseId, athleteLabel }: SessionFilters): SQL | undefined {
  return and(
    eq(sessions.userId, userId),
    exerciseId ? eq(sessions.exerciseId, exerciseId) : undefined,
    athleteLabel ? eq(sessions.athleteLabelKey, getAthleteLabelKey(athleteLabel)) : undefined,
  );
}

function encodeCursor({ recordedAt, id }: SessionRow): string {
  return [recordedAt.getTime(), id].join(CURSOR_SEPARATOR);
}

function buildCursorCondition(cursor: string): SQL {
  const result = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) throw new ApiError(400, 'invalid_request', 'cursor: Expected a page’s nextCursor');

  const [recordedAtMs, id] = result.data;
  const recordedAt = new Date(Number(recordedAtMs)).toISOString();
  return sql`(${sessions.recordedAt}, ${sessions.id}) < (${recordedAt}, ${id})`;
}

/** Newest first. The cursor is a sort key, so pages stay consistent while sessions are added or deleted. */
export async function listSessions(
  database: Database,
  userId: string,
  { cursor, limit, ...filters }: z.infer<typeof sessionListQuerySchema>,
): Promise<z.infer<typeof sessionPageSchema>> {
  const rows = await database
    .select()
    .from(sessions)
    .where(and(buildFilterCondition(userId, filters), cursor ? buildCursorCondition(cursor) : undefined))
    .orderBy(desc(sessions.recordedAt), desc(sessions.id))
    .limit(limit + 1);

  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    sessions: rows.slice(0, limit).map(serializeSession),
    nextCursor: cursorRow ? encodeCursor(cursorRow) : null,
  };
}

/** One point per session that has a report, oldest first. */
export async function getProgressSeries(
  database: Database,
  userId: string,
  filters: z.infer<typeof progressQuerySchema>,
): Promise<ProgressSeries> {
  const rows = await database
    .select({
      sessionId: sessions.id,
      recordedAt: sessions.recordedAt,
      avgScore: sql<number>`${sessions.summary} -> 'avgScore'`,
      loadKg: sessions.loadKg,
    })
    .from(sessions)
    .where(and(buildFilterCondition(userId, filters), isNotNull(sessions.summary)))
    .orderBy(sessions.recordedAt, sessions.id);
  return { points: rows.map((row) => ({ ...row, recordedAt: row.recordedAt.toISOString() })) };
}
