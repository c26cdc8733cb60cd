import type { Purchase, Reason, SubscriptionStatus } from '@wlj/contract/subscription'

export type GateState = {
  /** The server's last word, from this run or an earlier one. */
  status: SubscriptionStatus | null
  /** Whether that word is open and its offline allowance has not run out. */
  trusted: boolean
  /** False until the server has answered or failed to. */
  asked: boolean
  /** Purchases that the server has not confirmed receiving. */
  unsent: Purchase[]
}

export type Verdict = 'unknown' | 'open' | 'locked'

/** Her situation: the server's reasons, and the four that only the phone can be in. */
export type Standing =
  | Exclude<Reason, 'payment_failed'>
  | 'grace'
  | 'on_hold'
  | 'checking'
  | 'unheard'
  | 'unconfirmed'
  | 'unlocking'

export function verdictOf({ status, trusted, asked }: GateState): Verdict {
  if (trusted) return 'open'
  // A remembered lock waits for the server too: she may have paid since.
  return asked && status ? 'locked' : 'unknown'
}

const isPaid = ({ state }: Purchase) => state === 'active' || state === 'grace'

export function standingOf({ status, trusted, asked, unsent }: GateState): Standing {
  if (!trusted) {
    if (unsent.some(isPaid)) return 'unlocking'
    if (!asked) return 'checking'
    if (unsent.some(({ state }) => state === 'pending')) return 'payment_pending'
    if (status?.access) return 'unconfirmed'
  }
  if (!status) return 'unheard'
  if (status.reason === 'payment_failed') return status.access ? 'grace' : 'on_hold'
  return status.reason
}

export type Remedy = 'plans' | 'manage' | 'fix' | 'resume' | 'recheck'

/** The one action for each standing. Only `plans` sells, so nobody is sold a second subscription. */
export const remedies = {
  checking: null,
  unheard: 'recheck',
  unconfirmed: 'recheck',
  unlocking: 'recheck',
  never_subscribed: 'plans',
  payment_pending: 'recheck',
  renewing: 'manage',
  ending: 'manage',
  grace: 'fix',
  on_hold: 'fix',
  paused: 'resume',
  ended: 'plans',
  staff: null,
} satisfies Record<Standing, Remedy | null>
