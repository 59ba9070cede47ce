import type { z } from 'zod';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { appStoreEnvSchema, playStoreEnvSchema } from './settings';
import { STORE_REQUEST_TIMEOUT_MS, type StoreGateway, type Stores } from './store-gateway';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Returns whether all of a store's variables are set, and throws if only some are. */
function isStoreConfigured<Schema extends z.ZodObject>(
  settings: Settings,
  schema: Schema,
): settings is Settings & z.infer<Schema> {
  const names = Object.keys(schema.shape) as (keyof Settings)[];
  const missingNames = names.filter((name) => settings[name] === undefined);
  if (missingNames.length > 0 && missingNames.length < names.length) {
    throw new StartupError(`A store is partly configured. Also set ${missingNames.join(', ')}.`);
  }
  return missingNames.length === 0;
}

async function loadAppStore(settings: z.infer<typeof appStoreEnvSchema>): Promise<StoreGateway> {
  const { createAppStoreGateway } = await import('./app-store');
  return createAppStoreGateway({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APPLE_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_KEY_FILE,
    rootCertificates: [settings.APP_STORE_ROOT_CERTIFICATE_FILE],
    enableOnlineChecks: true,
  });
}

async function loadPlayStore(settings: z.infer<typeof playStoreEnvSchema>): Promise<StoreGateway> {
  const { auth } = await import('@googleapis/androidpublisher');
  const { createPlayStoreGateway } = await import('./play-store');
  return createPlayStoreGateway({
    packageName: settings.PLAY_PACKAGE_NAME,
    pushAudience: settings.PLAY_PUSH_AUDIENCE,
    pushServiceAccount: settings.PLAY_PUSH_SERVICE_ACCOUNT,
    // Unlike GoogleAuth, a JWT client never looks for default credentials or a metadata server.
    authClient: new auth.JWT({
      email: settings.PLAY_SERVICE_ACCOUNT_FILE.client_email,
      key: settings.PLAY_SERVICE_ACCOUNT_FILE.private_key,
      scopes: [PLAY_SCOPE],
      transporterOptions: { timeout: STORE_REQUEST_TIMEOUT_MS },
    }),
  });
}

/** Creates the configured stores' gateways. The libraries are large, so each loads only if it is needed. */
export async function createStores(settings: Settings): Promise<Stores> {
  const stores: Stores = {};
  if (isStoreConfigured(settings, appStoreEnvSchema)) stores.app_store = await loadAppStore(settings);
  if (isStoreConfigured(settings, playStoreEnvSchema)) stores.play_store = await loadPlayStore(settings);
  return stores;
}
