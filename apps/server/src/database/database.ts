import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 30_000;
/** Releases the row locks of a process that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
export type Executor = Database | Transaction;

export function getConnectionConfig(settings: Settings): pg.ClientConfig {
  return {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function createDatabase(settings: Settings, logger: Logger): Database {
  const pool = new pg.Pool({ ...getConnectionConfig(settings), max: settings.DATABASE_POOL_SIZE });
  // An `error` event without a listener ends the process. The pool listens only to its idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return drizzle(pool, DRIZZLE_CONFIG);
}

/**
 * Replaces `database.transaction`, which never releases its client if BEGIN fails on a lost connection,
 * and hides the client that pg-boss needs to join the transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = drizzle(client, DRIZZLE_CONFIG);
    return await transaction.transaction(() => callback(transaction));
  } finally {
    client.release();
  }
}
