import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

/** Default Unix socket directories of the Linux and macOS packages. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/**
 * Returns the URL of `databaseName` on the server that DATABASE_URL or the PG* variables name. The default
 * is the local socket, where PostgreSQL accepts the operating system's user without a password.
 */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);

  const port = PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(path.join(directory, `.s.PGSQL.${port}`)),
  );
  const host = encodeURIComponent(PGHOST || socketDirectory || 'localhost');
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgresql://${user}@${host}:${port}/${databaseName}`;
}
