import { DAY } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer } = useAppWithPlay()

test('an answer that leaves out the acknowledgement does not count as one', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  delete play.purchases.get(token).acknowledgementState
  await her.refresh()
  await app.runTask('acknowledge')

  expect(play.isAcknowledged(token)).toBe(true)
})

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'an answer of %s that leaves out the expiry takes none of her paid time, and adds none',
  async (state) => {
    const { her, token } = await buyer('ACTIVE', clock.in(9 * DAY))
    play.set(token, state, undefined)
    expect((await her.refresh()).body).toMatchObject({
      access: true,
      expiresAt: clock.in(9 * DAY).toISOString(),
    })

    clock.advance(10 * DAY)
    expect(await her.isOpen()).toBe(false)
  },
)

test.each(['EXPIRED', 'CANCELED'])(
  'a pending plan change that ends as %s, with no time ever paid for, leaves the old plan open',
  async (state) => {
    const { her, token: linked } = await buyer('ACTIVE', clock.in(9 * DAY), { acknowledged: true })
    const change = play.sell('PENDING', undefined, { linked })
    await her.verify(change)

    play.set(change, state, undefined, { linked })
    expect((await her.refresh()).body).toMatchObject({ access: true, reason: 'renewing' })
    await app.runTask('acknowledge')
    expect(play.count('acknowledge')).toBe(0)
  },
)

test('a plan change retires the old token even if only its pending answer named it', async () => {
  const { her, token: linked } = await buyer('ACTIVE', clock.in(300 * DAY))
  const change = play.sell('PENDING', undefined, { linked })
  await her.verify(change)

  play.set(change, 'ACTIVE', clock.in(DAY))
  await her.verify(change)
  play.refund(change)
  expect((await her.refresh()).body.access).toBe(false)
})
