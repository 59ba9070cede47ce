import { exportQuerySchema } from '@formcoach/contract';
import type { Api } from '../http/api-type';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { readSets } from './read-sets';
import { writeCsv } from './write-csv';
import { writeJson } from './write-json';

/** An export reads every report of the account. */
const EXPORT_LIMIT: RateLimit = {
  name: 'export',
  maxCount: 30,
  windowSec: 3600,
  reason: 'Too many exports.',
};

export function registerExportRoutes(api: Api, services: Services): void {
  api.get(
    '/api/export',
    { schema: { summary: 'Download all sets and reps', querystring: exportQuerySchema } },
    async ({ user, query }, reply) => {
      await enforceRateLimit(services, EXPORT_LIMIT, user.id);
      const sets = readSets(services.database, user.id);
      reply.header('content-disposition', `attachment; filename="form-coach-sets.${query.format}"`);
      return query.format === 'csv'
        ? reply.type('text/csv; charset=utf-8').send(writeCsv(sets, user))
        : reply.type('application/json; charset=utf-8').send(writeJson(sets));
    },
  );
}
