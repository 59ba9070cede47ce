import { SIGN_IN_CODE_LENGTH } from '@formcoach/contract';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { runTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { areSecretsEqual, signValues } from '../signing';
import type { Mail } from './mailer';
import { signInCodes } from './schema';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** The window is short because anyone can exhaust it for any address. */
const CODE_SEND_LIMIT: RateLimit = {
  name: 'code-sends',
  maxCount: 5,
  windowSec: 15 * 60,
  reason: 'Too many codes were sent to this address.',
};

function hashCode({ settings }: Services, email: string, code: string): string {
  return signValues(settings, 'sign-in-code', email, code);
}

function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Form Coach sign-in code',
    text: [
      `Your Form Coach sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** Replaces the address's code. It never reads `users`, so known and unknown addresses behave alike. */
export async function sendSignInCode(services: Services, email: string): Promise<void> {
  const { database, clock, mailer, settings } = services;
  await enforceRateLimit(services, CODE_SEND_LIMIT, signValues(settings, 'rate-limit', email));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(clock.getCurrentTime(), CODE_LIFETIME_MINUTES);
  const row = { email, codeHash: hashCode(services, email, code), attemptCount: 0, expiresAt };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });

  try {
    await mailer.sendMail(composeCodeMail(email, code));
  } catch (error) {
    // The cause is logged, and an SMTP server quotes the address that it rejects.
    const cause = String(error).replaceAll(email, '[recipient]');
    const message = 'We could not send the e-mail. Check the address and try again.';
    throw new ApiError(503, 'mail_failed', message, { cause });
  }
}

/** Consumes the code. A wrong, expired, used or never requested code gives the same error. */
export async function redeemSignInCode(services: Services, email: string, code: string): Promise<void> {
  const isRedeemed = await runTransaction(services.database, async (transaction) => {
    // The row lock of this update serializes concurrent attempts.
    const [row] = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.expiresAt, services.clock.getCurrentTime()),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        ),
      )
      .returning();
    if (!row || !areSecretsEqual(row.codeHash, hashCode(services, email, code))) return false;

    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    return true;
  });
  if (!isRedeemed) {
    throw new ApiError(
      400,
      'invalid_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
}
