import type { Purchase, SubscriptionStatus } from '@wlj/contract/subscription'
import { SECOND } from '@wlj/contract/time'
import { createStore } from 'zustand'
import { t } from '@/src/i18n'
import { onForeground } from '@/src/platform/foreground'
import { ApiError, failedWith } from '@/src/services/api-error'
import { onReconnect } from '@/src/services/connection'
import { reportFailure } from '@/src/services/failures'
import { subscriptionRequired } from '@/src/services/http'
import { subscriptionApi } from '@/src/services/subscription'
import type { ActiveLogin } from '@/src/stores/login'
import { showToast } from '@/src/stores/toast'
import { createReceipts } from './receipts'
import { standingOf, type GateState } from './standing'
import { createStatusKeeper } from './status-keeper'

/** How often the allowance is counted and whatever got no answer is tried again. */
export const tickInterval = 20 * SECOND

const ignore = () => undefined

export type Gate = ReturnType<typeof createGate>

/** One login's view of the subscription. It decides nothing: it keeps the server's word and knows when to ask. */
export function createGate({ userId, storage, lifetime }: ActiveLogin) {
  const state = createStore<GateState>(() => ({ status: null, trusted: false, asked: false, unsent: [] }))
  const keeper = createStatusKeeper(state, storage)

  async function ask<Status extends SubscriptionStatus>(call: () => Promise<Status>) {
    // Work that outlives her login, such as a slow purchase, must not go on as the next person.
    if (lifetime.signal.aborted) throw new ApiError({ code: 'abandoned', message: '' })
    return keeper.hear(call)
  }
  const verify = (token: string) => ask(() => subscriptionApi.verify(token))
  const receipts = createReceipts(state, userId, verify)
  const resend = () => receipts.send().catch(ignore)

  function storeKnowsHer() {
    const reason = state.getState().status?.reason
    return reason !== undefined && reason !== 'never_subscribed' && reason !== 'staff'
  }

  /** With no word from the server, the allowance decides. */
  const fallBack = () => state.setState({ trusted: keeper.count(), asked: true })

  /** Reads her status. A failure is a toast with Retry, and never a lock while the allowance lasts. */
  async function check() {
    try {
      await ask(subscriptionApi.read)
    } catch (error) {
      fallBack()
      if (!failedWith(error, 'offline', 'unauthenticated')) reportFailure(error, check)
    }
  }

  /** Resends what is unsent and has the server ask the store, without troubling her if that fails. */
  const catchUp = () =>
    Promise.all([resend(), storeKnowsHer() ? ask(subscriptionApi.refresh).catch(check) : check()])

  /** The same because she asked, so she is told how it went. */
  async function recheck() {
    const before = standingOf(state.getState())
    try {
      await receipts.send()
      const { storeAnswered } = await ask(subscriptionApi.refresh)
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
    await receipts.send().catch((error) => reportFailure(error, recheck))
  }

  function tick() {
    // The server is asked before a spent allowance locks anything, so a renewal never flashes a lock.
    if (state.getState().trusted && !keeper.count()) void check()
    const standing = standingOf(state.getState())
    if (standing === 'unheard' || standing === 'unconfirmed') ask(subscriptionApi.read).catch(ignore)
    void resend()
  }

  function resume() {
    // After days away, a skeleton stands in until the server answers.
    if (state.getState().trusted && !keeper.count()) state.setState({ trusted: false, asked: false })
    void catchUp()
  }

  async function launch() {
    await Promise.all([keeper.load(), receipts.loaded])
    // Reading comes first, since it does not wait for the store.
    await Promise.all([check(), resend()])
    if (storeKnowsHer()) await ask(subscriptionApi.refresh).catch(ignore)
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
