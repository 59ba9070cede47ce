import { execa } from 'execa';
import { fileURLToPath } from 'node:url';
import pRetry from 'p-retry';
import { EXPO_OFFLINE_ENVIRONMENT } from '../../tools/support/expo';
import { SetupError } from './setup-error';

const DEV_APP_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url));
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const STATUS_POLLING = { forever: true, minTimeout: 250, factor: 1 };

export interface ExpoServerOptions {
  host: string;
  port: number;
  apiUrl: string;
}

export interface ExpoServer {
  /** Resolves when Metro accepts requests. */
  waitUntilReady(): Promise<void>;
  /** Rejects when the process exits. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

/** Returns every origin from which a browser can load the dev app. */
export function getAppOrigins(host: string, port: number): string[] {
  return [host, ...LOOPBACK_HOSTS].map((hostname) => `http://${hostname}:${port}`);
}

/** Starts Metro for the dev app. It serves the web, iOS and Android bundles. */
export function startExpoServer({ host, port, apiUrl }: ExpoServerOptions): ExpoServer {
  const hostType = LOOPBACK_HOSTS.includes(host) ? 'localhost' : 'lan';
  const subprocess = execa('expo', ['start', '--host', hostType, '--port', String(port)], {
    cwd: DEV_APP_DIRECTORY,
    preferLocal: true,
    reject: false,
    // Without a terminal, Expo leaves the screen and the keyboard to this process.
    stdin: 'ignore',
    stdout: ['pipe', 'inherit'],
    stderr: 'inherit',
    buffer: false,
    env: { ...EXPO_OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
  const failure = subprocess.then(() => {
    throw new SetupError('Expo exited: fix the error that it printed above.');
  });

  return {
    failure,
    async waitUntilReady() {
      await Promise.race([failure, pRetry(() => fetch(`http://127.0.0.1:${port}/status`), STATUS_POLLING)]);
    },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
