import { getLocalDatabaseUrl } from '@formcoach/server/local-database';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { SetupError } from './setup-error';

const CONNECTION_TIMEOUT_MS = 20_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const SQLSTATE = {
  invalidAuthorizationClass: '28',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
};
const URL_EXAMPLE = 'postgresql://USER:PASSWORD@localhost/formcoach_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function parseDatabaseUrl(databaseUrl: string): pg.ClientConfig & { database: string } {
  const config =
    /^postgres(ql)?:/.test(databaseUrl) && URL.canParse(databaseUrl)
      ? parseIntoClientConfig(databaseUrl)
      : {};
  if (!config.database) {
    throw new SetupError(
      `DATABASE_URL is not valid: write it as ${URL_EXAMPLE}, with the password percent-encoded.`,
    );
  }
  return { ...config, database: config.database, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
}

async function runStatement(config: pg.ClientConfig, statement: string): Promise<void> {
  const client = new pg.Client(config);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function describeDatabaseError(
  { code = '', message }: NodeJS.ErrnoException,
  config: pg.ClientConfig,
): string {
  const { host, port, user, database } = new pg.Client(config);
  // The driver itself raises a SASL error, without a code, if the server requires a password and none is set.
  if (code.startsWith(SQLSTATE.invalidAuthorizationClass) || message.startsWith('SASL')) {
    return `PostgreSQL refused the login of "${user}": create that role (createuser --createdb ${user}), or set DATABASE_URL=${URL_EXAMPLE}.`;
  }
  if (code === SQLSTATE.insufficientPrivilege) {
    return `The role "${user}" may not create or open the database "${database}": create it as an administrator (createdb --owner ${user} ${database}).`;
  }
  return `PostgreSQL is not available at ${host}:${port} (${message || code}): start it, or set DATABASE_URL to a running server.`;
}

/** Connects to the database that `databaseUrl` names, and creates it if it does not exist. */
export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const config = parseDatabaseUrl(databaseUrl);
  try {
    await runStatement(config, 'select 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== SQLSTATE.unknownDatabase) throw error;
      const statement = `create database ${pg.escapeIdentifier(config.database)} encoding 'UTF8' template template0`;
      return runStatement({ ...config, database: MAINTENANCE_DATABASE_NAME }, statement);
    });
  } catch (error) {
    throw new SetupError(describeDatabaseError(error as Error, config), { cause: error });
  }
}

/** Creates an empty database with a unique name on the development server. */
export async function createTemporaryDatabase(namePrefix: string): Promise<TemporaryDatabase> {
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  const url = getLocalDatabaseUrl(name);
  await ensureDatabaseExists(url);
  const maintenanceConfig = { ...parseDatabaseUrl(url), database: MAINTENANCE_DATABASE_NAME };
  return {
    url,
    drop: () =>
      runStatement(maintenanceConfig, `drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  };
}
