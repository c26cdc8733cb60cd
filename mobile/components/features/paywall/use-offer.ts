import { skipToken, useMutation, useQuery } from '@tanstack/react-query'
import type { Plan } from '@wlj/contract/subscription'
import { useState } from 'react'
import { useGate } from '@/src/gate/hooks'
import { restorePurchases } from '@/src/gate/restore'
import { remedies, standingOf } from '@/src/gate/standing'
import { t } from '@/src/i18n'
import { isRefusal } from '@/src/services/api-error'
import { describeFailure, reportFailure } from '@/src/services/failures'
import { showToast } from '@/src/stores/toast'

export type Offer = ReturnType<typeof useOffer>

/** The store's plans, the one she chose, and buying it. */
export function useOffer() {
  const { gate, billing } = useGate()
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: billing ? () => billing.getPlans() : skipToken,
    meta: { quiet: true },
  })
  // Monthly first: the smaller sum is the safer thing to have chosen for her.
  const [period, choose] = useState<Plan['period']>('month')
  const chosen = plans.data?.find((plan) => plan.period === period) ?? plans.data?.[0]

  const buy = useMutation({
    meta: { quiet: true },
    async mutationFn(productId: string) {
      // A Retry can outlive the offer, as when a failed purchase went through after all.
      if (!billing || remedies[standingOf(gate.state.getState())] !== 'plans') return
      // A purchase whose answer was lost must be found, not made a second time.
      const owned = await restorePurchases(gate, billing)
      if (owned === 'restored' || owned === 'pending') return
      if (owned === 'unreachable') throw new Error('The store cannot say what she owns')

      const purchase = await billing.purchase(productId)
      if (purchase) await gate.receive(purchase)
      else showToast(t('gate.purchaseCanceled'))
    },
    onError(error, productId): void {
      const message = isRefusal(error) ? describeFailure(error) : t('gate.purchaseFailed')
      reportFailure(error, () => buy.mutate(productId), message)
    },
  })

  return { plans, chosen, choose, buy }
}
