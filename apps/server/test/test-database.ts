import pg from 'pg';
import { getLocalDatabaseUrl } from './local-database';

/** Runs `statement` on the server's maintenance database. */
export async function runAdminStatement(statement: string, values: unknown[] = []) {
  const client = new pg.Client(getLocalDatabaseUrl('postgres'));
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

export async function dropDatabase(databaseName: string) {
  await runAdminStatement(`drop database if exists ${databaseName} with (force)`);
}
