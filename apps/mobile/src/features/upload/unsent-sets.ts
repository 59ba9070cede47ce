import type { CreateSessionBody } from '@formcoach/contract';
import { keyValueStorage } from '../../platform/key-value-storage';
import { videoStorage } from '../../platform/video-storage';

/** A set whose video exists only on this device. Every later release must be able to read this format. */
export interface UnsentSet {
  formatVersion: 1;
  /** Becomes the session's id. */
  id: string;
  userId: string;
  details: CreateSessionBody;
  /** The original's name in `videoStorage`. */
  videoFileName: string;
  maxFrameRate: number;
  /** True for a recording that the user has not yet asked to analyze. */
  isDraft: boolean;
}

function getStorageKey(userId: string, setId = ''): string {
  return `unsent-sets/${userId}/${setId}`;
}

export function getCompressedFileName({ id }: UnsentSet): string {
  return `${id}-compressed.mp4`;
}

export async function readUnsentSets(userId: string): Promise<UnsentSet[]> {
  const entries = await keyValueStorage.readByPrefix(getStorageKey(userId));
  return entries.map(({ value }) => JSON.parse(value));
}

export function saveUnsentSet(unsentSet: UnsentSet): Promise<void> {
  const key = getStorageKey(unsentSet.userId, unsentSet.id);
  return keyValueStorage.write([{ key, value: JSON.stringify(unsentSet) }]);
}

/** Deletes the record last, so that an interruption leaves no video without a record. */
export async function deleteUnsentSet(unsentSet: UnsentSet): Promise<void> {
  await videoStorage.delete(getCompressedFileName(unsentSet));
  await videoStorage.delete(unsentSet.videoFileName);
  await keyValueStorage.write([{ key: getStorageKey(unsentSet.userId, unsentSet.id), value: null }]);
}
