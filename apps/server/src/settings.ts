import { z } from 'zod';
import { billingEnvShape } from './billing/settings';
import { resolvePackagePath } from './package-path';
import { StartupError } from './startup-error';

const positiveIntegerSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65_535);
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or CIDR range',
});
const commaSeparatedSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  SIGNING_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),

  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  WORKER_PORT: portSchema.optional(),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(originSchema)).default([]),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(addressRangeSchema)).default([]),
  WEB_APP_DIRECTORY: z.string().default(resolvePackagePath('../mobile/dist')),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(2).default(10),

  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z.string().min(16).optional(),

  ANALYSIS_THREAD_COUNT: positiveIntegerSchema.optional(),
  MODEL_DIRECTORY: z.string().optional(),

  RATE_LIMIT_READS_PER_MINUTE: positiveIntegerSchema.default(12_000),
  RATE_LIMIT_WRITES_PER_MINUTE: positiveIntegerSchema.default(600),
  RATE_LIMIT_SIGN_INS_PER_HOUR: positiveIntegerSchema.default(200),

  EXPO_ACCESS_TOKEN: z.string().optional(),
  ...billingEnvShape,
});

export const SETTING_NAMES = settingsSchema.keyof().options;

/** Validated environment variables, under their own names. */
export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. The error names each invalid variable and never its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
