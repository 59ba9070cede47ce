import type { SessionStatus } from '@formcoach/contract';
import { execa } from 'execa';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Cluster } from '../cluster/cluster';

export interface StoredSession {
  id: string;
  userId: string;
  status: SessionStatus;
  errorCode: string | null;
  errorMessage: string | null;
  hasPlaybackCopy: boolean;
  /** Whether the original is kept, for Retry or until quota is available, with a time for its removal. */
  hasExpiringOriginal: boolean;
  /** One hash of the analysis per stored report. */
  reportHashes: string[];
}

/** The stored state of a cluster, read directly from its database and media directory. */
export interface Snapshot {
  users: { id: string; chargedCount: number }[];
  sessions: StoredSession[];
  /** The status of each deleted session at the time of its deletion. */
  deletions: Pick<StoredSession, 'id' | 'status'>[];
  mediaKeys: string[];
  jobDescriptions: string[];
}

/** Whether a deletion refunds quota depends on the status at that instant, which only a trigger can see. */
export async function installDeletionAudit({ database }: Cluster): Promise<void> {
  await database.query(`
    create table soak_deletions (id uuid, status text);
    create function record_soak_deletion() returns trigger language plpgsql as
      'begin insert into soak_deletions values (old.id, old.status); return old; end';
    create trigger soak_deletion after delete on sessions for each row execute function record_soak_deletion()`);
}

export async function listUnfinishedJobs({ database }: Cluster): Promise<string[]> {
  const { rows } = await database.query(`
    select kind || ' job ' || id as description from jobs
    union all select name || ' message ' || id from pgboss.job where state <> 'completed'`);
  return rows.map((row) => row.description);
}

async function listMediaKeys({ mediaDirectory }: Cluster): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((file) => path.relative(mediaDirectory, path.join(file.parentPath, file.name)));
}

export async function takeSnapshot(cluster: Cluster): Promise<Snapshot> {
  const { database } = cluster;
  const users = await database.query(`
    select id, (select coalesce(sum(analysis_count), 0)::int from quota_usage where user_id = users.id) as "chargedCount"
    from users`);
  const sessions = await database.query(`
    select id, user_id as "userId", status, error_code as "errorCode", error_message as "errorMessage",
      has_playback_copy as "hasPlaybackCopy", upload_expires_at is not null as "hasExpiringOriginal",
      array(select md5(analysis::text) from reports where session_id = sessions.id) as "reportHashes"
    from sessions`);
  const deletions = await database.query('select id, status from soak_deletions');
  return {
    users: users.rows,
    sessions: sessions.rows,
    deletions: deletions.rows,
    mediaKeys: await listMediaKeys(cluster),
    jobDescriptions: await listUnfinishedJobs(cluster),
  };
}

/** Lists the running members of the process groups that the cluster has started. */
export async function listRunningProcesses({ supervisor }: Cluster): Promise<string[]> {
  const { stdout: lines } = await execa('ps', ['-A', '-o', 'pgid,stat,pid,comm'], { lines: true });
  return lines.filter((line) => {
    const [groupId, state] = line.trim().split(/\s+/);
    return supervisor.processGroupIds.includes(Number(groupId)) && !state?.startsWith('Z');
  });
}
