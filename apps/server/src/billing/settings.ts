import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A path whose file is read and parsed with the settings, so that a bad file prevents the start. */
function createFileSchema<Content>(
  description: string,
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`Expected the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(parsePrivateKey),
});

export const appStoreEnvSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: createFileSchema('.p8 private key', parsePrivateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema('certificate', (bytes) => new X509Certificate(bytes).raw),
});

export const playStoreEnvSchema = z.object({
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('JSON service account key', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(bytes))),
  ),
  PLAY_PUSH_AUDIENCE: z.string(),
  PLAY_PUSH_SERVICE_ACCOUNT: z.email(),
});

export const billingEnvShape = {
  ...appStoreEnvSchema.partial().shape,
  ...playStoreEnvSchema.partial().shape,
};
