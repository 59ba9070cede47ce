import { APIError, AppStoreServerAPIClient, AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@formcoach/contract';
import { fastify } from 'fastify';
import jwt from 'jsonwebtoken';
import { createAppStoreGateway } from '../../src/billing/app-store';
import { createCertificateChain, generateEcKeyPair } from './certificate-chain';

const BUNDLE_ID = 'com.example.formcoach';
const APP_APPLE_ID = 1234;

interface SubscriptionState {
  status?: Status;
  transaction?: Record<string, unknown>;
  renewalInfo?: Record<string, unknown>;
}

/** Serves the App Store Server API's subscription statuses on loopback, signed by a test certificate chain. */
export async function startFakeAppStore() {
  const { rootCertificate, signPayload } = createCertificateChain();
  const apiKeyPair = generateEcKeyPair();
  const subscriptionsById = new Map<string, ReturnType<typeof createSubscription>>();

  function createSubscription(initialState: SubscriptionState) {
    const originalTransactionId = String(1000 + subscriptionsById.size);
    const subscription = {
      isUnavailable: false,
      status: Status.ACTIVE,
      transaction: {
        originalTransactionId,
        transactionId: originalTransactionId,
        bundleId: BUNDLE_ID,
        productId: PRODUCT_IDS.monthly,
        environment: 'Production',
      },
      renewalInfo: { autoRenewStatus: AutoRenewStatus.ON },
      update({ status, transaction, renewalInfo }: SubscriptionState) {
        subscription.status = status ?? subscription.status;
        Object.assign(subscription.transaction, transaction);
        Object.assign(subscription.renewalInfo, renewalInfo);
      },
      getPurchase: () => ({ store: 'app_store', purchaseToken: signPayload(subscription.transaction) }),
      buildNotification(notificationType: string) {
        const { environment } = subscription.transaction;
        const data = {
          environment,
          bundleId: BUNDLE_ID,
          appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
          status: subscription.status,
          signedTransactionInfo: signPayload(subscription.transaction),
        };
        return { notificationType, data };
      },
    };
    subscription.update(initialState);
    subscriptionsById.set(originalTransactionId, subscription);
    return subscription;
  }

  const server = fastify();
  server.get('/:environment/inApps/v1/subscriptions/:transactionId', ({ headers, params }, reply) => {
    jwt.verify(headers.authorization?.replace('Bearer ', ''), apiKeyPair.publicKey, {
      audience: 'appstoreconnect-v1',
    });
    const { environment, transactionId } = params as Record<string, string>;
    const subscription = subscriptionsById.get(transactionId);
    if (subscription?.transaction.environment !== environment) {
      return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    if (subscription.isUnavailable)
      return reply.code(500).send({ errorCode: APIError.GENERAL_INTERNAL_RETRYABLE });

    const lastTransaction = {
      originalTransactionId: transactionId,
      status: subscription.status,
      signedTransactionInfo: signPayload(subscription.transaction),
      signedRenewalInfo: signPayload({ ...subscription.renewalInfo, environment }),
    };
    return reply.send({ environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] });
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  class LoopbackApiClient extends AppStoreServerAPIClient {
    private readonly environmentUrl: string;

    constructor(signingKey, keyId, issuerId, bundleId, environment) {
      super(signingKey, keyId, issuerId, bundleId, environment);
      this.environmentUrl = `${url}/${environment}`;
    }

    protected override makeFetchRequest(path, _query, method, body, headers) {
      return fetch(this.environmentUrl + path, { method, body, headers });
    }
  }

  const gateway = createAppStoreGateway({
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    issuerId: 'test-issuer',
    keyId: 'test-key',
    privateKey: apiKeyPair.privateKey,
    rootCertificates: [rootCertificate],
    enableOnlineChecks: false,
    ApiClient: LoopbackApiClient,
  });
  return { gateway, createSubscription, signPayload, close: () => server.close() };
}
