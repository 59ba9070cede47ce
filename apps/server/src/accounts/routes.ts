import {
  accountSchema,
  pushTokenBodySchema,
  requestCodeBodySchema,
  signInBodySchema,
  signInResponseSchema,
  updateAccountBodySchema,
} from '@formcoach/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api-type';
import { getBearerToken } from '../http/authentication';
import { NO_BEARER_TOKEN, NO_CONTENT_RESPONSE } from '../http/schemas';
import { getClientNetwork } from '../rate-limits/client-network';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { deleteAccount, getAccount, updateUser } from './account';
import { revokeAuthToken, savePushToken } from './auth-tokens';
import { signIn } from './sign-in';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes';

export function registerAuthRoutes(api: Api, services: Services): void {
  async function limitSignInRequests(request: FastifyRequest): Promise<void> {
    const maxCount = services.settings.RATE_LIMIT_SIGN_INS_PER_HOUR;
    await enforceRateLimit(
      services,
      { name: 'sign-ins', maxCount, windowSec: 60 * 60 },
      getClientNetwork(request.ip),
    );
  }

  api.post('/api/auth/codes', {
    schema: {
      summary: 'E-mail a sign-in code',
      security: NO_BEARER_TOKEN,
      body: requestCodeBodySchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler(request, reply) {
      await limitSignInRequests(request);
      await sendSignInCode(services, request.body.email);
      return reply.status(204).send();
    },
  });

  api.post('/api/auth/tokens', {
    schema: {
      summary: 'Exchange a sign-in code for a bearer token',
      security: NO_BEARER_TOKEN,
      body: signInBodySchema,
      response: { 200: signInResponseSchema },
    },
    async handler(request) {
      const { email, code, timeZone } = request.body;
      await limitSignInRequests(request);
      await redeemSignInCode(services, email, code);
      return signIn(services, { authSubject: `email:${email}`, email, timeZone });
    },
  });

  api.delete('/api/auth/token', {
    schema: { summary: 'Sign out this device', response: NO_CONTENT_RESPONSE },
    async handler(request, reply) {
      await revokeAuthToken(services, getBearerToken(request));
      return reply.status(204).send();
    },
  });
}

export function registerAccountRoutes(api: Api, services: Services): void {
  api.get('/api/account', {
    schema: { summary: 'Get the user and entitlement', response: { 200: accountSchema } },
    handler: (request) => getAccount(services, request.user),
  });

  api.patch('/api/account', {
    schema: {
      summary: 'Change coach mode or units',
      body: updateAccountBodySchema,
      response: { 200: accountSchema },
    },
    handler: async ({ user, body }) => getAccount(services, await updateUser(services, user.id, body)),
  });

  api.delete('/api/account', {
    schema: { summary: 'Delete the account with all its videos and reports', response: NO_CONTENT_RESPONSE },
    async handler(request, reply) {
      await deleteAccount(services, request.user.id);
      return reply.status(204).send();
    },
  });

  api.put('/api/account/push-token', {
    schema: {
      summary: 'Register this device for push notifications',
      body: pushTokenBodySchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler(request, reply) {
      await savePushToken(services, getBearerToken(request), request.body.pushToken);
      return reply.status(204).send();
    },
  });
}
