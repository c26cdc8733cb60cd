import { z } from 'zod'
import { Instant, text, type Wire } from './fields'
import { DAY } from './time'

export const subscriptionStates = ['active', 'grace', 'on_hold', 'canceled', 'expired'] as const
export type SubscriptionState = (typeof subscriptionStates)[number]

export const reasons = [
  'never_subscribed',
  'payment_pending',
  'renewing',
  'ending',
  'payment_failed',
  'paused',
  'ended',
  'staff',
] as const
export type Reason = (typeof reasons)[number]

/** The longest that the phone trusts an open verdict without hearing it again. */
export const offlineAllowance = 3 * DAY

export const SubscriptionStatus = z.object({
  access: z.boolean(),
  state: z.enum(subscriptionStates).nullable(),
  reason: z.enum(reasons),
  productId: z.string().nullable(),
  /** The store's base plan, where monthly and yearly are one product. */
  planId: z.string().nullable(),
  expiresAt: Instant.nullable(),
  willRenew: z.boolean(),
  manageUrl: z.string().nullable(),
  /** Passed to the store when buying, so that the purchase is hers whoever sends its token. */
  storeAccountId: z.string(),
  /** The server's time, so that the phone can measure without trusting its own date. */
  decidedAt: Instant,
})
export type SubscriptionStatus = Wire<typeof SubscriptionStatus>

/** A refresh that cannot reach the store still answers, with the verdict unchanged. */
export const RefreshedStatus = SubscriptionStatus.extend({ storeAnswered: z.boolean() })
export type RefreshedStatus = Wire<typeof RefreshedStatus>

/** In bytes, since that is what an index on the token can run out of. */
const maxTokenSize = 2000

export const VerifyInput = z.object({
  purchaseToken: text(1, maxTokenSize).refine(
    (token) => new TextEncoder().encode(token).length <= maxTokenSize,
    `Use at most ${maxTokenSize} bytes`,
  ),
})

export const Plan = z.object({
  productId: z.string(),
  period: z.enum(['month', 'year']),
  /** As the store formats it for her. */
  price: z.string(),
  priceMicros: z.number(),
  currency: z.string(),
})
export type Plan = Wire<typeof Plan>

/** What `Billing` reports. Only the token is believed. */
export const Purchase = z.object({
  productId: z.string(),
  purchaseToken: z.string(),
  state: z.enum([...subscriptionStates, 'pending']),
  expiresAt: Instant.nullable(),
})
export type Purchase = Wire<typeof Purchase>
