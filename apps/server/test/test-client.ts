import { randomUUID } from 'node:crypto';
import { expect, inject } from 'vitest';
import { waitUntil } from './wait-until';

export const TEST_VIDEO = Buffer.from(inject('videoBase64'), 'base64');
export const SESSION_BODY = { exerciseId: 'air-squat', recordedAt: '2026-03-10T09:00:00.000Z' };
export const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };

/** An HTTP client of the API. A response's `body` is parsed JSON, or else a Buffer. */
export class TestClient {
  constructor(
    readonly origin: string,
    readonly token?: string,
    readonly userId?: string,
  ) {}

  /** The same user on another API process. */
  connectTo(origin: string) {
    return new TestClient(origin, this.token, this.userId);
  }

  async request(method: string, url: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(this.origin + url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes) : bytes };
  }

  get = (url: string, headers = {}) => this.request('GET', url, undefined, headers);
  post = (url: string, body?: unknown, headers = {}) => this.request('POST', url, body, headers);
  put = (url: string, body: unknown) => this.request('PUT', url, body);
  patch = (url: string, body: unknown) => this.request('PATCH', url, body);
  delete = (url: string) => this.request('DELETE', url);

  /** Returns the body of a request that must succeed. */
  async requestBody(method: string, url: string, body?: unknown) {
    const response = await this.request(method, url, body);
    expect(response.status, `${method} ${url}: ${response.body.error?.code}`).toBe(200);
    return response.body;
  }

  async getRemainingQuota() {
    return (await this.requestBody('GET', '/api/account')).entitlement.analysesRemaining;
  }

  getSession(id: string) {
    return this.requestBody('GET', `/api/sessions/${id}`);
  }

  getReport(id: string, version = 1) {
    return this.requestBody('GET', `/api/sessions/${id}/reports/${version}`);
  }

  createSession(fields = {}) {
    return this.requestBody('PUT', `/api/sessions/${randomUUID()}`, { ...SESSION_BODY, ...fields });
  }

  async createUploadUrl(id: string, sizeBytes = TEST_VIDEO.length) {
    return (await this.requestBody('POST', `/api/sessions/${id}/upload-url`, { sizeBytes })).url;
  }

  async createMediaUrl(id: string, kind: 'playback' | 'frame') {
    return (await this.requestBody('POST', `/api/sessions/${id}/${kind}-url`)).url;
  }

  async startUpload(fields = {}, video = TEST_VIDEO) {
    const { id } = await this.createSession(fields);
    return { id, url: await this.createUploadUrl(id, video.length) };
  }

  uploadChunk(url: string, chunk = TEST_VIDEO, offset = 0) {
    return this.request('PATCH', url, chunk, { ...TUS_HEADERS, 'upload-offset': offset });
  }

  async getUploadOffset(url: string) {
    const response = await this.request('HEAD', url, undefined, TUS_HEADERS);
    expect(response.status).toBe(200);
    return Number(response.headers.get('upload-offset'));
  }

  /** Creates a session and uploads `video`. Returns the session's id. */
  async uploadSet(fields = {}, video = TEST_VIDEO) {
    const { id, url } = await this.startUpload(fields, video);
    expect((await this.uploadChunk(url, video)).status).toBe(204);
    return id;
  }

  /** Returns the session once it is `done` or `failed`. */
  waitForAnalysis(id: string) {
    return waitUntil(async () => {
      const session = await this.getSession(id);
      return ['done', 'failed'].includes(session.status) && session;
    });
  }

  async analyzeSet(fields = {}, video = TEST_VIDEO) {
    return this.waitForAnalysis(await this.uploadSet(fields, video));
  }

  async reanalyzeSet(id: string, body = {}) {
    await this.requestBody('POST', `/api/sessions/${id}/reanalyses`, body);
    return this.waitForAnalysis(id);
  }
}
