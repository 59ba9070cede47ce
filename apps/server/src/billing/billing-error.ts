import { ApiError } from '../http/api-error';

const BILLING_ERRORS = {
  store_not_configured: [501, 'Subscriptions from this store are not set up on this server.'],
  store_unavailable: [
    503,
    'The store can’t be reached. Your purchase is safe: tap Restore in a few minutes.',
  ],
  purchase_invalid: [422, 'The store did not confirm this purchase.'],
  purchase_pending: [409, 'Your payment is pending. Your plan starts when the store confirms it.'],
  notification_unauthenticated: [401, 'The notification is not signed by the store.'],
  notification_malformed: [400, 'The notification is not in the store’s format.'],
} as const;
export type BillingErrorCode = keyof typeof BILLING_ERRORS;

export class BillingError extends ApiError {
  override readonly name = 'BillingError';
  declare readonly code: BillingErrorCode;

  /** `cause` is logged, so it must not contain a token. */
  constructor(code: BillingErrorCode, cause?: unknown) {
    const [statusCode, message] = BILLING_ERRORS[code];
    super(statusCode, code, message);
    this.cause = cause;
  }
}
