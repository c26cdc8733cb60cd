import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { t } from '@/src/i18n'
import { createBilling, type Billing } from '@/src/platform/billing'
import { haptics } from '@/src/platform/haptics'
import { appSettingsQuery } from '@/src/services/account'
import { onReconnect } from '@/src/services/connection'
import { lockOf } from '@/src/services/pages'
import type { ActiveLogin } from '@/src/stores/login'
import { showToast } from '@/src/stores/toast'
import { createGate, type Gate } from './gate'
import { GateContext } from './hooks'
import { matchCacheTo } from './paid-cache'
import { restorePurchases } from './restore'
import { verdictOf, type Verdict } from './standing'

export function GateProvider({ login, children }: { login: ActiveLogin; children: ReactNode }) {
  const [gate] = useState(() => createGate(login))
  useEffect(() => gate.start(), [gate])
  useCacheInStep(gate)
  useEffect(() => celebrateUnlocks(gate), [gate])
  const billing = useBillingFor(gate)
  const value = useMemo(() => ({ gate, billing }), [gate, billing])
  return <GateContext value={value}>{children}</GateContext>
}

/** Wherever she is when a lock lifts, she is told. Confirming a subscription she already had is no news. */
const celebrateUnlocks = (gate: Gate) =>
  gate.state.subscribe((now, before) => {
    if (!now.trusted || !before.asked || before.status?.access !== false) return
    haptics.success()
    showToast(t('gate.unlocked'))
  })

/** Undefined until the server's settings and her store account id are known. */
function useBillingFor(gate: Gate): Billing | null | undefined {
  const localStore = useQuery(appSettingsQuery).data?.localStore
  const storeAccountId = useStore(gate.state, ({ status }) => status?.storeAccountId)
  const billing = useMemo(
    () =>
      localStore === undefined || !storeAccountId ? undefined : createBilling({ localStore, storeAccountId }),
    [localStore, storeAccountId],
  )
  useEffect(() => billing?.onChange(gate.receive), [billing, gate])

  // The app may have died, or lost its connection, between the store taking her money and telling us.
  const locked = useStore(gate.state, (state) => verdictOf(state) === 'locked' && state.unsent.length === 0)
  useEffect(() => {
    if (!billing || !locked) return
    const askStore = () => void restorePurchases(gate, billing)
    askStore()
    return onReconnect(askStore)
  }, [billing, gate, locked])

  return billing
}

/** Keeps cached answers and the verdict from contradicting each other. */
function useCacheInStep(gate: Gate) {
  const client = useQueryClient()
  const restoring = useIsRestoring()
  const verdict = useStore(gate.state, verdictOf)
  const applied = useRef<Verdict>('unknown')

  // An effect, so that queries which are enabled only for members have been switched off first.
  useEffect(() => {
    if (restoring || verdict === 'unknown' || verdict === applied.current) return
    void matchCacheTo(client, { locked: verdict === 'locked', changed: applied.current !== 'unknown' })
    applied.current = verdict
  }, [client, restoring, verdict])

  // Every room's answer carries the verdict, and is often the first to show that it changed.
  useEffect(
    () =>
      client.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return
        const locked = lockOf(event.query.state.data)
        const { asked, trusted } = gate.state.getState()
        if (asked && locked === trusted) void gate.check()
      }),
    [client, gate],
  )
}
