/** Increment when a cached shape changes. The cache holds only server data, which is then fetched again. */
const CACHE_FORMAT_VERSION = 1;

/** Covers every account and format version. */
export const CACHE_KEY_PREFIX = 'cache/';

function getAccountKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}/${userId}/`;
}

/** The store that is loaded at start: account, catalog and sessions. */
export function getMainStoreKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}main/`;
}

/** The stores that are loaded on demand: one session's reports and pose tracks. */
export function getDocumentKeyPrefix(userId: string, sessionId: string): string {
  return `${getAccountKeyPrefix(userId)}documents/${sessionId}/`;
}
