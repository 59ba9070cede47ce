import type { SignedUrl } from '@formcoach/contract';
import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { areSecretsEqual, signValues } from '../signing';

export const URL_LIFETIME_MINUTES = 15;

/** Also the path segment of the route that serves the URL. */
export type UrlPurpose = 'uploads' | 'videos' | 'frames';

/** The defaults make a missing signature a 403, like a wrong one. */
export const signatureQuerySchema = z.object({
  expires: z.string().default(''),
  signature: z.string().default(''),
});

export function createSignedUrl(
  { settings, clock }: Services,
  purpose: UrlPurpose,
  sessionId: string,
): SignedUrl {
  const expiresAt = addMinutes(clock.getCurrentTime(), URL_LIFETIME_MINUTES);
  const expires = String(expiresAt.getTime());
  const query = new URLSearchParams({
    expires,
    signature: signValues(settings, purpose, sessionId, expires),
  });
  return { url: `/api/${purpose}/${sessionId}?${query}`, expiresAt: expiresAt.toISOString() };
}

export function verifySignedUrl(
  { settings, clock }: Services,
  purpose: UrlPurpose,
  sessionId: string,
  { expires, signature }: z.infer<typeof signatureQuerySchema>,
): void {
  if (!areSecretsEqual(signature, signValues(settings, purpose, sessionId, expires))) {
    throw new ApiError(403, 'url_invalid', 'This link is not valid.');
  }
  if (Number(expires) <= clock.getCurrentTime().getTime()) {
    throw new ApiError(403, 'url_expired', 'This link has expired.');
  }
}
