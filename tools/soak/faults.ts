import type { ChildProcess } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Cluster } from '../cluster/cluster';
import { DISK_FULL_FLAG_KEY } from '../cluster/fault-injection';
import { hasStatus } from '../cluster/http';
import type { UserClient } from '../cluster/user-client';

const DISK_FULL_DURATION_MS = 5000;

export interface FaultContext {
  cluster: Cluster;
  user: UserClient;
  sessionId: string;
  /** The API that is receiving the set, or the worker that is analyzing it. */
  serverProcess: ChildProcess;
}

interface Fault {
  during: 'upload' | 'analysis';
  inject(context: FaultContext): Promise<unknown>;
}

async function killProcess({ serverProcess }: FaultContext): Promise<void> {
  serverProcess.kill('SIGKILL');
}

/** Ends only the connections to the cluster's own temporary database. */
async function dropConnections({ cluster }: FaultContext): Promise<void> {
  await cluster.database.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
}

async function simulateFullDisk({ cluster }: FaultContext): Promise<void> {
  const flagPath = path.join(cluster.mediaDirectory, DISK_FULL_FLAG_KEY);
  await writeFile(flagPath, '');
  await setTimeout(DISK_FULL_DURATION_MS);
  await rm(flagPath, { force: true });
}

async function deleteSet({ user, sessionId }: FaultContext): Promise<void> {
  await user.request('DELETE', `/api/sessions/${sessionId}`);
}

export async function deleteAccount({ user }: Pick<FaultContext, 'user'>): Promise<void> {
  await user.request('DELETE', '/api/account').catch((error) => {
    // The token is already invalid if an earlier attempt succeeded and its response was lost.
    if (!hasStatus(error, 401)) throw error;
  });
}

export const FAULTS = {
  'API killed mid-upload': { during: 'upload', inject: killProcess },
  'Connections dropped mid-upload': { during: 'upload', inject: dropConnections },
  'Disk full mid-upload': { during: 'upload', inject: simulateFullDisk },
  'Set deleted mid-upload': { during: 'upload', inject: deleteSet },
  'Worker killed mid-analysis': { during: 'analysis', inject: killProcess },
  'Connections dropped mid-analysis': { during: 'analysis', inject: dropConnections },
  'Disk full mid-analysis': { during: 'analysis', inject: simulateFullDisk },
  'Set deleted mid-analysis': { during: 'analysis', inject: deleteSet },
  'Account deleted mid-analysis': { during: 'analysis', inject: deleteAccount },
} satisfies Record<string, Fault>;
export type FaultName = keyof typeof FAULTS;
