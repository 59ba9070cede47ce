import { z } from 'zod';

/** Body of every non-2xx JSON response, and of a command-line refusal. `message` is user-facing. */
export const apiErrorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
