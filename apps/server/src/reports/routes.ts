import { encodedPoseTrackSchema, repEditsBodySchema, reportSchema, sessionSchema } from '@formcoach/contract';
import { z } from 'zod';
import type { Api } from '../http/api-type';
import { sessionParamsSchema } from '../http/schemas';
import type { Services } from '../services';
import { getSessionKey } from '../sessions/get-session';
import { serializeSession } from '../sessions/serialize-session';
import { getReport, getStoredTracks } from './read-report';
import { saveRepEdits } from './save-rep-edits';

const reportParamsSchema = sessionParamsSchema.extend({ version: z.coerce.number().pipe(z.int32()) });

export function registerReportRoutes(api: Api, services: Services): void {
  api.get('/api/sessions/:id/reports/:version', {
    schema: {
      summary: 'Get a report, with rep edits applied',
      params: reportParamsSchema,
      response: { 200: reportSchema },
    },
    handler: (request) => getReport(services.database, getSessionKey(request), request.params.version),
  });

  api.get('/api/sessions/:id/reports/:version/pose-track', {
    schema: {
      summary: 'Get the pose track that a report was made from',
      params: reportParamsSchema,
      response: { 200: encodedPoseTrackSchema },
    },
    async handler(request) {
      const tracks = await getStoredTracks(services.database, getSessionKey(request), request.params.version);
      return tracks.poseTrack;
    },
  });

  api.put('/api/sessions/:id/rep-edits', {
    schema: {
      summary: 'Replace the overruled and struck reps',
      params: sessionParamsSchema,
      body: repEditsBodySchema,
      response: { 200: sessionSchema },
    },
    handler: (request) =>
      saveRepEdits(services, getSessionKey(request), request.body.repEdits).then(serializeSession),
  });
}
