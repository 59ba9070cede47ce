import type { UseQueryResult } from '@tanstack/react-query';
import { ConnectionError, getErrorMessage } from '../api/errors';

export type Resource<T> =
  | { status: 'ready'; data: T }
  | { status: 'loading'; data?: undefined }
  | { status: 'offline'; retry: () => void; data?: undefined }
  | { status: 'error'; message: string; retry: () => void; data?: undefined };

/** Available `data` is `ready` whatever the state of the `query` that refreshes it. */
export function createResource<T>(data: T | undefined, query: UseQueryResult<unknown>): Resource<T> {
  if (data !== undefined) return { status: 'ready', data };
  if (query.isFetching || !query.error) return { status: 'loading' };

  const retry = (): void => void query.refetch();
  return query.error instanceof ConnectionError
    ? { status: 'offline', retry }
    : { status: 'error', message: getErrorMessage(query.error), retry };
}
