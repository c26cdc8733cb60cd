import type { StoreState } from '../db/schema/subscriptions'

/** The fields that we use of the store's answer. The rest can hold personal data and is dropped. */
export interface StorePurchase {
  state: StoreState
  productId: string
  planId: string | null
  orderId: string | null
  expiresAt: Date | null
  autoRenews: boolean
  awaitsAcknowledgement: boolean
  linkedToken: string | null
  storeAccountId: string | null
}

export interface RefundPage {
  purchaseTokens: string[]
  nextPage?: string
}

/** Where purchases are made. Every call that fails throws a `StoreError`. */
export interface Store {
  read(purchaseToken: string): Promise<StorePurchase>
  acknowledge(purchaseToken: string, productId: string): Promise<void>
  stopRenewals(purchaseToken: string): Promise<void>
  listRefunds(since: Date, page?: string): Promise<RefundPage>
  /** Where she manages `productId`, or her subscriptions at large. May be relative to our own address. */
  manageUrl(storeAccountId: string, productId: string | null): string
}

export type StoreFault =
  /** The store does not know the token, or it is not for one of our products. */
  | 'invalid'
  /** The token is dead for good. */
  | 'gone'
  | 'unknown_state'
  /** Our credentials or package name are wrong. */
  | 'misconfigured'
  | 'over_quota'
  | 'unreachable'

/** Its message is for admins, in plain words, and never holds a token. */
export class StoreError extends Error {
  constructor(
    readonly fault: StoreFault,
    message: string,
  ) {
    super(message)
  }
}

/** Hands back a store's failure as a value, and lets any other error through. */
export const orFault = <Answer>(call: Promise<Answer>) =>
  call.catch((error: unknown) => {
    if (error instanceof StoreError) return error
    throw error
  })

/** Whether the store has had its last word on the token, so that asking again would not help. */
export const isFinal = (fault: StoreFault) => fault === 'invalid' || fault === 'gone'
