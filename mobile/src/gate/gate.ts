import type { Purchase } from '@wlj/contract/subscription'
import { SECOND } from '@wlj/contract/time'
import { createStore } from 'zustand'
import { t } from '@/src/i18n'
import { onForeground } from '@/src/platform/foreground'
import { failedWith } from '@/src/services/api-error'
import { onReconnect } from '@/src/services/connection'
import { reportFailure } from '@/src/services/failures'
import { subscriptionRequired } from '@/src/services/http'
import { subscriptionApi } from '@/src/services/subscription'
import type { ActiveLogin } from '@/src/stores/login'
import { showToast } from '@/src/stores/toast'
import { createReceipts } from './receipts'
import { standingOf, type GateState } from './standing'
import { createStatusKeeper } from './status-keeper'

/** How often the allowance is counted and an unsent purchase is tried again. */
export const tickInterval = 20 * SECOND

const ignore = () => undefined

export type Gate = ReturnType<typeof createGate>

/** One login's view of the subscription. It decides nothing: it keeps the server's word and knows when to ask. */
export function createGate({ userId, storage, lifetime }: ActiveLogin) {
  const state = createStore<GateState>(() => ({ status: null, trusted: false, asked: false, unsent: [] }))
  const keeper = createStatusKeeper(state, storage)
  let catchingUp: Promise<void> | null = null

  async function verify(token: string) {
    // A purchase that finishes after she signed out must not be sent as the next person.
    if (lifetime.signal.aborted) throw new Error('Signed out')
    return keeper.hear(() => subscriptionApi.verify(token))
  }
  const receipts = createReceipts(state, userId, verify)

  /** With no word from the server, the allowance decides. */
  const fallBack = () => state.setState({ trusted: keeper.count(), asked: true })

  /** Reads her status. A failure is a toast with Retry, and never a lock while the allowance lasts. */
  async function check() {
    try {
      await keeper.hear(subscriptionApi.read)
    } catch (error) {
      fallBack()
      if (!failedWith(error, 'offline', 'unauthenticated')) reportFailure(error, check)
    }
  }

  /** Resends what is unsent and has the server ask the store, without troubling her if that fails. */
  function catchUp() {
    const run = async () => {
      await Promise.all([receipts.send().catch(ignore), keeper.hear(subscriptionApi.refresh).catch(check)])
    }
    return (catchingUp ??= run().finally(() => (catchingUp = null)))
  }

  /** The same because she asked, so she is told how it went. */
  async function recheck() {
    const before = standingOf(state.getState())
    try {
      await receipts.send()
      const { storeAnswered } = await keeper.hear(subscriptionApi.refresh)
      if (standingOf(state.getState()) !== before) return
      if (storeAnswered) showToast(t('gate.unchanged'))
      else showToast(t('gate.storeSilent'), recheck)
    } catch (error) {
      reportFailure(error, recheck)
    }
  }

  /** Takes a purchase from `Billing`, however it arrived. */
  async function receive(purchase: Purchase) {
    await receipts.save(purchase)
    await receipts.send().catch((error) => lifetime.signal.aborted || reportFailure(error, recheck))
  }

  function tick() {
    // The server is asked before a spent allowance locks anything, so a renewal never flashes a lock.
    if (state.getState().trusted && !keeper.count()) void check()
    receipts.send().catch(ignore)
  }

  function resume() {
    // After days away, a skeleton stands in until the server answers.
    if (state.getState().trusted && !keeper.count()) state.setState({ trusted: false, asked: false })
    void catchUp()
  }

  async function launch() {
    await Promise.all([keeper.load(), receipts.loaded])
    await Promise.all([check(), receipts.send().catch(ignore)])
    const { status } = state.getState()
    const storeKnowsHer = status && status.reason !== 'never_subscribed' && status.reason !== 'staff'
    if (storeKnowsHer && !lifetime.signal.aborted) await keeper.hear(subscriptionApi.refresh).catch(ignore)
  }

  /** Returns the way to stop. */
  function start() {
    void launch()
    const ticking = setInterval(tick, tickInterval)
    const stops = [
      () => clearInterval(ticking),
      onForeground(resume),
      onReconnect(catchUp),
      subscriptionRequired.listen(() => {
        keeper.revoke()
        void check()
      }),
    ]
    return () => stops.forEach((stop) => stop())
  }

  return { state, start, check, recheck, receive, verify }
}
