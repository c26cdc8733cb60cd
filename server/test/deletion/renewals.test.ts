import { erasureDelay } from '@wlj/contract/deletion'
import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { beforeEach, expect, test } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { renewalStops } from '../../src/db/schema/deletion'
import { googleError } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer } = useAppWithPlay()
beforeEach(() => app.db().delete(renewalStops))

const isCanceled = (token) => play.purchases.get(token).subscriptionState === 'SUBSCRIPTION_STATE_CANCELED'
const failCancelWith = (status) =>
  (play.intercept = ({ kind }) => (kind === 'cancel' ? googleError(status) : undefined))

async function runAfter(wait, task = 'stop-renewals') {
  clock.advance(wait)
  await app.runTask(task)
}

async function leaver(state = 'ACTIVE', extras = {}) {
  const { her, token } = await buyer(state, clock.in(20 * DAY), extras)
  expect((await her.post('/me/deletion')).status).toBe(200)
  return token
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'ON_HOLD', 'PAUSED'])(
  'a plan that is %s is stopped once, and nobody else’s',
  async (state) => {
    const stayer = await buyer('ACTIVE', clock.in(20 * DAY))
    const token = await leaver(state)
    await Promise.all([runAfter(0), runAfter(0)])
    await runAfter(2 * DAY)
    await runAfter(HOUR)
    expect([isCanceled(token), play.count('cancel'), isCanceled(stayer.token)]).toEqual([true, 1, false])
  },
)

test('a prepaid, canceled or expired plan is left alone', async () => {
  await leaver('ACTIVE', { renews: false })
  await leaver('CANCELED')
  await leaver('EXPIRED')
  await runAfter(0)
  expect(play.count('cancel')).toBe(0)
})

test('a failed stop is tried again after a pause, also across a restart', async () => {
  const token = await leaver()
  failCancelWith(503)
  await runAfter(0)
  await runAfter(1)
  expect([isCanceled(token), play.count('cancel')]).toEqual([false, 1])

  await app.restart()
  play.intercept = undefined
  await runAfter(MINUTE)
  expect(isCanceled(token)).toBe(true)
})

test('a dead token is not asked about again, and does not hold up erasure', async () => {
  await leaver()
  play.intercept = ({ token }) => token && googleError(410)
  await runAfter(0)
  await runAfter(2 * DAY)
  await runAfter(erasureDelay, 'erasure')
  expect([play.count('cancel'), await app.db().$count(users), await app.db().$count(renewalStops)]).toEqual([
    1, 0, 0,
  ])
})

test('a store that is down all week does not delay erasure, and she is still not charged again', async () => {
  const token = await leaver()
  failCancelWith(503)
  await runAfter(erasureDelay, 'erasure')
  await runAfter(0)
  expect([await app.db().$count(users), isCanceled(token)]).toEqual([0, false])

  play.intercept = undefined
  await runAfter(HOUR)
  expect([isCanceled(token), await app.db().$count(renewalStops)]).toEqual([true, 0])
})

test('a payment that clears after she asked is stopped too', async () => {
  const token = await leaver('PENDING')
  await runAfter(0)
  play.set(token, 'ACTIVE', clock.in(30 * DAY))
  await runAfter(HOUR, 'store-checks')
  await runAfter(0)
  expect([isCanceled(token), play.count('cancel')]).toEqual([true, 1])
})

test('so is a purchase that the store could not confirm before she asked', async () => {
  play.intercept = () => googleError(503)
  const token = await leaver()
  await runAfter(0)
  play.intercept = undefined
  await runAfter(HOUR, 'store-checks')
  await runAfter(0)
  expect(isCanceled(token)).toBe(true)
})
