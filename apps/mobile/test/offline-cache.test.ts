import { onlineManager } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';
import { ConnectionError } from '../src/api/errors';
import { createAuthStore } from '../src/data/auth-store';
import { loadDocument } from '../src/data/document-cache';
import { keyValueStorage } from '../src/platform/key-value-storage';
import { AIR_SQUAT, buildSession } from './support/builders';
import { resetDevice } from './support/device';
import { FakeApi } from './support/fake-api';
import { waitUntil } from './support/wait-until';

const OLDER_SESSION = buildSession({ recordedAt: '2026-03-01T10:00:00.000Z', revision: 1 });
const NEWER_SESSION = buildSession({ recordedAt: '2026-03-02T10:00:00.000Z', revision: 2 });

let api: FakeApi;
let services;
let authStore;
let scope;

async function restartOffline() {
  await scope.close();
  api.interceptRequest = () => 'network_error';
  authStore = createAuthStore(services);
  await authStore.restored;
  scope = authStore.state.get().scope;
}

function loadReport(revision: number, fetchDocument) {
  const { userId } = scope;
  return loadDocument({
    userId,
    sessionId: NEWER_SESSION.id,
    tableId: 'reports',
    version: 1,
    revision,
    fetchDocument,
  });
}

async function rejectAsOffline() {
  throw new ConnectionError('offline');
}

beforeEach(async () => {
  await resetDevice();
  api = new FakeApi();
  services = api.createServices();
  authStore = createAuthStore(services);
  await authStore.restored;
  await authStore.signIn();
  scope = authStore.state.get().scope;
  scope.cache.saveCatalog([AIR_SQUAT]);
  scope.cache.applySessionChanges({
    sessions: [OLDER_SESSION, NEWER_SESSION],
    deletedSessionIds: [],
    revision: 2,
  });
});

afterEach(() => scope.close());

test('account, catalog and sessions are available after an offline restart', async () => {
  await restartOffline();
  expect(scope.cache.account.get().account).toEqual(api.account);
  expect(scope.cache.catalog.get()).toEqual([AIR_SQUAT]);
  expect(scope.sessionList.get()).toMatchObject([NEWER_SESSION, OLDER_SESSION]);
  expect(scope.cache.getSyncRevision()).toBe(2);
});

test('a changed session is the only row that is written', async () => {
  await restartOffline();
  const write = jest.spyOn(keyValueStorage, 'write').mockClear();
  scope.cache.saveSession({ ...NEWER_SESSION, loadKg: 80, revision: 3 });
  await scope.close();
  expect(write.mock.calls).toEqual([
    [[{ key: expect.stringContaining(NEWER_SESSION.id), value: expect.any(String) }]],
  ]);
});

test('a failed write is repeated before later changes are written', async () => {
  await restartOffline();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(keyValueStorage, 'write').mockRejectedValueOnce(new Error('Disk full'));
  scope.cache.saveSession({ ...OLDER_SESSION, loadKg: 70, revision: 3 });
  scope.cache.saveSession({ ...NEWER_SESSION, loadKg: 80, revision: 4 });
  await restartOffline();
  expect(scope.sessionList.get().map(({ loadKg }) => loadKg)).toEqual([80, 70]);
});

test('a progress update leaves the list unchanged', () => {
  const list = scope.sessionList.get();
  scope.cache.saveSession({ ...NEWER_SESSION, progress: 0.5 });
  expect(scope.sessionList.get()).toBe(list);
});

test('unchanged rows keep their identity', () => {
  const [, olderRow] = scope.sessionList.get();
  scope.cache.saveSession({ ...NEWER_SESSION, loadKg: 80, revision: 3 });
  expect(scope.sessionList.get()[1]).toBe(olderRow);
});

test('a late response does not restore a deleted session', () => {
  scope.cache.deleteSession(NEWER_SESSION.id);
  scope.cache.saveSession(NEWER_SESSION);
  expect(scope.sessionList.get()).toMatchObject([OLDER_SESSION]);
});

test('deleting the last session is persisted', async () => {
  scope.cache.deleteSession(OLDER_SESSION.id);
  scope.cache.deleteSession(NEWER_SESSION.id);
  await restartOffline();
  expect(scope.sessionList.get()).toEqual([]);
});

describe('a fetched report', () => {
  beforeEach(() => loadReport(2, async () => 'first'));

  test('is not fetched again at the same revision', async () => {
    expect(await loadReport(2, async () => 'second')).toBe('first');
  });

  test('is fetched again at a higher revision', async () => {
    expect(await loadReport(3, async () => 'second')).toBe('second');
  });

  test('opens offline even if it is outdated', async () => {
    expect(await loadReport(3, rejectAsOffline)).toBe('first');
  });

  test('is deleted with its session', async () => {
    scope.cache.deleteSession(NEWER_SESSION.id);
    await expect(loadReport(2, rejectAsOffline)).rejects.toThrow(ConnectionError);
  });
});

test('the token is stored so that the background task can read it on a locked phone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'credentials.v1',
    expect.stringContaining(api.token),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('sign-out leaves no cached data', async () => {
  await authStore.signOut();
  expect(await keyValueStorage.readByPrefix('')).toEqual([]);
});

test('after an offline sign-out, the token is revoked at the next start', async () => {
  onlineManager.setOnline(false);
  services.auth.signOut.mockImplementationOnce(rejectAsOffline);
  await authStore.signOut();

  createAuthStore(services);
  await waitUntil(() => services.auth.signOut.mock.calls.length === 2);
  expect(services.auth.signOut).toHaveBeenLastCalledWith(api.token);
});
