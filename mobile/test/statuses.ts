import type { SubscriptionStatus } from '@wlj/contract/subscription'
import { DAY } from '@wlj/contract/time'

export const serverNow = Date.parse('2027-03-01T12:00:00Z')

/** The rows of the gate's state table, as the server reports them. */
const rows = {
  never_subscribed: { access: false, state: null, reason: 'never_subscribed' },
  payment_pending: { access: false, state: null, reason: 'payment_pending' },
  renewing: { access: true, state: 'active', reason: 'renewing' },
  ending: { access: true, state: 'active', reason: 'ending' },
  grace: { access: true, state: 'grace', reason: 'payment_failed' },
  on_hold: { access: false, state: 'on_hold', reason: 'payment_failed' },
  paused: { access: false, state: 'on_hold', reason: 'paused' },
  ended: { access: false, state: 'expired', reason: 'ended' },
  staff: { access: true, state: null, reason: 'staff' },
} as const

export type Row = keyof typeof rows

export const statusOf = (row: Row, { paidFor = 30 * DAY, at = serverNow } = {}): SubscriptionStatus => ({
  ...rows[row],
  productId: 'monthly',
  planId: null,
  expiresAt: new Date(at + paidFor).toISOString(),
  willRenew: row === 'renewing',
  manageUrl: 'https://store.test/manage',
  storeAccountId: 'her-store-account',
  decidedAt: new Date(at).toISOString(),
})
