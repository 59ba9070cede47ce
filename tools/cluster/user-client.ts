import type { Session, SignInResponse } from '@formcoach/contract';
import { randomUUID } from 'node:crypto';
import { retryTransientErrors, sendRequest } from './http';
import type { Supervisor } from './supervisor';
import { waitUntil } from './wait-until';

/** The interval at which the app polls a queued or running analysis. */
const POLL_INTERVAL_MS = 400;

/** One signed-in user of a cluster. Like the app, it retries after network errors and 5xx responses. */
export class UserClient {
  readonly supervisor: Supervisor;
  userId = '';
  token = '';

  private constructor(supervisor: Supervisor) {
    this.supervisor = supervisor;
  }

  static async signUp(supervisor: Supervisor, plan: 'free' | 'monthly'): Promise<UserClient> {
    const user = new UserClient(supervisor);
    const email = `${randomUUID()}@example.com`;
    const { token, account } = await user.request<SignInResponse>('POST', '/dev/sign-in', {
      authSubject: email,
      email,
    });
    user.token = token;
    user.userId = account.user.id;
    if (plan !== 'free') await user.request('POST', '/dev/grant-plan', { plan });
    return user;
  }

  request<Body>(method: string, path: string, body?: object): Promise<Body> {
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    return retryTransientErrors(async () => {
      const api = await this.supervisor.selectApi();
      const { text } = await sendRequest(new URL(path, api.url), {
        method,
        headers,
        body: JSON.stringify(body),
      });
      return text === '' ? undefined : JSON.parse(text);
    });
  }

  async createSession(sessionId: string): Promise<void> {
    const body = { exerciseId: 'air-squat', recordedAt: new Date().toISOString() };
    await this.request('PUT', `/api/sessions/${sessionId}`, body);
  }

  /** Returns the session once it is done, has failed, or has been refused for lack of quota. */
  waitForOutcome(sessionId: string): Promise<Session> {
    return waitUntil(
      `the outcome of session ${sessionId}`,
      async () => {
        const session = await this.request<Session>('GET', `/api/sessions/${sessionId}`);
        return ['done', 'failed', 'pending_upload'].includes(session.status) && session;
      },
      { intervalMs: POLL_INTERVAL_MS },
    );
  }

  async waitUntilDone(sessionId: string): Promise<Session> {
    const session = await this.waitForOutcome(sessionId);
    if (session.errorCode) throw new Error(`Session ${sessionId} ended with errorCode ${session.errorCode}`);
    return session;
  }
}
