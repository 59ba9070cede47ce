import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { createServices } from '../services';
import { createDatabase, runTransaction } from './database';

const server = await setUpTestServer();
const { settings, logger } = server.services;

test('processes that start together migrate an empty database once', async () => {
  const expectedMigrations = await server.queryRows('select hash from drizzle.__drizzle_migrations');
  await server.queryRows('drop schema public, drizzle, pgboss cascade; create schema public');

  const processes = await Promise.all([1, 2, 3].map(() => createServices(settings)));
  await Promise.all(processes.map((services) => services.close()));

  expect(await server.queryRows('select hash from drizzle.__drizzle_migrations')).toEqual(expectedMigrations);
});

test('a connection that is lost inside a transaction is replaced', async () => {
  const database = createDatabase({ ...settings, DATABASE_POOL_SIZE: 1 }, logger);
  onTestFinished(() => database.$client.end());

  const terminateConnection = (transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
  await expect(runTransaction(database, terminateConnection)).rejects.toThrow();

  expect((await database.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
});
