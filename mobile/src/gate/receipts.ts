import type { Purchase } from '@wlj/contract/subscription'
import type { StoreApi } from 'zustand'
import { t } from '@/src/i18n'
import { deviceStorage } from '@/src/platform/storage'
import { failedWith } from '@/src/services/api-error'
import { showToast } from '@/src/stores/toast'
import type { GateState } from './standing'

/** Purchases on their way to the server. Each is saved first, and resent until the server has ruled on it. */
export function createReceipts(
  state: StoreApi<GateState>,
  userId: string,
  verify: (token: string) => Promise<unknown>,
) {
  // Outside her account's storage: signing out must not lose what she paid for.
  const storageKey = `receipts/${userId}`
  const loaded = deviceStorage.get<Purchase[]>(storageKey).then((unsent = []) => state.setState({ unsent }))
  let sending: Promise<void> | null = null

  async function change(next: (unsent: Purchase[]) => Purchase[]) {
    await loaded
    const unsent = next(state.getState().unsent)
    state.setState({ unsent })
    // If the disk is full the token is still sent, from memory.
    await (
      unsent.length > 0 ? deviceStorage.set(storageKey, unsent) : deviceStorage.remove(storageKey)
    ).catch(() => undefined)
  }

  async function deliver(purchase: Purchase) {
    try {
      await verify(purchase.purchaseToken)
    } catch (error) {
      if (!failedWith(error, 'purchase_taken', 'purchase_invalid')) throw error
      showToast(t(error.code === 'purchase_taken' ? 'gate.restore.taken' : 'gate.purchaseInvalid'))
    }
    await change((unsent) => unsent.filter((other) => other !== purchase))
  }

  async function deliverAll() {
    await loaded
    // Looks again after each round, for a purchase that arrived meanwhile.
    while (state.getState().unsent.length > 0) {
      const results = await Promise.allSettled(state.getState().unsent.map(deliver))
      const failure = results.find((result) => result.status === 'rejected')
      if (failure) throw failure.reason
    }
  }

  return {
    loaded,
    save: (purchase: Purchase) =>
      change((unsent) => [
        ...unsent.filter((other) => other.purchaseToken !== purchase.purchaseToken),
        purchase,
      ]),
    /** Rejects if any purchase is still unsent. */
    send: () => (sending ??= deliverAll().finally(() => (sending = null))),
  }
}
