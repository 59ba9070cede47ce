import { getLocalDatabaseUrl } from '@formcoach/server/local-database';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { SetupError } from './setup-error';

const portSchema = z.coerce.number('a port number').int().min(1).max(65_535);

const devSettingsSchema = z.object({
  DATABASE_URL: z.string().default(() => getLocalDatabaseUrl('formcoach_dev')),
  MEDIA_DIRECTORY: z.string().default(fileURLToPath(new URL('../../.data/media', import.meta.url))),
  // The app connects to this address, so a wildcard cannot work.
  HOST: z
    .hostname('this computer’s LAN address, such as 192.168.1.20')
    .refine((host) => host !== '0.0.0.0', 'this computer’s LAN address, such as 192.168.1.20')
    .default('127.0.0.1'),
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

/** A blank variable counts as unset. */
export function parseDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const variables = Object.keys(devSettingsSchema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data: settings, error } = devSettingsSchema.safeParse(Object.fromEntries(variables));
  if (!settings) {
    const [issue] = error.issues;
    throw new SetupError(`${issue?.path.join('.')} is not valid: set it to ${issue?.message}.`);
  }
  if (settings.PORT === settings.APP_PORT) {
    throw new SetupError(`PORT and APP_PORT are both ${settings.PORT}: set one of them to another port.`);
  }
  return settings;
}
