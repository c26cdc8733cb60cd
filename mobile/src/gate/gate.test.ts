import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Purchase } from '@wlj/contract/subscription'
import { DAY, HOUR, SECOND } from '@wlj/contract/time'
import { AppState } from 'react-native'
import type { Billing } from '@/src/platform/billing'
import { http } from '@/src/services/http'
import { beginLogin, currentLogin, endLogin } from '@/src/stores/login'
import { useToast } from '@/src/stores/toast'
import { fakeServer, refuse, unreachable } from '@/test/fake-server'
import { serverNow, statusOf, type Row } from '@/test/statuses'
import { createGate, tickInterval } from './gate'
import { restorePurchases } from './restore'
import { standingOf, verdictOf, type Verdict } from './standing'

const read = 'GET /me/subscription'
const refresh = 'POST /subscriptions/refresh'
const verify = 'POST /subscriptions/verify'

const purchase: Purchase = { productId: 'monthly', purchaseToken: 'paid', state: 'active', expiresAt: null }

const settle = () => jest.advanceTimersByTimeAsync(SECOND)
const signIn = (userId = 'her') => beginLogin({ token: `${userId}-token`, role: 'member', userId })
const toast = () => useToast.getState().toast

let stop = () => {}

/** Starts the app afresh, with only what is stored on the phone. */
async function launch() {
  stop()
  const gate = createGate(currentLogin())
  const verdicts = new Set<Verdict>()
  gate.state.subscribe((state) => verdicts.add(verdictOf(state)))
  stop = gate.start()
  await settle()
  return { ...gate, verdicts, standing: () => standingOf(gate.state.getState()) }
}

function serverSaying(row: Row, terms?: { paidFor: number }) {
  const answer = () => ({ ...statusOf(row, terms), storeAnswered: true })
  return fakeServer({ [read]: answer, [refresh]: answer, [verify]: () => statusOf('renewing') })
}
const serverGone = () => fakeServer({ [read]: unreachable, [refresh]: unreachable, [verify]: unreachable })

function returnToApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')
  return settle()
}

beforeEach(async () => {
  jest.useFakeTimers({ now: serverNow })
  await AsyncStorage.clear()
  await signIn()
})
afterEach(async () => {
  stop()
  await endLogin()
})

describe('the verdict', () => {
  test('a slow answer from before her purchase does not lock her again', async () => {
    const server = serverSaying('never_subscribed')
    const gate = await launch()
    const stale = statusOf('never_subscribed', { at: serverNow - SECOND })
    server.routes[read] = () => new Promise((resolve) => setTimeout(resolve, 500, stale))

    void gate.check()
    await gate.receive(purchase)
    await settle()
    expect(gate.standing()).toBe('renewing')
  })

  test('a renewal at the end of her paid time passes without a lock or a skeleton', async () => {
    serverSaying('renewing', { paidFor: HOUR })
    const gate = await launch()
    const server = serverSaying('renewing')
    gate.verdicts.clear()

    await jest.advanceTimersByTimeAsync(HOUR + tickInterval)
    expect(server.calls).toEqual([read])
    expect([...gate.verdicts]).toEqual(['open'])
  })

  test('back after a week, she waits for the server rather than meeting a lock', async () => {
    serverSaying('renewing')
    const gate = await launch()
    jest.setSystemTime(serverNow + 7 * DAY)
    await returnToApp()
    expect(gate.standing()).toBe('renewing')
    expect(gate.verdicts).not.toContain('locked')
  })

  test('restarts do not renew the offline allowance', async () => {
    serverSaying('renewing')
    await launch()
    serverGone()
    const standings = []
    for (const days of [1, 2, 2.9, 3.1]) {
      jest.setSystemTime(serverNow + days * DAY)
      standings.push((await launch()).standing())
    }
    expect(standings).toEqual(['renewing', 'renewing', 'renewing', 'unconfirmed'])
  })

  test('a spent allowance opens nothing at launch, even for the moment before the server answers', async () => {
    serverSaying('renewing')
    await launch()
    serverSaying('ended')
    jest.setSystemTime(serverNow + 4 * DAY)
    expect([...(await launch()).verdicts]).toEqual(['unknown', 'locked'])
  })

  test('after a paid route refuses her, going offline does not bring the old verdict back', async () => {
    serverSaying('renewing')
    await launch()
    serverGone().routes['GET /lesson'] = refuse('subscription_required')
    await expect(http.get('/lesson')).rejects.toMatchObject({ code: 'subscription_required' })
    await settle()
    expect((await launch()).standing()).toBe('unconfirmed')
  })

  test('a refresh over the rate limit falls back on reading her status', async () => {
    serverSaying('on_hold')
    const gate = await launch()
    serverSaying('renewing').routes[refresh] = refuse('rate_limited')
    await returnToApp()
    expect(gate.standing()).toBe('renewing')
  })
})

describe('a purchase token', () => {
  async function payWhileVerifyIsDown() {
    const server = serverSaying('never_subscribed')
    server.routes[verify] = refuse('store_unavailable')
    const gate = await launch()
    await gate.receive(purchase)
    expect(gate.standing()).toBe('unlocking')
    return gate
  }

  test('is on the phone before verify is called', async () => {
    let storedAtVerify: string | null = null
    serverSaying('never_subscribed').routes[verify] = async () => {
      storedAtVerify = await AsyncStorage.getItem('receipts/her')
      return statusOf('renewing')
    }
    await (await launch()).receive(purchase)
    expect(storedAtVerify).toContain('paid')
    expect(await AsyncStorage.getItem('receipts/her')).toBeNull()
  })

  test.each([
    ['by itself', () => jest.advanceTimersByTimeAsync(tickInterval)],
    ['on her return to the app', returnToApp],
  ])('is resent %s, and never again once the server has it', async (_, trigger) => {
    const gate = await payWhileVerifyIsDown()
    const server = serverSaying('renewing')
    await trigger()
    expect(gate.standing()).toBe('renewing')
    await jest.advanceTimersByTimeAsync(3 * tickInterval)
    expect(server.calls.filter((call) => call === verify)).toHaveLength(1)
  })

  test('outlives a sign-out, and is sent only as her', async () => {
    await payWhileVerifyIsDown()
    const senders: unknown[] = []
    serverSaying('never_subscribed').routes[verify] = ({ authorization }) => {
      senders.push(authorization)
      return statusOf('renewing')
    }
    for (const userId of ['another', 'her']) {
      await endLogin()
      await signIn(userId)
      await launch()
    }
    expect(senders).toEqual(['Bearer her-token'])
  })

  test('that arrives after she signed out is not sent as the next person', async () => {
    const server = serverSaying('never_subscribed')
    const hers = await launch()
    await endLogin()
    await signIn('another')
    await hers.receive(purchase)
    expect(server.calls).not.toContain(verify)
    expect(await AsyncStorage.getItem('receipts/her')).toContain('paid')
  })

  test.each([
    ['purchase_taken', 'another account'],
    ['purchase_invalid', 'support code'],
  ] as const)('refused as %s is dropped, and she is told', async (code, words) => {
    serverSaying('never_subscribed').routes[verify] = refuse(code)
    const gate = await launch()
    await gate.receive(purchase)
    expect(gate.standing()).toBe('never_subscribed')
    expect(toast()?.message).toContain(words)
  })
})

describe('Restore', () => {
  const owning = (...tokens: string[]) =>
    ({ restore: async () => tokens.map((purchaseToken) => ({ ...purchase, purchaseToken })) }) as Billing

  const verdicts: Record<string, () => unknown> = {
    hers: () => statusOf('renewing'),
    over: () => statusOf('ended'),
    waiting: () => statusOf('payment_pending'),
    taken: refuse('purchase_taken'),
    down: refuse('store_unavailable'),
  }

  test.each([
    [[], 'nothing'],
    [['over'], 'nothing'],
    [['waiting'], 'pending'],
    [['taken', 'over'], 'taken'],
    [['taken', 'down'], 'unreachable'],
    [['taken', 'down', 'hers'], 'restored'],
  ])('of %j ends as %s', async (tokens, outcome) => {
    serverSaying('never_subscribed').routes[verify] = ({ body }) => verdicts[String(body.purchaseToken)]?.()
    expect(await restorePurchases(await launch(), owning(...tokens))).toBe(outcome)
  })
})
