import {
  createSessionBodySchema,
  progressQuerySchema,
  progressSeriesSchema,
  sessionChangesQuerySchema,
  sessionChangesSchema,
  sessionListQuerySchema,
  sessionPageSchema,
  sessionSchema,
  updateSessionBodySchema,
} from '@formcoach/contract';
import type { Api } from '../http/api-type';
import { NO_CONTENT_RESPONSE, sessionParamsSchema } from '../http/schemas';
import type { Services } from '../services';
import { listSessionChanges } from './change-feed';
import { deleteSession } from './delete-session';
import { getOwnedSession, getSessionKey } from './get-session';
import { listSessions } from './history';
import { getProgressSeries } from './progress-series';
import { createSession, editSession } from './save-session';
import { serializeSession } from './serialize-session';

export function registerSessionRoutes(api: Api, services: Services): void {
  api.put('/api/sessions/:id', {
    schema: {
      summary: 'Create a session under a client-generated id',
      params: sessionParamsSchema,
      body: createSessionBodySchema,
      response: { 200: sessionSchema },
    },
    handler: (request) =>
      createSession(services, getSessionKey(request), request.body).then(serializeSession),
  });

  api.get('/api/sessions/:id', {
    schema: { summary: 'Get a session', params: sessionParamsSchema, response: { 200: sessionSchema } },
    handler: (request) => getOwnedSession(services.database, getSessionKey(request)).then(serializeSession),
  });

  api.patch('/api/sessions/:id', {
    schema: {
      summary: 'Change the load or athlete label',
      params: sessionParamsSchema,
      body: updateSessionBodySchema,
      response: { 200: sessionSchema },
    },
    handler: (request) => editSession(services, getSessionKey(request), request.body).then(serializeSession),
  });

  api.delete('/api/sessions/:id', {
    schema: {
      summary: 'Delete a session with its video and reports',
      params: sessionParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler(request, reply) {
      await deleteSession(services, getSessionKey(request));
      return reply.status(204).send();
    },
  });
}

export function registerHistoryRoutes(api: Api, { database }: Services): void {
  api.get('/api/sessions', {
    schema: {
      summary: 'List sessions, newest first',
      querystring: sessionListQuerySchema,
      response: { 200: sessionPageSchema },
    },
    handler: ({ user, query }) => listSessions(database, user.id, query),
  });

  api.get('/api/session-changes', {
    schema: {
      summary: 'List the sessions that changed or were deleted after a revision',
      querystring: sessionChangesQuerySchema,
      response: { 200: sessionChangesSchema },
    },
    handler: ({ user, query }) => listSessionChanges(database, user, query.sinceRevision),
  });

  api.get('/api/progress', {
    schema: {
      summary: 'Get score and load over time for one exercise',
      querystring: progressQuerySchema,
      response: { 200: progressSeriesSchema },
    },
    handler: ({ user, query }) => getProgressSeries(database, user.id, query),
  });
}
