import { z } from 'zod';

export const FREE_ANALYSES_PER_MONTH = 3;
export const SIGN_IN_CODE_LENGTH = 8;

/** Converts full-width characters, and removes the invisible marks that copied text can carry. */
function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter a valid e-mail address.'));

/** Accepts a code as it is pasted from an e-mail, with spaces or hyphens. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalizeTypedText(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`);

export const unitsSchema = z.enum(['kg', 'lb']);
export type Units = z.infer<typeof unitsSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  email: z.string(),
  coachMode: z.boolean(),
  units: unitsSchema,
  timeZone: z.string(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const paidPlanSchema = z.enum(['monthly', 'yearly']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

/** Subscription product ids, identical in App Store Connect and Play Console. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'formcoach.monthly',
  yearly: 'formcoach.yearly',
};

export const storeSchema = z.enum(['app_store', 'play_store']);
export type Store = z.infer<typeof storeSchema>;

export const entitlementSchema = z.object({
  userId: z.uuid(),
  plan: z.enum(['free', ...paidPlanSchema.options]),
  status: z.enum(['active', 'canceled', 'past_due']),
  /** End of paid access, grace period included. Equals `quotaResetsAt` on the free plan. */
  periodEnd: z.iso.datetime(),
  store: storeSchema.nullable(),
  analysesThisMonth: z.int(),
  /** Null means unlimited. */
  analysesRemaining: z.int().nullable(),
  quotaResetsAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({
  user: userSchema,
  entitlement: entitlementSchema,
  /** The server's current analyzer version, to compare with a report's. */
  analyzerVersion: z.int(),
  /** Stores whose purchases this server can verify. */
  availableStores: z.array(storeSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const requestCodeBodySchema = z.object({ email: emailSchema });
export const signInBodySchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  timeZone: z.string().max(64).default('UTC'),
});
export const signInResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const updateAccountBodySchema = userSchema.pick({ coachMode: true, units: true }).partial();
export type UpdateAccountBody = z.infer<typeof updateAccountBodySchema>;

export const pushTokenBodySchema = z.object({ pushToken: z.string().regex(/^[!-~]{1,200}$/) });

/** `purchaseToken` is the signed transaction (JWS) on iOS and the purchase token on Android. */
export const purchaseSchema = z.object({ store: storeSchema, purchaseToken: z.string().min(1).max(20_000) });
export type Purchase = z.infer<typeof purchaseSchema>;
export const restoreBodySchema = z.object({ purchases: z.array(purchaseSchema).max(20) });
