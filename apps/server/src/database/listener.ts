import pg from 'pg';
import type { Services } from '../services';
import { getConnectionConfig } from './database';

export interface Listener {
  /** Returns the listening connection, and opens a new one if there is none. */
  connect(): Promise<pg.Client>;
  close(): Promise<void>;
}

interface ListenerOptions {
  channel: string;
  onNotification(payload: string): void;
  onDisconnect?(): void;
}

/** Subscribes to a NOTIFY channel on a dedicated connection, since LISTEN does not work through a pool. */
export function createListener({ settings, logger }: Services, options: ListenerOptions): Listener {
  let current: { client: pg.Client; ready: Promise<pg.Client> } | undefined;
  let isClosed = false;

  async function discardClient(client: pg.Client): Promise<void> {
    if (current?.client !== client) return;
    current = undefined;
    options.onDisconnect?.();
    await client.end();
  }

  async function subscribeClient(client: pg.Client): Promise<pg.Client> {
    client.on('notification', ({ payload = '' }) => options.onNotification(payload));
    client.on('error', (error) => {
      logger.warn({ err: error, channel: options.channel }, 'Listening connection lost');
      void discardClient(client);
    });
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(options.channel)}`);
      return client;
    } catch (error) {
      void discardClient(client);
      throw error;
    }
  }

  return {
    async connect() {
      if (isClosed) throw new Error(`Listener on channel ${options.channel} is closed`);
      if (!current) {
        const client = new pg.Client(getConnectionConfig(settings));
        current = { client, ready: subscribeClient(client) };
      }
      return current.ready;
    },
    async close() {
      isClosed = true;
      if (current) await discardClient(current.client);
    },
  };
}
