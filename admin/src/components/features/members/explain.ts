import type { MemberDetail, MemberPurchase } from '@wlj/contract/admin/members'
import { nameStanding } from '@/components/ui/Standing'
import type { Tone } from '@/components/ui/tones'
import { formatDate, formatMoment, fromNow, nameOf } from '@/lib/format'

interface Why {
  /** Follows "She is open because" or "She is locked because". */
  because: string
  /** What support should do, or tell her. */
  advice: string
}

export const decidingPurchase = ({ purchases, decidingPurchaseId }: MemberDetail) =>
  purchases.find(({ id }) => id === decidingPurchaseId)

/** Puts the gate's verdict into words. It decides nothing itself. */
export function explain(member: MemberDetail): {
  open: boolean
  tone: Tone
  sentence: string
  advice: string
} {
  const { verdict } = member
  const closed = whyClosed(member)
  const open = verdict.access && !closed
  const { because, advice } = closed ?? (open ? undefined : whyUnmatched(member)) ?? whyVerdict(member)
  return {
    open,
    tone: closed ? 'danger' : nameStanding(verdict).tone,
    sentence: `She is ${open ? 'open' : 'locked'} because ${because}.`,
    advice,
  }
}

/** The gate turns away a closed account before it looks at her purchases. */
function whyClosed({ deletionRequestedAt, suspendedAt, verdict }: MemberDetail): Why | undefined {
  if (deletionRequestedAt) {
    return {
      because: `she asked on ${formatDate(deletionRequestedAt)} for her account to be deleted`,
      advice: 'This cannot be undone. The store is told to stop her renewals, and her data is then erased.',
    }
  }
  if (!suspendedAt) return undefined
  return {
    because: `an admin suspended her account on ${formatDate(suspendedAt)}`,
    advice: verdict.access
      ? 'Lifting the suspension opens her at once. A suspension does not stop the store from charging her.'
      : 'She would still be locked without the suspension, since she has no paid time.',
  }
}

/** She may well have paid, and the purchase is not on her account. These matter more than an old one that ended. */
function whyUnmatched({ verdict, waiting: [sent], heldElsewhere }: MemberDetail): Why | undefined {
  if (sent) {
    return {
      because: `the store has not yet confirmed the purchase that she sent on ${formatMoment(sent.sentAt)}`,
      advice:
        'The server keeps asking, and opens her as soon as the store confirms it. She should not buy again.',
    }
  }
  const held = heldElsewhere.find(({ purchase }) => purchase.opens)
  if (!held || !['never_subscribed', 'ended'].includes(verdict.reason)) return undefined
  return {
    because: `the purchase that she sent belongs to another account, ${nameOf(held.owner)} (${held.owner.supportCode})`,
    advice:
      'She may have two Google accounts. Ask her to sign in with the other, or move the purchase once her receipt shows that it is hers.',
  }
}

function whyVerdict(member: MemberDetail): Why {
  const { access, reason } = member.verdict
  const purchase = decidingPurchase(member)
  const onExpiry = purchase?.expiresAt ? ` on ${formatDate(purchase.expiresAt)}` : ''
  const stillLocked = `If her phone shows a lock, she may be in another account: Account in her app should show ${member.supportCode}.`
  const fixPayment = 'Ask her to tap Fix payment in the app and update her card in Google Play.'

  if (reason !== 'staff' && purchase?.leewayEndsAt) return whyOverdue(access, purchase.leewayEndsAt, onExpiry)
  switch (reason) {
    case 'staff':
      return { because: `she is an ${member.role}, and staff need no subscription`, advice: stillLocked }
    case 'renewing':
      return { because: `her subscription is paid, and renews${onExpiry}`, advice: stillLocked }
    case 'ending':
      return {
        because: `she has paid time left, which ends${onExpiry} and will not renew`,
        advice: 'To stay after that, she can subscribe again under Manage subscription in Account.',
      }
    case 'payment_failed':
      return access
        ? {
            because: `the store is retrying a failed payment, in a grace period that ends${onExpiry}`,
            advice: fixPayment,
          }
        : {
            because: 'her payment failed and the store put her subscription on hold',
            advice: `${fixPayment} She should not buy again. Once she has paid, Recheck now opens her.`,
          }
    case 'paused':
      return {
        because: 'she paused her subscription at the store',
        advice: 'Ask her to tap Resume in the app. Once she has, Recheck now opens her.',
      }
    case 'payment_pending':
      return {
        because: 'the store is still waiting for her payment',
        advice:
          'Cash and bank payments can take days. She opens by herself when it arrives, and should not buy again.',
      }
    case 'ended':
      return {
        because: howItEnded(purchase, onExpiry),
        advice: 'She can subscribe again in the app. If she says that she has, ask her to tap Restore.',
      }
    case 'never_subscribed':
      return {
        because:
          member.purchases.length > 0
            ? 'the payment that she started never arrived'
            : 'no purchase has reached this account',
        advice:
          'If she has a receipt, search for its order id (GPA.…), which may be on another account. If nothing is found, ask her to tap Restore in the app.',
      }
  }
}

const whyOverdue = (access: boolean, leewayEndsAt: string, onExpiry: string): Why => ({
  because: access
    ? `her renewal was due${onExpiry}, and she keeps access until ${formatMoment(leewayEndsAt)} while the store confirms it`
    : `her renewal was due${onExpiry}, and the store did not confirm it within a day`,
  advice: `Press Recheck now. If the store does not answer, the Overview says why. Her extra day ${access ? 'ends' : 'ended'} ${fromNow(leewayEndsAt)}.`,
})

function howItEnded(purchase: MemberPurchase | undefined, onExpiry: string) {
  if (purchase?.replaced) return 'her plan was replaced by one that is not on this account'
  if (purchase?.refundListed) return `her subscription ended${onExpiry}, after a refund`
  if (purchase?.storeState === 'canceled')
    return `her subscription was canceled, and her paid time ended${onExpiry}`
  return `her subscription ended${onExpiry}`
}
