import pRetry from 'p-retry';

const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_OPTIONS = { retries: 100, minTimeout: 200, maxTimeout: 2000 };

export class ResponseError extends Error {
  override readonly name = 'ResponseError';
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ResponseError && error.status === status;
}

/** Sends one request, and throws a `ResponseError` unless the status is 2xx. */
export async function sendRequest(url: URL, init: RequestInit): Promise<{ headers: Headers; text: string }> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const text = await response.text();
  if (!response.ok) {
    throw new ResponseError(response.status, `${init.method} ${url.pathname}: ${response.status} ${text}`);
  }
  return { headers: response.headers, text };
}

/** Retries `operation` with backoff after any error but a 4xx `ResponseError`. */
export function retryTransientErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    ...RETRY_OPTIONS,
    shouldRetry: (error) => !(error instanceof ResponseError && error.status < 500),
  });
}
