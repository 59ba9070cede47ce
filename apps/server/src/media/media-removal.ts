import { randomUUID } from 'node:crypto';
import type { LockedUser } from '../accounts/user-lock';
import { createQueueAdapter, type QueueName } from '../jobs/job-queue';
import type { Services } from '../services';

const QUEUE_NAME: QueueName = 'media-removal';
const BATCH_SIZE = 100;

async function removeMedia(
  { mediaStore, jobQueue }: Services,
  messageId: string,
  keys: string[],
): Promise<void> {
  for (const key of keys) await mediaStore.remove(key);
  await jobQueue.deleteJob(QUEUE_NAME, messageId);
}

/** Removes `keys` after the commit. A queued message lets a worker finish if this process cannot. */
export async function scheduleMediaRemoval(locked: LockedUser, keys: string[]): Promise<void> {
  const { services, transaction } = locked;
  const messageId = randomUUID();
  await services.jobQueue.send(QUEUE_NAME, { keys }, { id: messageId, db: createQueueAdapter(transaction) });
  locked.runAfterCommit(() => removeMedia(services, messageId, keys));
}

export async function retryMediaRemovals(services: Services): Promise<void> {
  const messages = await services.jobQueue.fetch<{ keys: string[] }>(QUEUE_NAME, { batchSize: BATCH_SIZE });
  await Promise.all(messages.map(({ id, data }) => removeMedia(services, id, data.keys)));
}
