import type { Executor } from './database';

/** Memoizes `prepare` per executor. On a hot path, building a query's SQL costs more than running it. */
export function definePreparedQuery<Query>(
  prepare: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepare(executor);
    queries.set(executor, query);
    return query;
  };
}
