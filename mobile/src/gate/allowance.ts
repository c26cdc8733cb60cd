import { offlineAllowance, type SubscriptionStatus } from '@wlj/contract/subscription'
import { MINUTE } from '@wlj/contract/time'

/**
 * How long an open verdict may still be trusted without the server. It is a countdown, never a date:
 * the server's two times set its length, and the phone only measures time passing. So a phone whose
 * date is wrong by months gets exactly the same allowance.
 */
export type Allowance = {
  left: number
  /** The phone's clock when `left` was worked out. */
  countedAt: number
}

/** A renewal can be open past its expiry while the store is asked; that answer is good for a moment too. */
const shortest = MINUTE
/** Phones correct their clocks by seconds. A longer step back hides how much time has passed. */
const clockSlack = 5 * MINUTE

export function grantAllowance(status: SubscriptionStatus, now: number): Allowance {
  const { access, reason, expiresAt, decidedAt, willRenew, state } = status
  if (!access) return { left: 0, countedAt: now }
  const paidTime = expiresAt && reason !== 'staff' ? Date.parse(expiresAt) - Date.parse(decidedAt) : Infinity
  const floor = willRenew || state === 'grace' ? shortest : 1
  return { left: Math.min(offlineAllowance, Math.max(paidTime, floor)), countedAt: now }
}

/**
 * `ranFor` is the time since the last count by the app's own timer, which no setting moves but which
 * stops while the phone sleeps. Whichever of the two clocks saw more time pass is believed.
 */
export function spendAllowance({ left, countedAt }: Allowance, now: number, ranFor: number): Allowance {
  const byClock = now - countedAt
  if (byClock < -clockSlack) return { left: 0, countedAt: now }
  // The mark never moves back, so many small steps back add up to one that is noticed.
  return { left: Math.max(0, left - Math.max(byClock, ranFor)), countedAt: Math.max(now, countedAt) }
}
