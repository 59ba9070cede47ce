import { getAthleteLabelKey, type progressQuerySchema, type ProgressSeries } from '@formcoach/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { sessions } from './schema';

/** PostgreSQL builds the JSON: mapping thousands of rows here would block the event loop. */
const pointsJson = sql<ProgressSeries['points'] | null>`json_agg(
  json_build_object(
    'sessionId', ${sessions.id},
    'recordedAt', to_char(${sessions.recordedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'avgScore', ${sessions.avgScore},
    'loadKg', ${sessions.loadKg}
  )
  order by ${sessions.recordedAt}, ${sessions.id}
)`;

const getSeriesQuery = definePreparedQuery((executor, hasAthlete: boolean) =>
  executor
    .select({ points: pointsJson })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, sql.placeholder('userId')),
        eq(sessions.exerciseId, sql.placeholder('exerciseId')),
        eq(sessions.athleteLabelKey, sql.placeholder('athleteLabelKey')).if(hasAthlete),
        isNotNull(sessions.avgScore),
      ),
    )
    .prepare(`get_progress_series_${hasAthlete}`),
);

/** One point per session that has a report, oldest first. */
export async function getProgressSeries(
  database: Database,
  userId: string,
  { exerciseId, athleteLabel = '' }: z.infer<typeof progressQuerySchema>,
): Promise<ProgressSeries> {
  const query = getSeriesQuery(database, Boolean(athleteLabel));
  const [row] = await query.execute({
    userId,
    exerciseId,
    athleteLabelKey: getAthleteLabelKey(athleteLabel),
  });
  return { points: row?.points ?? [] };
}
