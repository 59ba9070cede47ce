import { addDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { runTransaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { Services } from '../services';
import { hashSecret } from '../signing';
import { authTokens, users, type UserRow } from './schema';

const TOKEN_LENGTH_BYTES = 32;
const TOKEN_LIFETIME_DAYS = 180;
const TOKEN_RENEWAL_INTERVAL_DAYS = 7;

const getTokenQuery = definePreparedQuery((executor) =>
  executor
    .select({ user: users, expiresAt: authTokens.expiresAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_auth_token'),
);

export async function createAuthToken({ database, clock }: Services, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  const expiresAt = addDays(clock.getCurrentTime(), TOKEN_LIFETIME_DAYS);
  await database.insert(authTokens).values({ tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

/** Returns the token's user and extends its lifetime, so that only an unused token expires. */
export async function verifyAuthToken({ database, clock }: Services, token: string): Promise<UserRow | null> {
  const now = clock.getCurrentTime();
  const tokenHash = hashSecret(token);
  const [row] = await getTokenQuery(database).execute({ tokenHash });
  if (!row || row.expiresAt <= now) return null;

  const expiresAt = addDays(now, TOKEN_LIFETIME_DAYS);
  if (expiresAt > addDays(row.expiresAt, TOKEN_RENEWAL_INTERVAL_DAYS)) {
    await database.update(authTokens).set({ expiresAt }).where(eq(authTokens.tokenHash, tokenHash));
  }
  return row.user;
}

export async function revokeAuthToken({ database }: Services, token: string): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, hashSecret(token)));
}

/** A device notifies only the account that registered it last, even if an earlier one signed out offline. */
export async function savePushToken({ database }: Services, token: string, pushToken: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.update(authTokens).set({ pushToken: null }).where(eq(authTokens.pushToken, pushToken));
    await transaction
      .update(authTokens)
      .set({ pushToken })
      .where(eq(authTokens.tokenHash, hashSecret(token)));
  });
}
