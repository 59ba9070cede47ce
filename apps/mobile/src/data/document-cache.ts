import { isServerUnavailable } from '../api/errors';
import { keyValueStorage } from '../platform/key-value-storage';
import { getDocumentKeyPrefix } from './cache-keys';
import { openPersistedStore, readJsonRow, writeJsonRow } from './persisted-store';

interface DocumentRequest<T> {
  userId: string;
  sessionId: string;
  tableId: 'reports' | 'poseTracks';
  version: number;
  /** A copy that was cached with a lower revision is fetched again. */
  revision: number;
  fetchDocument: () => Promise<T>;
}

interface CachedDocument<T> {
  revision: number;
  document: T;
}

/** Reads a report or pose track through the cache. An outdated copy is returned if the server is unavailable. */
export async function loadDocument<T>(request: DocumentRequest<T>): Promise<T> {
  const { userId, sessionId, tableId, version, revision, fetchDocument } = request;
  const { store, close } = await openPersistedStore(`${getDocumentKeyPrefix(userId, sessionId)}${tableId}/`);
  const cached = readJsonRow<CachedDocument<T>>(store, tableId, String(version));
  try {
    if (cached && cached.revision >= revision) return cached.document;
    const document = await fetchDocument();
    writeJsonRow(store, tableId, String(version), { revision, document });
    return document;
  } catch (error) {
    if (cached && isServerUnavailable(error)) return cached.document;
    throw error;
  } finally {
    await close();
  }
}

export function deleteDocuments(userId: string, sessionId: string): Promise<void> {
  return keyValueStorage.deleteByPrefix(getDocumentKeyPrefix(userId, sessionId));
}
