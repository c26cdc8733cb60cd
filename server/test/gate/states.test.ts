import { DAY, HOUR } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { packageName } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer } = useAppWithPlay()

test.each([
  ['PENDING', undefined, {}, [false, null, 'payment_pending']],
  ['PENDING_PURCHASE_CANCELED', undefined, {}, [false, null, 'never_subscribed']],
  ['ACTIVE', DAY, {}, [true, 'active', 'renewing']],
  ['ACTIVE', DAY, { renews: false }, [true, 'active', 'ending']],
  ['ACTIVE', -HOUR, { renews: false }, [false, 'expired', 'ended']],
  ['CANCELED', DAY, {}, [true, 'active', 'ending']],
  ['CANCELED', -HOUR, {}, [false, 'canceled', 'ended']],
  ['IN_GRACE_PERIOD', DAY, {}, [true, 'grace', 'payment_failed']],
  ['ON_HOLD', DAY, {}, [false, 'on_hold', 'payment_failed']],
  ['PAUSED', DAY, {}, [false, 'on_hold', 'paused']],
  ['EXPIRED', DAY, {}, [false, 'expired', 'ended']],
])('%s, with %s ms left and %o, gives %o', async (storeState, left, extras, [access, state, reason]) => {
  const her = await app.signIn()
  const verified = await her.verify(play.sell(storeState, left && clock.in(left), extras))

  expect(verified.status).toBe(200)
  expect(verified.body).toMatchObject({ access, state, reason })
  expect(await her.status()).toEqual(verified.body)
  expect(await her.isOpen()).toBe(access)
})

test('a visitor has never subscribed, and staff are open without paying', async () => {
  const nothing = { state: null, productId: null, expiresAt: null, willRenew: false }
  expect(await (await app.signIn()).status()).toMatchObject({
    ...nothing,
    access: false,
    reason: 'never_subscribed',
  })
  for (const role of ['expert', 'admin']) {
    const staff = await app.signIn(role)
    expect(await staff.status()).toMatchObject({ ...nothing, access: true, reason: 'staff' })
    expect(await staff.isOpen()).toBe(true)
  }
})

test('Manage leads to her product while it runs, and to the list once it has ended', async () => {
  const list = 'https://play.google.com/store/account/subscriptions'
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  expect(await her.status()).toMatchObject({
    willRenew: true,
    manageUrl: `${list}?sku=membership&package=${packageName}`,
  })

  play.set(token, 'EXPIRED', clock.now())
  expect((await her.refresh()).body).toMatchObject({ willRenew: false, manageUrl: list })
})

test('a state that we do not know changes nothing, and is logged', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  play.set(token, 'HIBERNATING', clock.now())

  expect((await her.verify(token)).body).toMatchObject({ access: true, reason: 'renewing' })
  expect(app.logged.join()).toContain('SUBSCRIPTION_STATE_HIBERNATING')
  expect(app.logged.join()).not.toContain(token)
  expect((await (await app.signIn()).verify(play.sell('UNSPECIFIED', clock.in(DAY)))).body.access).toBe(false)
})

test('a returning member whose payment is pending is not offered a second plan', async () => {
  const { her } = await buyer('EXPIRED', clock.in(-DAY))
  expect((await her.verify(play.sell('PENDING'))).body.reason).toBe('payment_pending')
})

test('scenario 6: a canceled plan is open to its last millisecond and then locked, with no task run', async () => {
  const { her } = await buyer('CANCELED', clock.in(DAY))
  clock.advance(DAY - 1)
  expect(await her.isOpen()).toBe(true)
  clock.advance(1)
  expect(await her.isOpen()).toBe(false)
  expect(play.count('read')).toBe(1)
})

test('scenario 8: a state or expiry sent by the phone is ignored', async () => {
  const her = await app.signIn()
  const claim = { state: 'active', access: true, expiresAt: clock.in(365 * DAY) }
  const { body } = await her.post('/subscriptions/verify', {
    purchaseToken: play.sell('PAUSED', clock.now()),
    ...claim,
  })

  expect(body).toMatchObject({ access: false, state: 'on_hold', reason: 'paused' })
  expect(await her.isOpen()).toBe(false)
})

test('scenario 10: with two live tokens, she stays open when either ends', async () => {
  for (const ending of [0, 1]) {
    const her = await app.signIn()
    const tokens = [play.sell('ACTIVE', clock.in(DAY)), play.sell('CANCELED', clock.in(9 * DAY))]
    for (const token of tokens) await her.verify(token)

    play.set(tokens[ending], 'EXPIRED', clock.in(20 * DAY))
    expect((await her.refresh()).body.access).toBe(true)
  }
})

test('scenario 12: fixing the payment reopens the rooms at the next refresh, with no token sent', async () => {
  const { her, token } = await buyer('ON_HOLD', clock.in(-DAY))
  play.set(token, 'ACTIVE', clock.in(30 * DAY))
  expect(await her.isOpen()).toBe(false)
  expect((await her.refresh()).body).toMatchObject({ access: true, storeAnswered: true })
})

test('scenario 18: a thousand calls by a member never reach the store', async () => {
  const { her } = await buyer('ACTIVE', clock.in(DAY))
  const before = play.calls.length
  const answers = await Promise.all(Array.from({ length: 1000 }, () => her.isOpen()))

  expect(answers.every(Boolean)).toBe(true)
  expect(play.calls).toHaveLength(before)
})
