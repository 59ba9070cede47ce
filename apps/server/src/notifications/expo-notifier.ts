import type { Session } from '@formcoach/contract';
import { subMinutes } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import { authTokens } from '../accounts/schema';
import type { Services } from '../services';
import type { Notifier } from './notifier';
import { pushTickets } from './schema';
import { composeSetMessage } from './set-message';

const REQUEST_TIMEOUT = { milliseconds: 10_000 };
/** Expo recommends this delay between sending a notification and reading its receipt. */
const RECEIPT_DELAY_MINUTES = 15;

export function createExpoNotifier(
  { database, logger, clock, settings }: Pick<Services, 'database' | 'logger' | 'clock' | 'settings'>,
  expo: Expo = new Expo({ accessToken: settings.EXPO_ACCESS_TOKEN }),
): Notifier {
  /** Omits the error's message, in which Expo quotes push tokens. */
  function logFailure({ name, code, statusCode }: NodeJS.ErrnoException & { statusCode?: number }): void {
    logger.warn({ type: name, code, statusCode }, 'Push service request failed');
  }

  async function findPushTokens(userId: string): Promise<string[]> {
    const devices = await database
      .selectDistinct({ pushToken: authTokens.pushToken })
      .from(authTokens)
      .where(and(eq(authTokens.userId, userId), gt(authTokens.expiresAt, clock.getCurrentTime())));
    return devices.map((device) => device.pushToken).filter(Expo.isExpoPushToken);
  }

  async function handleDeliveryError(pushToken: string, { details }: ExpoPushErrorReceipt): Promise<void> {
    if (details?.error === 'DeviceNotRegistered') {
      await database.update(authTokens).set({ pushToken: null }).where(eq(authTokens.pushToken, pushToken));
    } else {
      logger.warn({ reason: details?.error }, 'Push notification was not delivered');
    }
  }

  async function sendToDevice(session: Session, pushToken: string): Promise<void> {
    const message: ExpoPushMessage = {
      to: pushToken,
      ...composeSetMessage(session),
      data: { sessionId: session.id },
      sound: 'default',
      priority: 'high',
    };
    const [ticket] = await pTimeout(expo.sendPushNotificationsAsync([message]), REQUEST_TIMEOUT);
    if (ticket?.status === 'error') await handleDeliveryError(pushToken, ticket);
    if (ticket?.status === 'ok') {
      const sentAt = clock.getCurrentTime();
      await database.insert(pushTickets).values({ id: ticket.id, userId: session.userId, pushToken, sentAt });
    }
  }

  async function sendToAllDevices(session: Session): Promise<void> {
    // One request per device: Expo rejects a whole request whose tokens belong to different projects.
    const pushTokens = await findPushTokens(session.userId);
    await Promise.all(pushTokens.map((pushToken) => sendToDevice(session, pushToken).catch(logFailure)));
  }

  /** Reads each receipt once. A token whose receipt is missed is detected after its next notification. */
  async function processReceipts(): Promise<void> {
    const tickets = await database
      .delete(pushTickets)
      .where(lte(pushTickets.sentAt, subMinutes(clock.getCurrentTime(), RECEIPT_DELAY_MINUTES)))
      .returning();
    const pushTokenByTicketId = new Map(tickets.map((ticket) => [ticket.id, ticket.pushToken]));

    for (const ticketIds of expo.chunkPushNotificationReceiptIds([...pushTokenByTicketId.keys()])) {
      const receipts = await pTimeout(expo.getPushNotificationReceiptsAsync(ticketIds), REQUEST_TIMEOUT);
      for (const [ticketId, receipt] of Object.entries(receipts)) {
        const pushToken = pushTokenByTicketId.get(ticketId);
        if (pushToken && receipt.status === 'error') await handleDeliveryError(pushToken, receipt);
      }
    }
  }

  return {
    notifySetFinished: (session) => sendToAllDevices(session).catch(logFailure),
    removeUnregisteredTokens: () => processReceipts().catch(logFailure),
  };
}
