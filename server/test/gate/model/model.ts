import { DAY, HOUR, MINUTE } from '@wlj/contract/time'

/**
 * The gate's rules, written again from the documentation and sharing no code with the server.
 * A purchase is `{token, buyer, linked, truth, changedAt, sentAt, heard, askedAt}`: `truth` is
 * what the store would say now, and `heard` what it said to the latest question that it answered.
 */

const waitsForRenewal = ({ state, renews }) => state === 'IN_GRACE_PERIOD' || (state === 'ACTIVE' && renews)
const isPaid = (terms) => terms && !terms.state.startsWith('PENDING')

function grants(terms, now) {
  if (!terms || !['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].includes(terms.state)) return false
  return now < terms.expiry + (waitsForRenewal(terms) ? DAY : 0)
}

/** Whether she is open by `source`, which is `heard` or `truth`, counting the purchases that were sent to us. */
export function isOpenBy(source, purchases, woman, now) {
  const sent = purchases.filter((purchase) => purchase.sentAt)
  const replaced = ({ token }) => sent.some((other) => other.linked === token && isPaid(other[source]))
  return sent.some(
    (purchase) => purchase.buyer === woman && !replaced(purchase) && grants(purchase[source], now),
  )
}

/** After one of her requests: an overdue row must have been asked about within the minute. */
export const isOwedAnExpiryCheck = (purchase, purchases, now) =>
  purchase.heard &&
  waitsForRenewal(purchase.heard) &&
  now >= purchase.heard.expiry &&
  !purchases.some((other) => other.linked === purchase.token && isPaid(other.heard)) &&
  now - purchase.askedAt > MINUTE

/** After the tasks have run: the bounds that a purchase has outlived, given how long the store has been up. */
export function brokenBounds(purchase, { now, upFor, acknowledged }) {
  if (!purchase.sentAt) return []
  const { truth, heard } = purchase
  const stale =
    ['state', 'expiry', 'renews'].some((key) => heard?.[key] !== truth[key]) && heard?.state !== 'EXPIRED'
  const waited = (since, bound) => now - since > bound && upFor > Math.min(bound, HOUR)
  const givenUp = !heard && now - purchase.sentAt > 3 * DAY

  return [
    !heard &&
      !givenUp &&
      waited(purchase.sentAt, HOUR) &&
      'a token that was sent is verified within the hour',
    heard && stale && waited(purchase.changedAt, DAY) && 'a change is noticed within a day',
    heard &&
      stale &&
      truth.refunded &&
      waited(purchase.changedAt, 5 * MINUTE) &&
      'a refund is noticed in five minutes',
    isPaid(heard) &&
      heard.state !== 'EXPIRED' &&
      !acknowledged &&
      upFor > 15 * MINUTE &&
      'a purchase is acknowledged',
  ].filter(Boolean)
}

/** What can happen to a purchase at the store: the states it applies to, and the terms that follow. */
const running = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD', 'ON_HOLD', 'PAUSED']
const paidFrom = (time) => ({ state: 'ACTIVE', expiry: time + 3 * DAY, renews: true })

export const storeEvents = [
  [['PENDING', 'IN_GRACE_PERIOD', 'ON_HOLD', 'PAUSED'], (_, now) => paidFrom(now)],
  [['PENDING'], () => ({ state: 'PENDING_PURCHASE_CANCELED', renews: false })],
  [['ACTIVE'], ({ expiry }, now) => paidFrom(Math.max(expiry, now))],
  [['ACTIVE', 'IN_GRACE_PERIOD'], ({ expiry }) => ({ state: 'CANCELED', expiry, renews: false })],
  [['CANCELED'], ({ expiry }) => ({ state: 'ACTIVE', expiry, renews: true })],
  [['ACTIVE'], (_, now) => ({ state: 'IN_GRACE_PERIOD', expiry: now + DAY, renews: true })],
  [['ACTIVE', 'IN_GRACE_PERIOD'], ({ expiry }) => ({ state: 'ON_HOLD', expiry, renews: true })],
  [['ACTIVE'], ({ expiry }) => ({ state: 'PAUSED', expiry, renews: true })],
  [running, (_, now) => ({ state: 'EXPIRED', expiry: now, renews: false })],
  [running, (_, now) => ({ state: 'EXPIRED', expiry: now, renews: false, refunded: true })],
]

export const firstTerms = {
  renewing: paidFrom,
  prepaid: (now) => ({ ...paidFrom(now), renews: false }),
  pending: () => ({ state: 'PENDING', renews: true }),
}
