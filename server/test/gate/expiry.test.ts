import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { onPostgres } from '../support/database'
import { googleError } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer, holdNextRead } = useAppWithPlay()

test.each([
  ['a second', 1000],
  ['three days', 3 * DAY],
])(
  'scenario 4: %s past the stored expiry, the server asks, finds the renewal and lets her in',
  async (_, late) => {
    const { her, token } = await buyer('ACTIVE', clock.in(DAY))
    clock.advance(DAY + late)
    const renewedUntil = clock.in(30 * DAY)
    play.set(token, 'ACTIVE', renewedUntil)

    expect(await her.isOpen()).toBe(true)
    expect((await her.status()).expiresAt).toBe(renewedUntil.toISOString())
    expect(play.count('read')).toBe(2)
  },
)

test.each(['ACTIVE', 'IN_GRACE_PERIOD'])(
  'past a row that was %s, all her first requests wait for one answer',
  async (state) => {
    const { her, token } = await buyer(state, clock.in(DAY))
    clock.advance(DAY)
    play.set(token, 'ON_HOLD', clock.now())

    expect(await Promise.all(Array.from({ length: 8 }, her.isOpen))).toEqual(Array(8).fill(false))
    expect(play.count('read')).toBe(2)
  },
)

test.runIf(onPostgres)('two servers ask once between them, and both wait for the answer', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  const herElsewhere = await (await app.sibling()).signIn(her.idToken)
  clock.advance(DAY)
  play.set(token, 'EXPIRED', clock.now())

  expect(await Promise.all([her.isOpen(), herElsewhere.isOpen()])).toEqual([false, false])
  expect(play.count('read')).toBe(2)
})

test.each([
  ['cannot be reached', () => googleError(503)],
  ['still says active', undefined],
])('when the store %s, she stays open for 24 hours, and it is asked once a minute', async (_, intercept) => {
  const { her } = await buyer('ACTIVE', clock.in(DAY))
  play.intercept = (call) => (call.kind === 'read' ? intercept?.() : undefined)

  const steps = [
    [DAY, true, 2],
    [MINUTE - 1, true, 2],
    [1, true, 3],
    [24 * HOUR - MINUTE - 1, true, 4],
    [1, false, 4],
  ]
  for (const [later, open, reads] of steps) {
    clock.advance(later)
    expect([await her.isOpen(), play.count('read')]).toEqual([open, reads])
  }
})

test('a store that hangs does not hold her request, and its late answer still counts', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  clock.advance(DAY)
  play.set(token, 'EXPIRED', clock.now())
  const { release } = holdNextRead()

  expect(await her.isOpen()).toBe(true)
  release()
  await expect.poll(her.isOpen, { timeout: 30_000 }).toBe(false)
  expect(play.count('read')).toBe(2)
})
