import {
  type Account,
  accountSchema,
  type CreateSessionBody,
  type EncodedPoseTrack,
  encodedPoseTrackSchema,
  type Exercise,
  exerciseSchema,
  type ExportFormat,
  type ReanalyzeBody,
  type RepEdit,
  type Report,
  reportSchema,
  type Session,
  type SessionChanges,
  sessionChangesSchema,
  sessionSchema,
  signedUrlSchema,
  type UpdateAccountBody,
  type UpdateSessionBody,
} from '@formcoach/contract';
import type { AxiosInstance, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

const EXPORT_TIMEOUT_MS = 120_000;

async function parseResponse<T>(schema: ZodType<T>, response: Promise<AxiosResponse>): Promise<T> {
  return schema.parse((await response).data);
}

/** `sessionId` can come from a deep link, so it is escaped. */
function getSessionPath(sessionId: string): string {
  return `/api/sessions/${encodeURIComponent(sessionId)}`;
}

/** The endpoints of a signed-in account. Responses are validated before they can reach the cache. */
export class ApiClient {
  constructor(readonly httpClient: AxiosInstance) {}

  getAccount(): Promise<Account> {
    return parseResponse(accountSchema, this.httpClient.get('/api/account'));
  }

  updateAccount(body: UpdateAccountBody): Promise<Account> {
    return parseResponse(accountSchema, this.httpClient.patch('/api/account', body));
  }

  async deleteAccount(): Promise<void> {
    await this.httpClient.delete('/api/account');
  }

  async savePushToken(pushToken: string): Promise<void> {
    await this.httpClient.put('/api/account/push-token', { pushToken });
  }

  getExercises(): Promise<Exercise[]> {
    return parseResponse(exerciseSchema.array(), this.httpClient.get('/api/exercises'));
  }

  getSessionChanges(sinceRevision: number): Promise<SessionChanges> {
    const response = this.httpClient.get('/api/session-changes', { params: { sinceRevision } });
    return parseResponse(sessionChangesSchema, response);
  }

  getSession(sessionId: string): Promise<Session> {
    return parseResponse(sessionSchema, this.httpClient.get(getSessionPath(sessionId)));
  }

  createSession(sessionId: string, body: CreateSessionBody): Promise<Session> {
    return parseResponse(sessionSchema, this.httpClient.put(getSessionPath(sessionId), body));
  }

  updateSession(sessionId: string, body: UpdateSessionBody): Promise<Session> {
    return parseResponse(sessionSchema, this.httpClient.patch(getSessionPath(sessionId), body));
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.httpClient.delete(getSessionPath(sessionId));
  }

  submitSession(sessionId: string): Promise<Session> {
    return parseResponse(sessionSchema, this.httpClient.post(`${getSessionPath(sessionId)}/submit`, {}));
  }

  reanalyzeSession(sessionId: string, body: ReanalyzeBody): Promise<Session> {
    const response = this.httpClient.post(`${getSessionPath(sessionId)}/reanalyses`, body);
    return parseResponse(sessionSchema, response);
  }

  saveRepEdits(sessionId: string, repEdits: RepEdit[]): Promise<Session> {
    const response = this.httpClient.put(`${getSessionPath(sessionId)}/rep-edits`, { repEdits });
    return parseResponse(sessionSchema, response);
  }

  getReport(sessionId: string, version: number): Promise<Report> {
    const response = this.httpClient.get(`${getSessionPath(sessionId)}/reports/${version}`);
    return parseResponse(reportSchema, response);
  }

  getPoseTrack(sessionId: string, version: number): Promise<EncodedPoseTrack> {
    const response = this.httpClient.get(`${getSessionPath(sessionId)}/reports/${version}/pose-track`);
    return parseResponse(encodedPoseTrackSchema, response);
  }

  createUploadUrl(sessionId: string, sizeBytes: number): Promise<string> {
    return this.createSignedUrl(`${getSessionPath(sessionId)}/upload-url`, { sizeBytes });
  }

  createPlaybackUrl(sessionId: string): Promise<string> {
    return this.createSignedUrl(`${getSessionPath(sessionId)}/playback-url`);
  }

  /** Append `&ms=N` to the result for the frame at N milliseconds. */
  createFrameUrl(sessionId: string): Promise<string> {
    return this.createSignedUrl(`${getSessionPath(sessionId)}/frame-url`);
  }

  async downloadExport(format: ExportFormat): Promise<Uint8Array> {
    const response = await this.httpClient.get<ArrayBuffer>('/api/export', {
      params: { format },
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    return new Uint8Array(response.data);
  }

  private async createSignedUrl(path: string, body: object = {}): Promise<string> {
    const { url } = await parseResponse(signedUrlSchema, this.httpClient.post(path, body));
    return this.httpClient.getUri({ url });
  }
}
