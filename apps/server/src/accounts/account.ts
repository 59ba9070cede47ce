import { ANALYZER_VERSION } from '@formcoach/coach';
import { storeSchema, type Account, type UpdateAccountBody } from '@formcoach/contract';
import { eq } from 'drizzle-orm';
import { cancelJobs } from '../jobs/enqueue-job';
import { jobs } from '../jobs/schema';
import { getUserDirectoryKey } from '../media/media-keys';
import { scheduleMediaRemoval } from '../media/media-removal';
import { getEntitlement } from '../quota/entitlement';
import type { Services } from '../services';
import { signInCodes, users, type UserRow } from './schema';
import { runWithUserLock } from './user-lock';

export async function getAccount({ database, clock, stores }: Services, user: UserRow): Promise<Account> {
  const { id, authSubject, email, coachMode, units, timeZone, createdAt } = user;
  return {
    user: { id, authSubject, email, coachMode, units, timeZone, createdAt: createdAt.toISOString() },
    entitlement: await getEntitlement(database, user, clock.getCurrentTime()),
    analyzerVersion: ANALYZER_VERSION,
    availableStores: storeSchema.options.filter((store) => stores[store]),
  };
}

export function updateUser(services: Services, userId: string, body: UpdateAccountBody): Promise<UserRow> {
  return runWithUserLock(services, userId, async ({ transaction, user }) => {
    const { coachMode = user.coachMode, units = user.units } = body;
    await transaction.update(users).set({ coachMode, units }).where(eq(users.id, userId));
    return { ...user, coachMode, units };
  });
}

export function deleteAccount(services: Services, userId: string): Promise<void> {
  return runWithUserLock(services, userId, async (locked) => {
    await cancelJobs(locked, eq(jobs.userId, userId));
    await locked.transaction.delete(signInCodes).where(eq(signInCodes.email, locked.user.email));
    await locked.transaction.delete(users).where(eq(users.id, userId));
    await scheduleMediaRemoval(locked, [getUserDirectoryKey(userId)]);
  });
}
