import { apiErrorSchema } from '@formcoach/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay, isIdempotentRequestError } from 'axios-retry';
import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 3;

interface HttpClientOptions {
  token?: string;
  /** Called when the server rejects `token`. */
  onUnauthorized?: () => void;
}

function createConnectionError(): ConnectionError {
  return new ConnectionError(
    onlineManager.isOnline()
      ? 'Can’t reach the server. Try again in a moment.'
      : 'You’re offline. Connect and try again.',
  );
}

/** Requests reject with `ApiError` or `ConnectionError`. Idempotent ones are retried with backoff. */
export function createHttpClient(
  apiUrl: string,
  { token, onUnauthorized }: HttpClientOptions = {},
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  axiosRetry(httpClient, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: (error) => onlineManager.isOnline() && isIdempotentRequestError(error),
  });

  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw createConnectionError();
    if (error.response.status === 401) onUnauthorized?.();
    const body = apiErrorSchema.safeParse(error.response.data).data;
    throw new ApiError(error.response.status, body?.error.code, body?.error.message);
  });

  return httpClient;
}
