import { reanalyzeBodySchema, sessionSchema } from '@formcoach/contract';
import type { Api } from '../http/api-type';
import { sessionParamsSchema } from '../http/schemas';
import type { Services } from '../services';
import { getSessionKey } from '../sessions/get-session';
import { serializeSession } from '../sessions/serialize-session';
import { reanalyzeSession, submitSession } from './queue-analysis';

export function registerAnalysisRoutes(api: Api, services: Services): void {
  api.post('/api/sessions/:id/submit', {
    schema: {
      summary: 'Queue a fully uploaded session, or retry a failed one',
      params: sessionParamsSchema,
      response: { 200: sessionSchema },
    },
    handler: (request) => submitSession(services, getSessionKey(request)).then(serializeSession),
  });

  api.post('/api/sessions/:id/reanalyses', {
    schema: {
      summary: 'Analyze the video again, optionally as another exercise or person',
      params: sessionParamsSchema,
      body: reanalyzeBodySchema,
      response: { 200: sessionSchema },
    },
    handler: (request) =>
      reanalyzeSession(services, getSessionKey(request), request.body).then(serializeSession),
  });
}
