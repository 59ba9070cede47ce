import type { SignedUrl } from '@formcoach/contract';
import { randomUUID } from 'node:crypto';
import { hasStatus, retryTransientErrors, sendRequest } from './http';
import type { RunningApi } from './supervisor';
import type { UserClient } from './user-client';

const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };

export interface UploadOptions {
  sessionId?: string;
  /** Runs in the middle of each PATCH request's body, with the API that is receiving it. */
  onHalfSent?: (api: RunningApi) => Promise<void> | void;
}

async function sendRemainingBytes(uploadUrl: URL, video: Buffer, onHalfSent: () => unknown): Promise<void> {
  const head = await sendRequest(uploadUrl, { method: 'HEAD', headers: TUS_HEADERS });
  const startOffset = Number(head.headers.get('upload-offset'));
  if (startOffset === video.length) return;

  async function* generateBody(): AsyncGenerator<Buffer> {
    const middleOffset = Math.ceil((startOffset + video.length) / 2);
    yield video.subarray(startOffset, middleOffset);
    await onHalfSent();
    yield video.subarray(middleOffset);
  }
  const headers = {
    ...TUS_HEADERS,
    'upload-offset': String(startOffset),
    'content-length': String(video.length - startOffset),
  };
  const patch = await sendRequest(uploadUrl, {
    method: 'PATCH',
    headers,
    body: generateBody(),
    duplex: 'half',
  });
  const endOffset = Number(patch.headers.get('upload-offset'));
  if (endOffset !== video.length) throw new Error(`Upload stopped at offset ${endOffset} of ${video.length}`);
}

/** Creates a session and uploads `video`, resuming after each failure. Returns the session's id. */
export async function uploadSet(
  user: UserClient,
  video: Buffer,
  { sessionId = randomUUID(), onHalfSent }: UploadOptions = {},
): Promise<string> {
  const sessionPath = `/api/sessions/${sessionId}`;
  await user.createSession(sessionId);
  try {
    await retryTransientErrors(async () => {
      const { url } = await user.request<SignedUrl>('POST', `${sessionPath}/upload-url`, {
        sizeBytes: video.length,
      });
      const api = await user.supervisor.selectApi();
      await sendRemainingBytes(new URL(url, api.url), video, () => onHalfSent?.(api)).catch((cause) => {
        // Every tus error is retried: the request for a new URL reveals whether it is permanent.
        throw new Error(`Upload of session ${sessionId} failed`, { cause });
      });
    });
  } catch (error) {
    const isUploadComplete = hasStatus(error, 409);
    if (!isUploadComplete) throw error;
    await user.request('POST', `${sessionPath}/submit`);
  }
  return sessionId;
}
