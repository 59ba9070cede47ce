import type { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { BillingError } from './billing-error';
import type { StoreNotification, StoreNotificationRequest } from './store-gateway';

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string(), orderId: z.string() }).optional(),
});

export interface PlayNotificationOptions {
  packageName: string;
  authClient: InstanceType<typeof auth.OAuth2>;
  /** The audience and service account that the Pub/Sub push subscription authenticates with. */
  pushAudience: string;
  pushServiceAccount: string;
}

/** Any Google account can obtain an ID token for any audience, so the `email` claim is checked too. */
async function isPushAuthentic(
  authorization: string | undefined,
  { authClient, pushAudience, pushServiceAccount }: PlayNotificationOptions,
): Promise<boolean> {
  const idToken = authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!idToken) return false;
  try {
    const claims = (await authClient.verifyIdToken({ idToken, audience: pushAudience })).getPayload();
    return claims?.email === pushServiceAccount && claims.email_verified === true;
  } catch {
    // The error is dropped because its message contains the token.
    return false;
  }
}

function parseDeveloperNotification(body: unknown): z.infer<typeof developerNotificationSchema> {
  try {
    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    return developerNotificationSchema.parse(JSON.parse(json));
  } catch {
    throw new BillingError('notification_malformed');
  }
}

/** Reads a real-time developer notification from a Pub/Sub push request. */
export async function readPlayNotification(
  { authorization, body }: StoreNotificationRequest,
  options: PlayNotificationOptions,
): Promise<StoreNotification | null> {
  if (!(await isPushAuthentic(authorization, options)))
    throw new BillingError('notification_unauthenticated');

  const { packageName, subscriptionNotification, voidedPurchaseNotification } =
    parseDeveloperNotification(body);
  if (packageName !== options.packageName) return null;
  if (voidedPurchaseNotification) {
    const { purchaseToken, orderId } = voidedPurchaseNotification;
    return { subscriptionId: purchaseToken, refundedOrderId: orderId };
  }
  return subscriptionNotification ? { subscriptionId: subscriptionNotification.purchaseToken } : null;
}
