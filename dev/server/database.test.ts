import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, ensureDatabaseExists } from './database';

/** Starts a server that answers every connection with PostgreSQL's ErrorResponse for `sqlState`. */
async function startRejectingServer(sqlState) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0Mrejected\0\0`);
  const header = Buffer.from(['E'.charCodeAt(0), 0, 0, 0, fields.length + 4]);
  const server = createServer((socket) =>
    socket.once('data', () => socket.end(Buffer.concat([header, fields]))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `postgresql://ana:secret@127.0.0.1:${server.address().port}/coach`;
}

test('a missing database is created, and an existing one keeps its tables', async () => {
  const database = await createTemporaryDatabase('formcoach_test');
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  await client.query('create table kept as select 1 as value');

  await ensureDatabaseExists(database.url);
  expect((await client.query('select value from kept')).rows).toEqual([{ value: 1 }]);
});

test('a stopped server gets the advice to start it', async () => {
  const socketDirectory = encodeURIComponent(import.meta.dirname);
  await expect(ensureDatabaseExists(`postgresql://ana@${socketDirectory}/coach`)).rejects.toThrow(
    /^PostgreSQL is not available at .*: start it/,
  );
});

test.each([
  ['28P01', 'PostgreSQL refused the login of "ana"'],
  ['28000', 'createuser --createdb ana'],
  ['42501', 'createdb --owner ana coach'],
])('SQLSTATE %s gets the message "%s"', async (sqlState, expectedText) => {
  await expect(ensureDatabaseExists(await startRejectingServer(sqlState))).rejects.toThrow(expectedText);
});

test.each(['localhost/coach', 'postgresql://localhost', 'postgresql://ana:pass#word@localhost/coach'])(
  'the URL %s gets an example of a valid one',
  async (databaseUrl) => {
    await expect(ensureDatabaseExists(databaseUrl)).rejects.toThrow('DATABASE_URL is not valid');
  },
);
