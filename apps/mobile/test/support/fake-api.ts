import type { Session } from '@formcoach/contract';
import type { Services } from '../../src/services/services';
import { AIR_SQUAT, buildAccount, buildSession } from './builders';

export const API_URL = 'https://api.example.com';
export const SIGN_IN_CODE = '12345678';

function createError(status: number, code: string, message = code) {
  return { status, body: { error: { code, message } } };
}

/** An in-memory API for one account. The browser tests cover the same calls against the real server. */
export class FakeApi {
  account = buildAccount();
  token = `token-${this.account.user.id}`;
  sessions = new Map<string, Session>();
  uploads = new Map<string, { sizeBytes: number; bytes: Buffer }>();
  requests: { route: string; body: unknown }[] = [];
  /** Returns a response that replaces the normal one, `'network_error'`, or undefined. */
  interceptRequest: (route: string) => unknown = () => undefined;
  private revision = 0;

  constructor() {
    XMLHttpRequest.onSend = (request, xhr) => {
      // The mock leaves its timeout timer running after a network error, which would keep Jest from exiting.
      xhr.timeout = 0;
      const [path, query] = request.url.replace(API_URL, '').split('?');
      const [sessionId] = /[0-9a-f-]{36}/.exec(path) ?? [];
      const route = `${request.method} ${path.replace(sessionId, ':id')}`;
      const body = typeof request.body === 'string' ? JSON.parse(request.body) : request.body;
      this.requests.push({ route, body });

      const response = this.interceptRequest(route) ?? this.handleRequest(route, { sessionId, body, query });
      if (response === 'network_error') request.setNetworkError();
      else request.respond(response.status ?? 200, response.headers ?? {}, JSON.stringify(response.body));
    };
  }

  /** Services whose sign-in succeeds at once. */
  createServices(): Pick<Services, 'apiUrl' | 'auth'> {
    const auth = { signIn: async () => ({ token: this.token, account: this.account }), signOut: jest.fn() };
    return { apiUrl: API_URL, auth };
  }

  getRequestBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  saveSession(changes: Partial<Session>): Session {
    const session = buildSession({
      userId: this.account.user.id,
      ...this.sessions.get(changes.id),
      ...changes,
      revision: ++this.revision,
    });
    this.sessions.set(session.id, session);
    return session;
  }

  private appendChunk(sessionId: string, chunk: Uint8Array) {
    const upload = this.uploads.get(sessionId);
    upload.bytes = Buffer.concat([upload.bytes, chunk]);
    if (upload.bytes.length < upload.sizeBytes) return;
    this.saveSession({ id: sessionId, status: 'queued' });
    if (this.account.entitlement.analysesRemaining !== null) this.account.entitlement.analysesRemaining--;
  }

  private getUploadHeaders(sessionId: string) {
    const { bytes, sizeBytes } = this.uploads.get(sessionId);
    return { 'Upload-Offset': String(bytes.length), 'Upload-Length': String(sizeBytes) };
  }

  private handleRequest(route: string, { sessionId, body, query }) {
    switch (route) {
      case 'POST /api/auth/codes':
      case 'DELETE /api/auth/token':
      case 'DELETE /api/account':
      case 'PUT /api/account/push-token':
        return { status: 204 };
      case 'POST /api/auth/tokens':
        if (body.code !== SIGN_IN_CODE) return createError(400, 'invalid_code', 'That code is wrong.');
        return { body: { token: this.token, account: this.account } };
      case 'GET /api/account':
        return { body: this.account };
      case 'GET /api/exercises':
        return { body: [AIR_SQUAT] };
      case 'GET /api/session-changes': {
        const sinceRevision = Number(new URLSearchParams(query).get('sinceRevision'));
        const sessions = [...this.sessions.values()].filter(({ revision }) => revision > sinceRevision);
        return { body: { sessions, deletedSessionIds: [], revision: this.revision, hasMore: false } };
      }
      case 'PUT /api/sessions/:id':
        return { body: this.sessions.get(sessionId) ?? this.saveSession({ ...body, id: sessionId }) };
      case 'GET /api/sessions/:id':
        return this.sessions.has(sessionId)
          ? { body: this.sessions.get(sessionId) }
          : createError(404, 'not_found');
      case 'POST /api/sessions/:id/upload-url':
        if (!this.uploads.has(sessionId)) this.uploads.set(sessionId, { ...body, bytes: Buffer.alloc(0) });
        return {
          body: { url: `/api/uploads/${sessionId}?signature=1`, expiresAt: new Date().toISOString() },
        };
      case 'HEAD /api/uploads/:id':
        return { headers: this.getUploadHeaders(sessionId) };
      case 'PATCH /api/uploads/:id':
        this.appendChunk(sessionId, body);
        return { status: 204, headers: this.getUploadHeaders(sessionId) };
      default:
        return createError(404, 'not_found');
    }
  }
}
