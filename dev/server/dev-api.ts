import { getAthleteVideo, SAMPLE_SET } from '@formcoach/athlete';
import { emailSchema, paidPlanSchema, signInBodySchema } from '@formcoach/contract';
import { buildApi, getAccount, NO_BEARER_TOKEN, signIn, type Api, type Services } from '@formcoach/server';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { grantPlan } from './grant-plan';

const devSignInBodySchema = z.object({
  authSubject: z.string().min(1),
  email: emailSchema,
  timeZone: signInBodySchema.shape.timeZone,
});
const grantPlanBodySchema = z.object({ plan: paidPlanSchema });

/** Builds the real API plus the routes that the dev app's stand-ins call. */
export async function buildDevApi(services: Services): Promise<Api> {
  const api = await buildApi(services);

  api.post('/dev/sign-in', { schema: { security: NO_BEARER_TOKEN, body: devSignInBodySchema } }, ({ body }) =>
    signIn(services, body),
  );

  api.post('/dev/grant-plan', { schema: { body: grantPlanBodySchema } }, async ({ user, body }) => {
    await grantPlan(services, user.id, body.plan);
    return getAccount(services, user);
  });

  api.get('/dev/sample-set.mp4', { schema: { security: NO_BEARER_TOKEN } }, async (_request, reply) => {
    const videoPath = await getAthleteVideo(SAMPLE_SET);
    return reply.type('video/mp4').send(await readFile(videoPath));
  });

  return api;
}
