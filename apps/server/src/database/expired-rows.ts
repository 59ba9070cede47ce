import { lte } from 'drizzle-orm';
import { authTokens, signInCodes } from '../accounts/schema';
import { rateLimitWindows } from '../rate-limits/schema';
import type { Services } from '../services';

export async function deleteExpiredRows({ database, clock }: Services): Promise<void> {
  for (const table of [authTokens, signInCodes, rateLimitWindows]) {
    await database.delete(table).where(lte(table.expiresAt, clock.getCurrentTime()));
  }
}
