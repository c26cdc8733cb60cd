import type { AppSettings } from '@wlj/contract/account'
import type { Plan, Purchase } from '@wlj/contract/subscription'
import { createLocalBilling } from './local-billing'

/** The phone's side of a store. Nothing it reports is believed: the server checks each token itself. */
export interface Billing {
  getPlans(): Promise<Plan[]>
  /** Resolves to null if she closes the store's sheet. */
  purchase(productId: string): Promise<Purchase | null>
  /** What the store account on this phone has paid for, or is still paying for. */
  restore(): Promise<Purchase[]>
  /** Reports purchases that change outside `purchase`. Returns the way to stop. */
  onChange(listener: (purchase: Purchase) => void): () => void
}

export type BillingContext = Pick<AppSettings, 'localStore'> & {
  /** Give this to the store when buying (Play's obfuscated account id), so the purchase is hers alone. */
  storeAccountId: string
}

/** The one place that picks a `Billing`. Null means that this build cannot sell. */
export const createBilling = ({ localStore }: BillingContext): Billing | null =>
  localStore ? createLocalBilling() : null
