import { getLocalDatabaseUrl } from '@formcoach/server/local-database';

export interface ServerInfo {
  /** The dev app, with its stand-ins for sign-in and billing. */
  appUrl: string;
  apiUrl: string;
  databaseUrl: string;
  /** The production app and API, on the same database. Absent with E2E_APP_URL. */
  productionUrl?: string;
  /** Holds each address's latest sign-in code, in a file named after the address. Absent with E2E_APP_URL. */
  mailDirectory?: string;
}

export function getServerInfo(): ServerInfo {
  const { E2E_SERVER, E2E_APP_URL, E2E_API_URL, DATABASE_URL } = process.env;
  if (!E2E_APP_URL) return JSON.parse(E2E_SERVER);
  return {
    appUrl: E2E_APP_URL,
    apiUrl: E2E_API_URL ?? 'http://127.0.0.1:3000',
    databaseUrl: DATABASE_URL ?? getLocalDatabaseUrl('formcoach_dev'),
  };
}
