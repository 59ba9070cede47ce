import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../database/database';
import { NotFoundError } from '../http/api-error';
import type { Services } from '../services';
import { users, type UserRow } from './schema';

export interface LockedUser {
  services: Services;
  transaction: Transaction;
  user: UserRow;
  /** Defers a side effect that a rollback could not undo. Its failure is logged, not thrown. */
  runAfterCommit(effect: () => Promise<void> | void): void;
}

/**
 * Runs `callback` in a transaction that holds the user's row lock. Every change to a user's sessions, jobs
 * and quota takes this lock first. That makes the quota exact, commits revisions in order, and rules out
 * deadlocks.
 */
export async function runWithUserLock<Result>(
  services: Services,
  userId: string,
  callback: (locked: LockedUser) => Promise<Result>,
): Promise<Result> {
  const effects: (() => Promise<void> | void)[] = [];
  const result = await runTransaction(services.database, async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw new NotFoundError('This account no longer exists.');
    return callback({ services, transaction, user, runAfterCommit: (effect) => effects.push(effect) });
  });

  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      services.logger.error({ err: error, userId }, 'Post-commit effect failed');
    }
  }
  return result;
}
