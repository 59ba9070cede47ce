import { z } from 'zod';

/** OpenAPI `security` value of a route that needs no bearer token. Every other route requires one. */
export const NO_BEARER_TOKEN = [];

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

export const sessionParamsSchema = z.object({ id: z.uuid().toLowerCase() });
