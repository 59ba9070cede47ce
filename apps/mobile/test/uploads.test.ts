// The upload queue with its real steps: SQLite, the file system and tus-js-client.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import { createAuthStore } from '../src/data/auth-store';
import { observeDeviceState } from '../src/data/device-state';
import { createSessionActions } from '../src/data/use-session-actions';
import {
  confirmCapturedVideo,
  createCapturedVideo,
  storeDraft,
} from '../src/features/capture/captured-video';
import { CHUNK_SIZE_BYTES } from '../src/features/upload/upload-chunks';
import { registerBackgroundWorker } from '../src/platform/background-worker';
import { keyValueStorage } from '../src/platform/key-value-storage';
import { videoStorage } from '../src/platform/video-storage';
import { AIR_SQUAT } from './support/builders';
import { createTemporaryVideo, listStoredVideos, resetDevice } from './support/device';
import { FakeApi } from './support/fake-api';
import { waitUntil } from './support/wait-until';

const PATCH_ROUTE = 'PATCH /api/uploads/:id';
const TWO_CHUNKS_BYTES = CHUNK_SIZE_BYTES + 100;

let api: FakeApi;
let authStore;

function getScope() {
  return authStore.state.get().scope;
}

function getSentChunkSizes() {
  return api.getRequestBodies(PATCH_ROUTE).map((chunk) => chunk.length);
}

function captureVideo(file = createTemporaryVideo()) {
  return createCapturedVideo(
    { uri: file.uri, durationSec: 10 },
    { userId: api.account.user.id, exercise: AIR_SQUAT },
  );
}

async function submitSet(file?) {
  const unsentSet = await confirmCapturedVideo(captureVideo(file), { loadKg: 60, athleteLabel: null });
  getScope().uploadQueue.add(unsentSet);
  return unsentSet.id;
}

async function restartApp() {
  await getScope()?.close();
  authStore = createAuthStore(api.createServices());
  await authStore.restored;
}

function waitUntilQueued() {
  return waitUntil(() => getScope().sessionList.get()[0]?.status === 'queued');
}

function interceptSecondChunk(createResponse) {
  api.interceptRequest = (route) =>
    route === PATCH_ROUTE && getSentChunkSizes().length === 2 ? createResponse() : undefined;
}

beforeEach(async () => {
  await resetDevice();
  api = new FakeApi();
  authStore = createAuthStore(api.createServices());
  await authStore.restored;
  await authStore.signIn();
});

afterEach(() => getScope()?.close());

test('uploads the exact bytes of a video in chunks', async () => {
  const file = createTemporaryVideo(TWO_CHUNKS_BYTES);
  const sessionId = await submitSet(file);
  await waitUntilQueued();
  expect(getSentChunkSizes()).toEqual([CHUNK_SIZE_BYTES, 100]);
  expect(api.uploads.get(sessionId).bytes.equals(file.bytesSync())).toBe(true);
});

test('deletes the local video once the server has queued the set', async () => {
  await submitSet();
  await waitUntilQueued();
  expect(listStoredVideos()).toEqual([]);
});

test('resumes at the same offset with a new URL after a 403', async () => {
  interceptSecondChunk(() => ({ status: 403 }));
  await submitSet(createTemporaryVideo(TWO_CHUNKS_BYTES));
  await waitUntilQueued();
  expect(api.getRequestBodies('POST /api/sessions/:id/upload-url')).toHaveLength(2);
  expect(getSentChunkSizes()).toEqual([CHUNK_SIZE_BYTES, 100, 100]);
});

test('resumes at the same offset after a restart', async () => {
  interceptSecondChunk(() => 'network_error');
  await submitSet(createTemporaryVideo(TWO_CHUNKS_BYTES));
  await waitUntil(() => getSentChunkSizes().length >= 2);
  await restartApp();
  await waitUntilQueued();
  expect(getSentChunkSizes()).toEqual([CHUNK_SIZE_BYTES, 100, 100]);
});

test('sends an offline set when the OS reports a connection', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  observeDeviceState();
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;
  await submitSet();
  expect(getScope().sessionList.get()).toMatchObject([
    { status: 'pending_upload', isUnsent: true, loadKg: 60 },
  ]);

  reportNetworkState({ isConnected: true });
  await waitUntilQueued();
});

test('the background task finishes only after waiting sets are sent', async () => {
  onlineManager.setOnline(false);
  const sessionId = await submitSet();
  await registerBackgroundWorker(authStore);
  const [, runTask] = defineTask.mock.lastCall;
  await runTask();
  expect(api.sessions.get(sessionId).status).toBe('queued');
});

describe('without quota', () => {
  beforeEach(async () => {
    api.account.entitlement.analysesRemaining = 0;
    await submitSet();
    await getScope().uploadQueue.waitUntilIdle();
  });

  test('nothing is uploaded', () => {
    expect(getScope().sessionList.get()).toMatchObject([
      { status: 'pending_upload', errorCode: 'quota_exhausted' },
    ]);
    expect(api.uploads.size).toBe(0);
  });

  test('the set is sent after a purchase', async () => {
    api.account.entitlement.analysesRemaining = null;
    getScope().cache.saveAccount(api.account);
    await waitUntilQueued();
    expect(api.uploads.size).toBe(1);
  });

  test('quota is checked again on return to the foreground', async () => {
    api.account.entitlement.analysesRemaining = 3;
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await waitUntilQueued();
    expect(api.uploads.size).toBe(1);
  });
});

test('does not wait for quota that the set itself consumed before a restart', async () => {
  const { id } = await confirmCapturedVideo(captureVideo(), { loadKg: null, athleteLabel: null });
  api.saveSession({ id, status: 'queued' });
  api.account.entitlement.analysesRemaining = 0;
  await restartApp();
  await waitUntilQueued();
  expect(listStoredVideos()).toEqual([]);
});

test('an expired sign-in keeps the set, which is sent after the next sign-in', async () => {
  api.interceptRequest = () => ({ status: 401 });
  await submitSet();
  await waitUntil(() => !getScope());
  expect(authStore.state.get()).toEqual({ status: 'signed_out', isExpired: true });

  api.interceptRequest = () => undefined;
  await authStore.signIn();
  await waitUntilQueued();
});

test('another account neither sees nor sends an unsent set', async () => {
  onlineManager.setOnline(false);
  await submitSet();
  await authStore.signOut();
  onlineManager.setOnline(true);

  api = new FakeApi();
  await restartApp();
  await authStore.signIn();
  expect(getScope().sessionList.get()).toEqual([]);
  expect(listStoredVideos()).toHaveLength(1);
});

test('deleting the account deletes its unsent videos', async () => {
  await storeDraft(captureVideo());
  await authStore.deleteAccount();
  expect(listStoredVideos()).toEqual([]);
});

test('an unsent set can be deleted offline', async () => {
  onlineManager.setOnline(false);
  api.interceptRequest = () => 'network_error';
  await createSessionActions(getScope()).deleteSession(await submitSet());
  expect(getScope().sessionList.get()).toEqual([]);
  expect(listStoredVideos()).toEqual([]);
});

test('a recording left on the preview survives a restart and waits for the user', async () => {
  const video = captureVideo();
  await storeDraft(video);
  await restartApp();
  await getScope().uploadQueue.waitUntilIdle();
  expect(api.sessions.size).toBe(0);

  await createSessionActions(getScope()).retrySession(video.draft.id);
  await waitUntilQueued();
});

test('sends a set that was stored in format version 1', async () => {
  const id = '5f0c1f0e-8a53-4d0b-9d1c-0a4f5e6d7c8b';
  const userId = api.account.user.id;
  const value = `{"formatVersion":1,"id":"${id}","userId":"${userId}","videoFileName":"${id}.mov",
    "maxFrameRate":30,"isDraft":false,"details":{"exerciseId":"air-squat","recordedAt":"2026-03-10T18:00:00.000Z",
    "durationSec":10,"athleteLabel":"Ana","loadKg":60,"previousSessionId":null}}`;
  await videoStorage.save(`${id}.mov`, createTemporaryVideo().uri);
  await keyValueStorage.write([{ key: `unsent-sets/${userId}/${id}`, value }]);
  await restartApp();
  await waitUntilQueued();
  expect(api.sessions.get(id)).toMatchObject({ athleteLabel: 'Ana', loadKg: 60 });
});
