import type { Billing } from '@/src/platform/billing'
import { failedWith } from '@/src/services/api-error'
import type { Gate } from './gate'

/** Best news first: with several purchases, she is told the first that applies. */
const outcomes = ['restored', 'unreachable', 'pending', 'taken', 'nothing'] as const
export type RestoreOutcome = (typeof outcomes)[number]

async function outcomeOf(gate: Gate, token: string): Promise<RestoreOutcome> {
  try {
    const { access, reason } = await gate.verify(token)
    if (access) return 'restored'
    return reason === 'payment_pending' ? 'pending' : 'nothing'
  } catch (error) {
    if (failedWith(error, 'purchase_taken')) return 'taken'
    return failedWith(error, 'purchase_invalid') ? 'nothing' : 'unreachable'
  }
}

/** Has the server check everything that the store account on this phone owns. */
export async function restorePurchases(gate: Gate, billing: Billing): Promise<RestoreOutcome> {
  const purchases = await billing.restore().catch(() => null)
  if (!purchases) return 'unreachable'
  const found = await Promise.all(purchases.map(({ purchaseToken }) => outcomeOf(gate, purchaseToken)))
  return outcomes.find((outcome) => found.includes(outcome)) ?? 'nothing'
}
