import { hasHttpStatus } from '../api/errors';
import { deleteSecret, readSecret, writeSecret } from '../platform/secret-storage';
import type { AuthProvider } from '../services/services';

const CREDENTIALS_KEY = 'credentials.v1';
const TOKENS_TO_REVOKE_KEY = 'tokens-to-revoke.v1';

export interface Credentials {
  userId: string;
  token: string;
}

export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse((await readSecret(CREDENTIALS_KEY)) ?? 'null');
}

export function writeCredentials(credentials: Credentials): Promise<void> {
  return writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(): Promise<void> {
  return deleteSecret(CREDENTIALS_KEY);
}

async function readTokensToRevoke(): Promise<string[]> {
  return JSON.parse((await readSecret(TOKENS_TO_REVOKE_KEY)) ?? '[]');
}

/** Stores `token` until it is revoked, so that an offline sign-out still stops its push notifications. */
export async function scheduleRevocation(token: string): Promise<void> {
  await writeSecret(TOKENS_TO_REVOKE_KEY, JSON.stringify([...(await readTokensToRevoke()), token]));
}

/** A token that cannot be revoked now stays scheduled. */
export async function revokeScheduledTokens(auth: AuthProvider): Promise<void> {
  for (const token of await readTokensToRevoke()) {
    try {
      await auth.signOut(token);
    } catch (error) {
      if (!hasHttpStatus(error, 401)) continue;
    }
    const remainingTokens = (await readTokensToRevoke()).filter((other) => other !== token);
    await writeSecret(TOKENS_TO_REVOKE_KEY, JSON.stringify(remainingTokens));
  }
}
