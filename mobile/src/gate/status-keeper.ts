import type { SubscriptionStatus } from '@wlj/contract/subscription'
import type { StoreApi } from 'zustand'
import type { Storage } from '@/src/platform/storage'
import { grantAllowance, spendAllowance, type Allowance } from './allowance'
import type { GateState } from './standing'

type Saved = { status: SubscriptionStatus; allowance: Allowance }

const storageKey = 'subscription'

/** Holds the server's last word and its offline allowance, in memory and across restarts. */
export function createStatusKeeper(state: StoreApi<GateState>, storage: Storage) {
  let kept: Saved | undefined
  let timerAtCount = performance.now()
  let answersHeard = 0

  function keep(next: Saved) {
    kept = next
    timerAtCount = performance.now()
    // A full disk costs her the offline start and nothing else.
    storage.set(storageKey, next).catch(() => undefined)
  }

  /** Takes the time that has passed off the allowance, and says whether any is left. */
  function count() {
    if (!kept?.allowance.left) return false
    const allowance = spendAllowance(kept.allowance, Date.now(), performance.now() - timerAtCount)
    keep({ ...kept, allowance })
    return allowance.left > 0
  }

  return {
    count,

    async load() {
      const saved = await storage.get<Saved>(storageKey)
      if (!saved || kept) return
      kept = saved
      state.setState({ status: saved.status, trusted: count() })
    },

    /** Makes a call that answers with her status, and keeps the answer unless a newer one overtook it. */
    async hear<Status extends SubscriptionStatus>(call: () => Promise<Status>) {
      const heardBefore = answersHeard
      const status = await call()
      const overtaken = answersHeard > heardBefore && kept && kept.status.decidedAt > status.decidedAt
      if (!overtaken) {
        answersHeard++
        keep({ status, allowance: grantAllowance(status, Date.now()) })
        state.setState({ status, trusted: status.access, asked: true })
      }
      return status
    },

    /** The server refused her, so what was kept no longer opens anything, even after a restart. */
    revoke() {
      if (!kept?.allowance.left) return
      keep({ ...kept, allowance: { ...kept.allowance, left: 0 } })
      state.setState({ trusted: false, asked: false })
    },
  }
}
