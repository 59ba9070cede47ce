import { onlineManager } from '@tanstack/react-query';
import { buildUnsentSet } from './support/builders';
import { ApiError, ConnectionError } from '../src/api/errors';
import { PAUSE_DURATION_MS, STALL_TIMEOUT_MS } from '../src/features/upload/upload-machine';
import { UploadQueue } from '../src/features/upload/upload-queue';

const OLDER_SET = buildUnsentSet({ recordedAt: '2026-03-10T18:00:00.000Z' });
const NEWER_SET = buildUnsentSet({ recordedAt: '2026-03-10T18:05:00.000Z' });

let steps;
let isQuotaUnlimited: boolean;
let queue: UploadQueue;

function createPendingPromise() {
  return new Promise(() => undefined);
}

function getUploadedSets() {
  return steps.uploadVideo.mock.calls.map(([unsentSet]) => unsentSet);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask'] });
  onlineManager.setOnline(true);
  isQuotaUnlimited = false;
  steps = {
    registerSession: jest.fn(async () => 'ready'),
    compressVideo: jest.fn(async () => undefined),
    uploadVideo: jest.fn(async () => undefined),
    deleteLocalCopy: jest.fn(async () => undefined),
  };
  queue = new UploadQueue({ steps, isQuotaUnlimited: () => isQuotaUnlimited });
});

afterEach(() => queue.stop());

test('a sent set leaves the queue', async () => {
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  expect(steps.deleteLocalCopy).toHaveBeenCalledWith(OLDER_SET);
  expect(queue.uploads.get()).toEqual([]);
});

describe('a failing upload', () => {
  let attemptTimesMs: number[];

  beforeEach(async () => {
    attemptTimesMs = [];
    steps.uploadVideo.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new ConnectionError();
    });
    queue.add(OLDER_SET);
    await jest.advanceTimersByTimeAsync(20_000);
  });

  test('is retried 3 times with backoff', () => {
    expect(attemptTimesMs).toEqual([0, 1000, 4000, 13_000]);
  });

  test('stays on the device as pending_upload', () => {
    expect(queue.uploads.get()).toMatchObject([{ status: 'pending_upload' }]);
    expect(steps.deleteLocalCopy).not.toHaveBeenCalled();
  });

  test('gets a new series of attempts when it is resumed', async () => {
    queue.resumeAll();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(attemptTimesMs).toHaveLength(8);
  });

  test('gets a new series of attempts after a pause', async () => {
    await jest.advanceTimersByTimeAsync(PAUSE_DURATION_MS);
    expect(attemptTimesMs[4] - attemptTimesMs[3]).toBe(PAUSE_DURATION_MS);
  });
});

test('attempts that make progress do not count toward the retry limit', async () => {
  steps.uploadVideo.mockImplementation(async (_unsentSet, { onProgress }) => {
    const fraction = steps.uploadVideo.mock.calls.length / 10;
    await onProgress(fraction);
    if (fraction < 1) throw new ConnectionError();
  });
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  expect(steps.deleteLocalCopy).toHaveBeenCalled();
});

test('a stalled upload is aborted and retried', async () => {
  steps.uploadVideo.mockImplementationOnce(createPendingPromise);
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  expect(steps.uploadVideo.mock.calls[0][1].signal.aborted).toBe(true);
  expect(steps.uploadVideo).toHaveBeenCalledTimes(2);
});

test('a slow upload that reports progress is not aborted', async () => {
  steps.uploadVideo.mockImplementationOnce(createPendingPromise);
  queue.add(OLDER_SET);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  const { signal, onProgress } = steps.uploadVideo.mock.calls[0][1];
  onProgress(0.1);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
});

test.each([
  ['fails', () => Promise.reject(new Error('No encoder'))],
  ['stalls', createPendingPromise],
])('the upload goes ahead if compression %s', async (_outcome, compressVideo) => {
  steps.compressVideo.mockImplementation(compressVideo);
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  expect(getUploadedSets()).toEqual([OLDER_SET]);
});

test('a video that the server rejects is kept with the reason, and is not resumed', async () => {
  steps.uploadVideo.mockRejectedValue(new ApiError(413, 'video_too_large', 'Too large.'));
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  queue.resumeAll();
  await jest.runAllTimersAsync();
  expect(steps.uploadVideo).toHaveBeenCalledTimes(1);
  expect(queue.uploads.get()).toMatchObject([{ errorCode: 'upload_rejected', errorMessage: 'Too large.' }]);
});

test('an original that is too large is compressed again on resume if its compression was interrupted', async () => {
  steps.compressVideo.mockImplementationOnce(async (_unsentSet, { onProgress }) => {
    await onProgress(0.4);
    throw new Error('Operation interrupted');
  });
  steps.uploadVideo.mockRejectedValueOnce(new ApiError(413, 'video_too_large'));
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  queue.resumeAll();
  await jest.runAllTimersAsync();
  expect(steps.compressVideo).toHaveBeenCalledTimes(2);
  expect(queue.uploads.get()).toEqual([]);
});

test('a confirmed set replaces its queued draft', () => {
  queue.add({ ...OLDER_SET, isDraft: true });
  queue.add(OLDER_SET);
  expect(queue.uploads.get().map(({ unsentSet }) => unsentSet)).toEqual([OLDER_SET]);
});

test('a set that loses the race for the last analysis waits for quota', async () => {
  steps.uploadVideo.mockRejectedValue(new ApiError(402, 'quota_exhausted'));
  queue.add(OLDER_SET);
  await jest.runAllTimersAsync();
  expect(queue.uploads.get()).toMatchObject([{ status: 'pending_upload', errorCode: 'quota_exhausted' }]);
});

test('with limited quota, only the oldest set uploads', async () => {
  steps.uploadVideo.mockImplementation(createPendingPromise);
  queue.add(NEWER_SET, OLDER_SET);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getUploadedSets()).toEqual([OLDER_SET]);
});

test('with unlimited quota, several sets upload at once', async () => {
  isQuotaUnlimited = true;
  steps.uploadVideo.mockImplementation(createPendingPromise);
  queue.add(NEWER_SET, OLDER_SET);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getUploadedSets()).toEqual([OLDER_SET, NEWER_SET]);
});

test('progress does not notify the session list', async () => {
  steps.uploadVideo.mockImplementation(createPendingPromise);
  queue.add(OLDER_SET);
  await jest.advanceTimersByTimeAsync(1000);
  const uploads = queue.uploads.get();
  steps.uploadVideo.mock.calls[0][1].onProgress(0.5);
  expect(queue.uploads.get()).toBe(uploads);
});

test('removing a set aborts its upload and starts the next', async () => {
  steps.uploadVideo.mockImplementation(createPendingPromise);
  queue.add(OLDER_SET, NEWER_SET);
  await jest.advanceTimersByTimeAsync(1000);
  queue.remove(OLDER_SET.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(steps.uploadVideo.mock.calls[0][1].signal.aborted).toBe(true);
  expect(getUploadedSets()).toEqual([OLDER_SET, NEWER_SET]);
});
