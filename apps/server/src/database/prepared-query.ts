import type { Executor } from './database';

/**
 * Memoizes `prepare` per executor and per combination of `flags`, which select optional clauses. On a hot
 * path, building a query's SQL costs more than running it.
 */
export function definePreparedQuery<Query, Flags extends boolean[]>(
  prepare: (executor: Executor, ...flags: Flags) => Query,
): (executor: Executor, ...flags: Flags) => Query {
  const queriesByExecutor = new WeakMap<Executor, Record<string, Query>>();
  return (executor, ...flags) => {
    const queries = queriesByExecutor.get(executor) ?? {};
    queriesByExecutor.set(executor, queries);
    return (queries[flags.join()] ??= prepare(executor, ...flags));
  };
}
