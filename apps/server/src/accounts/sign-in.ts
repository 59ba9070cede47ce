import type { SignInResponse } from '@formcoach/contract';
import assert from 'node:assert';
import type { Services } from '../services';
import { getAccount } from './account';
import { createAuthToken } from './auth-tokens';
import { users } from './schema';

export interface VerifiedIdentity {
  authSubject: string;
  email: string;
  timeZone: string;
}

/** A device may report a zone that the server's ICU data lacks, which must not block its sign-in. */
function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

/** Issues a token for `identity`. The first sign-in creates the account and fixes its time zone. */
export async function signIn(services: Services, identity: VerifiedIdentity): Promise<SignInResponse> {
  const { authSubject, email } = identity;
  const timeZone = resolveTimeZone(identity.timeZone);
  const [user] = await services.database
    .insert(users)
    .values({ authSubject, email, timeZone, createdAt: services.clock.getCurrentTime() })
    .onConflictDoUpdate({ target: users.authSubject, set: { email } })
    .returning();
  assert(user);
  return { token: await createAuthToken(services, user.id), account: await getAccount(services, user) };
}
