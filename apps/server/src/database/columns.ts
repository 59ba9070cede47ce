import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A column with the precision of `Date`, so that a value compares equal after a round trip. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
