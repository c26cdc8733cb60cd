import { DAY, MINUTE } from '@wlj/contract/time'
import { describe, expect, test } from 'vitest'
import { useApp } from '../support/app'
import { useAppWithPlay } from '../support/with-play'

/** What the gate relies on, of any store. `counter` does what a woman or the store's staff would. */
function behavesAsAStore(app, counter) {
  const store = () => app.ctx().store

  async function buy(pending = false) {
    const her = await app.signIn()
    const { storeAccountId } = await her.status()
    return { her, storeAccountId, token: await counter.sell(her, storeAccountId, pending) }
  }

  test('reads a purchase, which awaits acknowledgement until it gets one', async () => {
    const { token, storeAccountId } = await buy()
    const purchase = await store().read(token)
    const expiresAt = app.clock.in(30 * DAY)
    expect(purchase).toMatchObject({
      state: 'active',
      autoRenews: true,
      awaitsAcknowledgement: true,
      storeAccountId,
      expiresAt,
    })

    await store().acknowledge(token, purchase.productId)
    expect(await store().read(token)).toEqual({ ...purchase, awaitsAcknowledgement: false })
  })

  test('refuses an unknown token, and to acknowledge a pending payment', async () => {
    await expect(store().read('unknown')).rejects.toMatchObject({ fault: 'invalid' })
    const { token } = await buy(true)
    const { state, productId } = await store().read(token)
    expect(state).toBe('pending')
    await expect(store().acknowledge(token, productId)).rejects.toMatchObject({ fault: 'invalid' })
  })

  test('stops renewals and leaves the paid time', async () => {
    const { token } = await buy()
    await store().stopRenewals(token)
    expect(await store().read(token)).toMatchObject({
      state: 'canceled',
      autoRenews: false,
      expiresAt: app.clock.in(30 * DAY),
    })
  })

  test('lists refunds since a moment', async () => {
    const { her, token } = await buy()
    await counter.refund(her, token)
    expect((await store().listRefunds(app.clock.in(-MINUTE))).purchaseTokens).toEqual([token])
    expect((await store().listRefunds(app.clock.in(MINUTE))).purchaseTokens).toEqual([])
    expect((await store().read(token)).state).toBe('expired')
  })

  test('fails every call as unreachable in an outage', async () => {
    const { her, token } = await buy()
    await counter.goDown(her)
    const calls = [store().read(token), store().acknowledge(token, 'any'), store().stopRenewals(token)]
    const faults = await Promise.all(
      [...calls, store().listRefunds(app.clock.now())].map((call) => call.catch((error) => error.fault)),
    )
    expect(faults).toEqual(Array(4).fill('unreachable'))
  })
}

describe('Google Play', () => {
  const { app, play, clock } = useAppWithPlay()
  behavesAsAStore(app, {
    sell: (_her, account, pending) =>
      play.sell(pending ? 'PENDING' : 'ACTIVE', clock.in(30 * DAY), { account }),
    refund: (_her, token) => play.refund(token),
    goDown: () => (play.intercept = () => ({ hangUp: true })),
  })

  test('leaves the local store off', async () => {
    expect((await (await app.signIn()).post('/local-store/purchases', { productId: 'monthly' })).status).toBe(
      404,
    )
  })
})

describe('the local store', () => {
  behavesAsAStore(useApp(), {
    async sell(her, _account, pending) {
      if (pending) await her.manage('next-pending')
      return (await her.post('/local-store/purchases', { productId: 'monthly' })).body.purchaseToken
    },
    refund: (her) => her.manage('refund'),
    goDown: (her) => her.manage('outage'),
  })
})
