import type { Account, PaidPlan, SignInResponse } from '@formcoach/contract';
import type { AxiosInstance } from 'axios';
import type { IconName } from '../ui';

export interface EmailCodeChallenge {
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInResponse>;
}

/** Shows the forms for `challenge`. Resolves to null if the user cancels. */
export type SignInPrompt = (challenge: EmailCodeChallenge) => Promise<SignInResponse | null>;

export interface AuthProvider {
  /** Resolves to null if the user cancels. */
  signIn(showPrompt: SignInPrompt): Promise<SignInResponse | null>;
  /** Revokes `token` on the server. */
  signOut(token: string): Promise<void>;
}

export interface StorePlan {
  plan: PaidPlan;
  /** Formatted by the store for the user's storefront. */
  displayPrice: string;
  price: number;
}

export interface BillingCustomer {
  account: Account;
  /** Authenticated as `account`. */
  httpClient: AxiosInstance;
}

/** `pending` means that the store awaits a payment or a parent's approval. */
export type PurchaseOutcome = 'purchased' | 'canceled' | 'pending';

/** Every method resolves after the server has updated the entitlement. */
export interface BillingProvider {
  getPlans(customer: BillingCustomer): Promise<StorePlan[]>;
  purchase(plan: PaidPlan, customer: BillingCustomer): Promise<PurchaseOutcome>;
  restore(customer: BillingCustomer): Promise<void>;
  /** Reports purchases that were paid but never reached the server. Resolves to their count. */
  completeUnfinishedPurchases(customer: BillingCustomer): Promise<number>;
}

export interface SelectedVideo {
  /** File or blob URI of a temporary copy, which the app deletes after use. */
  uri: string;
  /** Null if this device cannot read the file; the server then checks the duration. */
  durationSec: number | null;
  /** Set by a source that knows which exercise the video shows. */
  exerciseId?: string;
}

/** A way to get a video on the Capture screen, besides the camera. */
export interface VideoSource {
  label: string;
  icon: IconName;
  /** Resolves to null if the user cancels. */
  selectVideo(): Promise<SelectedVideo | null>;
}

/** The dependencies that an entry point passes to `start`. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  auth: AuthProvider;
  billing: BillingProvider;
  videoSources: VideoSource[];
}
