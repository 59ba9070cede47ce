import { DataStore, ERRORS, Server, Upload, type Locker } from '@tus/server';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { ApiError } from '../http/api-error';
import { convertToApiError, serializeApiError } from '../http/error-response';
import { getOriginalKey } from '../media/media-keys';
import { signatureQuerySchema, verifySignedUrl } from '../media/signed-url';
import type { Services } from '../services';
import { getSessionById } from '../sessions/get-session';
import { finishUploadIfComplete } from './finish-upload';

/** Time that a request may keep writing after another one has asked for its lock. */
const LOCK_DRAIN_TIMEOUT_MS = 500;

/** An upload's id is its session's, its length is in the session's row, and its offset is the file's size. */
class SessionUploadStore extends DataStore {
  readonly #services: Services;

  constructor(services: Services) {
    super();
    this.#services = services;
  }

  override async getUpload(id: string): Promise<Upload> {
    const session = await getSessionById(this.#services.database, id);
    const offset = await this.#services.mediaStore.getSizeBytes(getOriginalKey(session));
    if (session.uploadSizeBytes === null || offset === null) throw ERRORS.FILE_NO_LONGER_EXISTS;
    return new Upload({ id, offset, size: session.uploadSizeBytes });
  }

  override async write(source: Readable, id: string, offset: number): Promise<number> {
    const session = await getSessionById(this.#services.database, id);
    return offset + (await this.#services.mediaStore.write(getOriginalKey(session), offset, source));
  }
}

export function createTusServer(services: Services, locker: Locker): Server {
  async function finishUploadById(sessionId: string): Promise<void> {
    await finishUploadIfComplete(services, await getSessionById(services.database, sessionId));
  }

  return new Server({
    path: '/api/uploads',
    datastore: new SessionUploadStore(services),
    locker,
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    allowedOrigins: (origin) => services.settings.CORS_ORIGINS.includes(origin),
    getFileIdFromRequest: (request) => path.posix.basename(new URL(request.url).pathname),
    async onIncomingRequest(request, sessionId) {
      const query = signatureQuerySchema.parse(Object.fromEntries(new URL(request.url).searchParams));
      verifySignedUrl(services, 'uploads', sessionId, query);
      // A client whose last PATCH failed after the last byte sees a full offset here, and sends nothing more.
      if (request.method === 'HEAD') await finishUploadById(sessionId);
    },
    async onUploadFinish(_request, upload) {
      await finishUploadById(upload.id);
      return {};
    },
    onResponseError(_request, error) {
      const apiError =
        'status_code' in error
          ? new ApiError(error.status_code, 'upload_failed', error.body.trim())
          : convertToApiError(error, services.logger);
      return { status_code: apiError.statusCode, body: JSON.stringify(serializeApiError(apiError)) };
    },
  });
}
