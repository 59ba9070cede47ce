import { request } from 'node:http';
import { onTestFinished } from 'vitest';
import { getOriginalKey } from '../src/media/media-keys';
import type { MediaStore } from '../src/media/media-store';
import { TEST_VIDEO, TUS_HEADERS, type TestClient } from './test-client';
import { waitUntil } from './wait-until';

export const SENT_BYTE_COUNT = 1000;

/** Starts a PATCH of the whole test video, and stalls once the server has stored SENT_BYTE_COUNT bytes. */
export async function startStalledUpload(user: TestClient, mediaStore: MediaStore) {
  const { id, url } = await user.startUpload();
  const headers = { ...TUS_HEADERS, 'upload-offset': 0, 'content-length': TEST_VIDEO.length };
  const patch = request(user.origin + url, { method: 'PATCH', headers, agent: false });
  const ended = new Promise((resolve) => patch.on('response', resolve).on('error', resolve));
  onTestFinished(() => void patch.destroy());

  patch.write(TEST_VIDEO.subarray(0, SENT_BYTE_COUNT));
  const key = getOriginalKey({ id, userId: user.userId });
  await waitUntil(async () => (await mediaStore.getSizeBytes(key)) === SENT_BYTE_COUNT);

  const remainder = TEST_VIDEO.subarray(SENT_BYTE_COUNT);
  return {
    id,
    url,
    dropConnection: () => patch.destroy(),
    /** Continues the stalled request, and returns its response. */
    sendRemainder() {
      patch.end(remainder);
      return ended;
    },
    /** Sends the remainder in a new request. */
    resumeUpload: (client: TestClient) => client.uploadChunk(url, remainder, SENT_BYTE_COUNT),
  };
}
