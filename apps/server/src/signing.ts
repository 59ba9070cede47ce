import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** HMAC-SHA256 of `values`. `purpose` keeps a signature from being valid for any other use. */
export function signValues(settings: Settings, purpose: string, ...values: (string | number)[]): string {
  const message = JSON.stringify([purpose, ...values]);
  return createHmac('sha256', settings.SIGNING_SECRET).update(message).digest('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Compares in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(first)), Buffer.from(hashSecret(second)));
}
