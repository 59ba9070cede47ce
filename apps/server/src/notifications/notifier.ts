import type { Session } from '@formcoach/contract';

/** Neither method rejects: a lost notification must not affect a report. */
export interface Notifier {
  /** Notifies the owner's devices that an analysis ended. It failed if `session.errorCode` is set. */
  notifySetFinished(session: Session): Promise<void>;
  /** Removes the push tokens that delivery receipts report as unregistered. */
  removeUnregisteredTokens(): Promise<void>;
}
