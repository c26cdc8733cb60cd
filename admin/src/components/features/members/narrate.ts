import type { HistoryEntry } from '@wlj/contract/admin/members'
import type { CheckTrigger, StoreState } from '@wlj/contract/store-checks'
import type { Tone } from '@/components/ui/tones'
import { formatDate } from '@/lib/format'

/** Each of the store's states: its name, its colour, and the event of coming into it. */
export const storeStateWords: Record<StoreState, { label: string; tone: Tone; event: string }> = {
  pending: {
    label: 'Payment pending',
    tone: 'warning',
    event: 'She started a payment, which has not arrived',
  },
  abandoned: { label: 'Never paid', tone: 'plain', event: 'Her pending payment was dropped' },
  active: { label: 'Active', tone: 'good', event: 'Her subscription started' },
  canceled: { label: 'Canceled', tone: 'plain', event: 'Her subscription was canceled' },
  grace: { label: 'In grace', tone: 'warning', event: 'Her payment failed, and a grace period began' },
  on_hold: { label: 'On hold', tone: 'danger', event: 'The store put her subscription on hold' },
  paused: { label: 'Paused', tone: 'warning', event: 'She paused her subscription' },
  expired: { label: 'Expired', tone: 'plain', event: 'Her subscription ended' },
}

const backToActive: Partial<Record<StoreState, string>> = {
  pending: 'Her payment arrived',
  grace: 'Her payment was fixed',
  on_hold: 'Her payment was fixed',
  paused: 'She resumed her subscription',
  canceled: 'She took back her cancellation',
  expired: 'Her subscription is active again',
}

export const triggerWords: Record<CheckTrigger, string> = {
  verify: 'Sent by her phone',
  refresh: 'When she opened the app',
  expiry: 'When her paid time ran out',
  daily: 'Daily check',
  refund: 'From the refund list',
  retry: 'Automatic retry',
  acknowledge: 'Acknowledgement',
  admin: 'By an admin',
  deletion: 'For her deletion request',
}

interface Line {
  event: string
  detail?: string
  tone: Tone
}

function narrateChange({ stateBefore, stateAfter, expiryBefore, expiryAfter, trigger }: HistoryEntry): Line {
  if (!stateAfter) return { event: 'Her purchase changed', tone: 'plain' }
  const { event, tone } = storeStateWords[stateAfter]
  const runsOn = ['active', 'canceled', 'grace'].includes(stateAfter)
  const detail = runsOn && expiryAfter ? `Access until ${formatDate(expiryAfter)}` : undefined

  if (stateBefore === stateAfter) {
    const renewed = stateAfter === 'active' && expiryBefore && expiryAfter && expiryAfter > expiryBefore
    return {
      event: renewed ? 'Her subscription renewed' : 'The terms of her subscription changed',
      detail,
      tone,
    }
  }
  if (stateAfter === 'expired' && trigger === 'refund') return { event: 'Her payment was refunded', tone }
  return {
    event: (stateAfter === 'active' && stateBefore && backToActive[stateBefore]) || event,
    detail,
    tone,
  }
}

/** One check of her history, in plain words. */
export function narrate(entry: HistoryEntry): Line {
  const detail = entry.storeSaid
  switch (entry.outcome) {
    case 'changed':
      return narrateChange(entry)
    case 'unchanged':
      return {
        event: `Nothing new: ${entry.stateAfter ? storeStateWords[entry.stateAfter].label.toLowerCase() : detail}`,
        tone: 'plain',
      }
    case 'outdated':
      return { event: 'A late answer was set aside for a newer one', tone: 'plain' }
    case 'acknowledged':
      return { event: 'We acknowledged her purchase to the store', tone: 'plain' }
    case 'taken':
      return { event: 'She sent a purchase that belongs to another account', tone: 'warning' }
    case 'moved':
      return { event: `${entry.adminName || 'An admin'} moved a purchase`, detail, tone: 'staff' }
    case 'invalid':
      return { event: 'The store did not accept the purchase', detail, tone: 'warning' }
    case 'gone':
      return { event: 'The store no longer knows the purchase, so it ended', detail, tone: 'plain' }
    case 'unknown_state':
      return {
        event: 'The store gave a state that we do not know, so nothing changed',
        detail,
        tone: 'warning',
      }
    case 'misconfigured':
    case 'over_quota':
    case 'unreachable':
      return { event: 'The store gave no answer, so nothing changed', detail, tone: 'warning' }
  }
}
