import { FREE_ANALYSES_PER_MONTH } from '@formcoach/contract';
import pg from 'pg';
import { getServerInfo } from './server-info';

export async function queryDatabase(statement: string, values: unknown[] = []) {
  const client = new pg.Client(getServerInfo().databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Changes no revision, so it must run before the app first loads the session. */
export async function backdateReports(sessionId: string, ageDays: number): Promise<void> {
  const createdAt = new Date(Date.now() - ageDays * 24 * 60 * 60 * 1000).toISOString();
  await queryDatabase('update reports set created_at = $2 where session_id = $1', [sessionId, createdAt]);
  await queryDatabase('update sessions set summary = summary::jsonb || $2::jsonb where id = $1', [
    sessionId,
    { createdAt },
  ]);
}

export async function exhaustQuota(userId: string): Promise<void> {
  await queryDatabase(
    `insert into quota_usage (user_id, month, analysis_count)
     values ($1, to_char(now() at time zone 'UTC', 'YYYY-MM'), $2)
     on conflict (user_id, month) do update set analysis_count = $2`,
    [userId, FREE_ANALYSES_PER_MONTH],
  );
}
