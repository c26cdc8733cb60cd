import type { Role } from '@wlj/contract/account'
import type { Reason, SubscriptionState } from '@wlj/contract/subscription'
import { DAY } from '@wlj/contract/time'
import type { Subscription } from '../db/schema/subscriptions'

/** A renewal can show at the store up to a day after the old expiry. */
export const renewalLeeway = DAY

export type Terms = Pick<Subscription, 'storeState' | 'expiresAt' | 'autoRenews' | 'replaced'>

/** Everything that a row can mean for her, best first. The best of her rows is her verdict. */
const standings = {
  renewing: { access: true, state: 'active', reason: 'renewing' },
  grace: { access: true, state: 'grace', reason: 'payment_failed' },
  ending: { access: true, state: 'active', reason: 'ending' },
  onHold: { access: false, state: 'on_hold', reason: 'payment_failed' },
  paused: { access: false, state: 'on_hold', reason: 'paused' },
  // Above the ended ones, so that a returning member is not sold a second plan while she pays for one.
  pending: { access: false, state: null, reason: 'payment_pending' },
  canceled: { access: false, state: 'canceled', reason: 'ended' },
  expired: { access: false, state: 'expired', reason: 'ended' },
  nothing: { access: false, state: null, reason: 'never_subscribed' },
} as const satisfies Record<string, Standing>

const bestFirst: Standing[] = Object.values(standings)

interface Standing {
  access: boolean
  state: SubscriptionState | null
  reason: Reason
}

export interface Verdict<Row extends Terms = Terms> extends Standing {
  /** The row that explains it. */
  row: Row | undefined
}

const expiryOf = (row: Terms | undefined) => row?.expiresAt?.getTime() ?? -Infinity

const expectsRenewal = (row: Terms) =>
  !row.replaced && (row.storeState === 'grace' || (row.storeState === 'active' && row.autoRenews))

/** Past its expiry, and only the store can say whether it was renewed. */
export const isOverdue = (row: Terms, now: Date) => expectsRenewal(row) && now.getTime() >= expiryOf(row)

function standingOf(row: Terms, now: Date): Standing {
  if (row.replaced) return standings.expired
  const hasTime = now.getTime() < expiryOf(row) + (expectsRenewal(row) ? renewalLeeway : 0)

  switch (row.storeState) {
    case 'active':
      if (!hasTime) return standings.expired
      return row.autoRenews ? standings.renewing : standings.ending
    case 'grace':
      return hasTime ? standings.grace : standings.expired
    case 'canceled':
      return hasTime ? standings.ending : standings.canceled
    case 'on_hold':
      return standings.onHold
    case 'paused':
      return standings.paused
    case 'pending':
      return standings.pending
    case 'expired':
      return standings.expired
    case 'abandoned':
      return standings.nothing
  }
}

/** The one place where access is decided. */
export function decide<Row extends Terms>(rows: Row[], role: Role, now: Date): Verdict<Row> {
  let best: Standing = standings.nothing
  let bestRow: Row | undefined
  for (const row of rows) {
    const standing = standingOf(row, now)
    if (standing === standings.nothing) continue
    const lead = bestFirst.indexOf(best) - bestFirst.indexOf(standing)
    if (lead > 0 || (lead === 0 && expiryOf(row) > expiryOf(bestRow))) [best, bestRow] = [standing, row]
  }
  const verdict = { access: best.access, state: best.state, reason: best.reason, row: bestRow }
  return role === 'member' ? verdict : { ...verdict, access: true, reason: 'staff' }
}
