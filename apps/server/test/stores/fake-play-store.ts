import { PRODUCT_IDS } from '@formcoach/contract';
import { auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { fastify } from 'fastify';
import jwt from 'jsonwebtoken';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createPlayStoreGateway } from '../../src/billing/play-store';

const PACKAGE_NAME = 'com.example.formcoach';
const PUSH_AUDIENCE = 'formcoach-play-notifications';
const PUSH_SERVICE_ACCOUNT = 'push@example.com';
const ACCESS_TOKEN = 'test-access-token';
const KEY_ID = 'test-key';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

type SubscriptionState = androidpublisher_v3.Schema$SubscriptionPurchaseV2 & {
  lineItem?: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;
};

/** Serves the Play Developer API's subscription calls and Google's ID token keys on loopback. */
export async function startFakePlayStore() {
  const idTokenKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptionsByToken = new Map<string, ReturnType<typeof createSubscription>>();

  function createSubscription(initialState: SubscriptionState) {
    const purchaseToken = `token.${randomUUID()}`;
    const firstOrderId = `GPA.${randomUUID()}`;
    const subscription = {
      purchaseToken,
      firstOrderId,
      fetchStatusCode: 200,
      acknowledgeStatusCode: 204,
      /** Awaited after the state is read and before it is sent. */
      beforeResponse: async () => {},
      resource: {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: PRODUCT_IDS.monthly, latestSuccessfulOrderId: firstOrderId }],
      },
      update({ lineItem, ...fields }: SubscriptionState) {
        Object.assign(subscription.resource.lineItems[0], lineItem);
        Object.assign(subscription.resource, fields);
      },
      isAcknowledged: () =>
        subscription.resource.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      getPurchase: () => ({ store: 'play_store', purchaseToken }),
    };
    subscription.update(initialState);
    subscriptionsByToken.set(purchaseToken, subscription);
    return subscription;
  }

  function signIdToken(claims: object = {}, privateKey = idTokenKeyPair.privateKey): string {
    const defaultClaims = {
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_SERVICE_ACCOUNT,
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 3600,
    };
    return jwt.sign({ ...defaultClaims, ...claims }, privateKey, { algorithm: 'RS256', keyid: KEY_ID });
  }

  function buildPushBody(notification: object) {
    const json = JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification });
    return { message: { data: Buffer.from(json).toString('base64'), messageId: randomUUID() } };
  }

  const server = fastify();
  server.get('/certs', () => ({
    [KEY_ID]: idTokenKeyPair.publicKey.export({ type: 'spki', format: 'pem' }),
  }));
  server.all(`${PURCHASES_PATH}/*`, async ({ headers, url }, reply) => {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send();
    const [token, action] = url.split('/tokens/')[1].split(':');
    const subscription = subscriptionsByToken.get(token);
    if (!subscription) return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });

    if (action === 'acknowledge') {
      if (subscription.acknowledgeStatusCode === 204) {
        subscription.update({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
      }
      return reply.code(subscription.acknowledgeStatusCode).send();
    }
    const resource = structuredClone(subscription.resource);
    await subscription.beforeResponse();
    return reply
      .code(subscription.fetchStatusCode)
      .send(subscription.fetchStatusCode === 200 ? resource : {});
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const gateway = createPlayStoreGateway({
    packageName: PACKAGE_NAME,
    pushAudience: PUSH_AUDIENCE,
    pushServiceAccount: PUSH_SERVICE_ACCOUNT,
    rootUrl: url,
    authClient: new auth.OAuth2({
      credentials: { access_token: ACCESS_TOKEN },
      endpoints: { oauth2FederatedSignonPemCertsUrl: `${url}/certs` },
    }),
  });
  return { gateway, createSubscription, signIdToken, buildPushBody, close: () => server.close() };
}
