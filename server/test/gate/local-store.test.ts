import { DAY } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { useApp } from '../support/app'

const app = useApp()
const buy = (her) => her.post('/local-store/purchases', { productId: 'monthly' })

test('the Manage page takes a subscription through its whole life', async () => {
  const her = await app.member()
  const life = [
    ['renew', true, 'renewing'],
    ['cancel', true, 'ending'],
    ['resume', true, 'renewing'],
    ['decline', true, 'payment_failed'],
    ['hold', false, 'payment_failed'],
    ['recover', true, 'renewing'],
    ['pause', false, 'paused'],
    ['resume', true, 'renewing'],
    ['outage', true, 'renewing'],
    ['end-outage', true, 'renewing'],
    ['refund', false, 'ended'],
  ]
  for (const [action, access, reason] of life) {
    const { pathname, search } = new URL((await her.status()).manageUrl)
    expect((await app.stranger.get(pathname + search)).text).toContain(`/local-store/manage/${action}?`)
    expect(await her.manage(action), action).toMatchObject({ access, reason })
  }
  await expect(her.manage('resume')).rejects.toThrow('does not apply')
})

test('the next purchase can be set to fail, be cancelled or stay pending, once', async () => {
  const her = await app.signIn()
  await her.manage('next-fail')
  expect((await buy(her)).body.code).toBe('store_unavailable')
  await her.manage('next-cancel')
  expect((await buy(her)).body).toEqual({ canceled: true })
  await her.manage('next-pending')
  expect((await her.verify((await buy(her)).body.purchaseToken)).body.reason).toBe('payment_pending')

  expect((await her.manage('pay')).access).toBe(true)
  expect((await buy(her)).body.state).toBe('active')
})

test('a purchase opens nothing until it is verified, is remembered across a restart, and renews by itself', async () => {
  const her = await app.signIn()
  const { purchaseToken } = (await buy(her)).body
  expect(await her.isOpen()).toBe(false)

  await app.restart()
  expect((await her.get('/local-store/purchases')).body.purchases).toMatchObject([{ purchaseToken }])
  await her.verify(purchaseToken)

  app.clock.advance(95 * DAY)
  expect(await (await app.signIn(her.idToken)).status()).toMatchObject({
    access: true,
    expiresAt: app.clock.in(25 * DAY).toISOString(),
  })
})
