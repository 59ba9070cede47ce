import { getAthleteVideo, type AthleteScript } from '@formcoach/athlete';
import type { CreateSessionBody, PaidPlan, Session, SignedUrl, SignInResponse } from '@formcoach/contract';
import type { BrowserContextOptions } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sendRequest } from '../cluster/http';
import { waitUntil } from '../cluster/wait-until';

const POLL_INTERVAL_MS = 100;

/** About 4 s of video, which keeps rendering and analysis short. */
export const SHORT_SET: AthleteScript = {
  exercise: 'air-squat',
  reps: ['valid', 'no_rep'],
  repDurationSec: 1.5,
  restSec: 0.2,
  leadInSec: 0.4,
};

export interface TestSetOptions extends Partial<CreateSessionBody> {
  /** Default: `SHORT_SET`. */
  script?: AthleteScript;
}

async function fetchJson<Body>(url: URL, init: RequestInit): Promise<Body> {
  const { text } = await sendRequest(url, init);
  return JSON.parse(text || 'null');
}

/** A new account on a dev server, which browser tests and benchmarks prepare through the HTTP API. */
export class TestAccount {
  constructor(
    readonly apiUrl: string,
    readonly userId: string,
    readonly email: string,
    readonly token: string,
  ) {}

  static async create(apiUrl: string): Promise<TestAccount> {
    const email = `athlete-${randomUUID().slice(0, 8)}@example.com`;
    const { account, token } = await fetchJson<SignInResponse>(new URL('/dev/sign-in', apiUrl), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ authSubject: `local:${email}`, email, timeZone: 'UTC' }),
    });
    return new TestAccount(apiUrl, account.user.id, email, token);
  }

  /** Returns the response's JSON body, and rejects on an error status. */
  sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    return fetchJson(new URL(path, this.apiUrl), {
      method,
      headers: { authorization: `Bearer ${this.token}`, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
  }

  /** Returns the browser storage of an app at `appUrl` that is signed in to this account. */
  getStorageState(appUrl: string): BrowserContextOptions['storageState'] {
    const credentials = {
      name: 'credentials.v1',
      value: JSON.stringify({ userId: this.userId, token: this.token }),
    };
    return { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage: [credentials] }] };
  }

  async grantPlan(plan: PaidPlan = 'monthly'): Promise<void> {
    await this.sendRequest('POST', '/dev/grant-plan', { plan });
  }

  /** Uploads a video of the drawn athlete and waits until its session is `done` or `failed`. */
  async analyzeSet({ script = SHORT_SET, ...details }: TestSetOptions = {}): Promise<Session> {
    const video = await readFile(await getAthleteVideo(script));
    const sessionPath = `/api/sessions/${randomUUID()}`;
    await this.sendRequest('PUT', sessionPath, {
      exerciseId: script.exercise,
      recordedAt: new Date().toISOString(),
      ...details,
    });

    const upload = await this.sendRequest<SignedUrl>('POST', `${sessionPath}/upload-url`, {
      sizeBytes: video.length,
    });
    await fetchJson(new URL(upload.url, this.apiUrl), {
      method: 'PATCH',
      headers: {
        'tus-resumable': '1.0.0',
        'upload-offset': '0',
        'content-type': 'application/offset+octet-stream',
      },
      body: video,
    });

    const findFinishedSession = async (): Promise<Session | false> => {
      const session = await this.sendRequest<Session>('GET', sessionPath);
      return ['done', 'failed'].includes(session.status) && session;
    };
    return waitUntil(`the analysis of ${sessionPath}`, findFinishedSession, { intervalMs: POLL_INTERVAL_MS });
  }
}
