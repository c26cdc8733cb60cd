import { z } from 'zod'
import type { StoreState } from '../../db/schema/subscriptions'
import { StoreError, type RefundPage, type StorePurchase } from '../../gate/store'

const states = new Map<string | undefined, StoreState>([
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'abandoned'],
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'canceled'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'on_hold'],
  ['SUBSCRIPTION_STATE_PAUSED', 'paused'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
])

const optionalText = z.string().nullish()

const LineItem = z.object({
  productId: z.string(),
  expiryTime: z.iso
    .datetime({ offset: true })
    .transform((time) => new Date(time))
    .nullish(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().nullish() }).nullish(),
  offerDetails: z.object({ basePlanId: optionalText }).nullish(),
  latestSuccessfulOrderId: optionalText,
})

const SubscriptionAnswer = z.object({
  subscriptionState: z.string().optional(),
  acknowledgementState: optionalText,
  linkedPurchaseToken: optionalText,
  latestOrderId: optionalText,
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: optionalText }).nullish(),
  lineItems: z.array(LineItem).min(1),
})

const VoidedAnswer = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: optionalText })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).nullish(),
})

const ErrorAnswer = z.object({
  error: z.object({ errors: z.array(z.object({ reason: optionalText })).default([]) }),
})

function parse<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(body)
  if (!result.success) throw new StoreError('unreachable', 'Play sent an answer that we cannot read')
  return result.data
}

/**
 * If Play does not say, we acknowledge: once too often costs a call, and once too seldom has her
 * purchase refunded. A pause starts only after a whole period, so by then it has been done.
 */
function awaitsAcknowledgement(said: string | null | undefined, state: StoreState) {
  if (said === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') return false
  return said === 'ACKNOWLEDGEMENT_STATE_PENDING' || state !== 'paused'
}

export function toPurchase(body: unknown, ourProductIds: string[]): StorePurchase {
  const answer = parse(SubscriptionAnswer, body)
  const items = answer.lineItems.filter((item) => ourProductIds.includes(item.productId))
  // A deferred plan change has two items, and the one that has not begun has no expiry.
  const [current] = items.toSorted((a, b) => (b.expiryTime?.getTime() ?? 0) - (a.expiryTime?.getTime() ?? 0))
  if (!current) throw new StoreError('invalid', 'The purchase is not one of our products')

  const state = states.get(answer.subscriptionState)
  if (!state) {
    throw new StoreError(
      'unknown_state',
      `Play reports a state that we do not know: ${answer.subscriptionState}`,
    )
  }
  return {
    state,
    productId: current.productId,
    planId: current.offerDetails?.basePlanId ?? null,
    orderId: current.latestSuccessfulOrderId ?? answer.latestOrderId ?? null,
    expiresAt: current.expiryTime ?? null,
    // In that change the current item stops and the next one renews, so she must not be locked between them.
    autoRenews: items.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    awaitsAcknowledgement: awaitsAcknowledgement(answer.acknowledgementState, state),
    linkedToken: answer.linkedPurchaseToken ?? null,
    storeAccountId: answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
  }
}

export function toRefundPage(body: unknown): RefundPage {
  const { voidedPurchases, tokenPagination } = parse(VoidedAnswer, body)
  return {
    purchaseTokens: voidedPurchases.flatMap(({ purchaseToken }) => purchaseToken ?? []),
    nextPage: tokenPagination?.nextPageToken,
  }
}

export function toError(status: number, body: unknown): StoreError {
  const google = ErrorAnswer.safeParse(body).data
  const reason = google?.error.errors[0]?.reason ?? ''

  if (status === 429 || /(limit|quota)Exceeded$/i.test(reason)) {
    return new StoreError('over_quota', 'We have used up our quota at Play')
  }
  if (status === 401 || status === 403)
    return new StoreError('misconfigured', 'Play refuses our service account')
  if (reason === 'applicationNotFound')
    return new StoreError('misconfigured', 'Play does not know our package name')
  // Only Google's own word condemns a token. A bare 404 could be any proxy's.
  if (google && status === 410) return new StoreError('gone', 'Play says that the token is dead')
  if (google && (status === 400 || status === 404))
    return new StoreError('invalid', 'Play does not accept the token')
  return new StoreError('unreachable', `Play answered with status ${status}`)
}
