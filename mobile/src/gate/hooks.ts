import { useMutation } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { t } from '@/src/i18n'
import type { Billing } from '@/src/platform/billing'
import { showToast } from '@/src/stores/toast'
import type { Gate } from './gate'
import { restorePurchases } from './restore'
import { standingOf, verdictOf } from './standing'

export const GateContext = createContext<{ gate: Gate; billing: Billing | null | undefined } | null>(null)

export function useGate() {
  const value = use(GateContext)
  if (!value) throw new Error('The gate needs a signed-in screen')
  return value
}

export const useVerdict = () => useStore(useGate().gate.state, verdictOf)
export const useStanding = () => useStore(useGate().gate.state, standingOf)
export const useSubscriptionStatus = () => useStore(useGate().gate.state, (state) => state.status)

/** Restore, which always says what happened. */
export function useRestore(billing: Billing) {
  const { gate } = useGate()
  const restore = useMutation({
    mutationFn: () => restorePurchases(gate, billing),
    onSuccess(outcome): void {
      showToast(t(`gate.restore.${outcome}`), outcome === 'unreachable' ? () => restore.mutate() : undefined)
    },
  })
  return restore
}
