import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { min } from 'date-fns';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { BillingError, type BillingErrorCode } from './billing-error';
import {
  findPlan,
  STORE_REQUEST_TIMEOUT_MS,
  type StoreGateway,
  type StoreSubscription,
} from './store-gateway';

/**
 * App Review and TestFlight purchase in the sandbox, so a production server accepts it. The library
 * skips signature checks in its other environments, which must never be listed here.
 */
const SIGNED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

const subscriptionIdPartsSchema = z.tuple([z.enum(SIGNED_ENVIRONMENTS), z.string()]);
const notificationBodySchema = z.object({ signedPayload: z.string() });

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Enables OCSP requests for the signing certificates. */
  enableOnlineChecks: boolean;
  ApiClient?: typeof AppStoreServerAPIClient;
}

function getSubscriptionId(transaction: JWSTransactionDecodedPayload): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`;
}

function getAccessPeriod(
  status: Status | undefined,
  { expiresDate = 0, revocationDate }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
  now: Date,
): Pick<StoreSubscription, 'status' | 'periodEnd'> {
  const elapsedPeriodEnd = min([expiresDate, now]);
  switch (revocationDate === undefined ? status : Status.REVOKED) {
    case Status.ACTIVE:
      return {
        status: autoRenewStatus === AutoRenewStatus.ON ? 'active' : 'canceled',
        periodEnd: new Date(expiresDate),
      };
    case Status.BILLING_GRACE_PERIOD:
      return { status: 'past_due', periodEnd: new Date(gracePeriodExpiresDate ?? expiresDate) };
    case Status.BILLING_RETRY:
      return { status: 'past_due', periodEnd: elapsedPeriodEnd };
    default:
      return { status: 'canceled', periodEnd: elapsedPeriodEnd };
  }
}

async function fetchLastTransaction(
  { privateKey, keyId, issuerId, bundleId, ApiClient = AppStoreServerAPIClient }: AppStoreOptions,
  subscriptionId: string,
): Promise<LastTransactionsItem | undefined> {
  const [environment, originalTransactionId] = subscriptionIdPartsSchema.parse(subscriptionId.split(':'));
  const client = new ApiClient(privateKey, keyId, issuerId, bundleId, environment);
  try {
    const { data: groups = [] } = await pTimeout(client.getAllSubscriptionStatuses(originalTransactionId), {
      milliseconds: STORE_REQUEST_TIMEOUT_MS,
    });
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    const cause =
      error instanceof APIException
        ? `App Store request failed: status ${error.httpStatusCode}, errorCode ${error.apiError}`
        : error;
    throw new BillingError('store_unavailable', cause);
  }
}

export function createAppStoreGateway(options: AppStoreOptions): StoreGateway {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const verifiers = SIGNED_ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId),
  );

  /** A verifier accepts one environment, and a payload's is known only after verification. */
  async function verifyPayload<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
    rejectionCode: BillingErrorCode,
  ): Promise<Payload> {
    const statusNames: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new BillingError('store_unavailable', 'OCSP request failed');
        }
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    throw new BillingError(rejectionCode, `JWS verification failed: ${statusNames.join(', ')}`);
  }

  function verifyTransaction(
    jws: string,
    rejectionCode: BillingErrorCode,
  ): Promise<JWSTransactionDecodedPayload> {
    return verifyPayload((verifier) => verifier.verifyAndDecodeTransaction(jws), rejectionCode);
  }

  return {
    async identifyPurchase(purchaseToken) {
      const transaction = await verifyTransaction(purchaseToken, 'purchase_invalid');
      if (!findPlan(transaction.productId)) throw new BillingError('purchase_invalid');
      return getSubscriptionId(transaction);
    },

    async readNotification({ body }) {
      const { data: notificationBody } = notificationBodySchema.safeParse(body);
      if (!notificationBody) throw new BillingError('notification_unauthenticated');
      const { data } = await verifyPayload(
        (verifier) => verifier.verifyAndDecodeNotification(notificationBody.signedPayload),
        'notification_unauthenticated',
      );
      if (!data?.signedTransactionInfo) return null;

      const transaction = await verifyTransaction(data.signedTransactionInfo, 'notification_unauthenticated');
      return findPlan(transaction.productId) ? { subscriptionId: getSubscriptionId(transaction) } : null;
    },

    async fetchSubscription(subscriptionId, now) {
      const { status, signedTransactionInfo, signedRenewalInfo } =
        (await fetchLastTransaction(options, subscriptionId)) ?? {};
      if (!signedTransactionInfo || !signedRenewalInfo) return 'unknown';

      const transaction = await verifyTransaction(signedTransactionInfo, 'store_unavailable');
      const renewalInfo = await verifyPayload(
        (verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
        'store_unavailable',
      );
      const plan = findPlan(transaction.productId);
      if (!plan) return 'unknown';

      return {
        plan,
        ...getAccessPeriod(status, transaction, renewalInfo, now),
        orderId: transaction.transactionId ?? null,
        purchaserId: transaction.appAccountToken ?? null,
        // A plan change keeps the `originalTransactionId`.
        replacedSubscriptionId: null,
      };
    },
  };
}
