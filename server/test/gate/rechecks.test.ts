import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { asc, eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { taskRuns } from '../../src/db/schema/operations'
import { subscriptionChecks } from '../../src/db/schema/subscriptions'
import { onPostgres } from '../support/database'
import { googleError } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer, holdNextRead } = useAppWithPlay()

const historyOf = (her) =>
  app
    .db()
    .select()
    .from(subscriptionChecks)
    .where(eq(subscriptionChecks.userId, her.id))
    .orderBy(asc(subscriptionChecks.id))

const many = (count, make) => Promise.all(Array.from({ length: count }, make))

describe('acknowledging', () => {
  test('scenario 1: she is open at once, and the server keeps trying across a restart', async () => {
    play.intercept = (call) => (call.kind === 'acknowledge' ? googleError(503) : undefined)
    const { her, token } = await buyer('ACTIVE', clock.in(30 * DAY))
    expect(await her.isOpen()).toBe(true)

    const waits = []
    for (let attempt = 0; attempt < 10; attempt++) {
      const next = await app.runTask('acknowledge')
      waits.push((next - clock.now()) / 1000)
      clock.set(next)
    }
    expect(waits).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900])

    await app.restart()
    play.intercept = undefined
    expect(await app.runTask('acknowledge')).toBeNull()
    expect(play.isAcknowledged(token)).toBe(true)
  })

  test.each([400, 409])(
    'a %s is followed by a read, which stops the tries only if it shows acknowledged',
    async (status) => {
      const { token } = await buyer('ACTIVE', clock.in(DAY))
      play.intercept = (call) =>
        call.kind === 'acknowledge' ? googleError(status, 'concurrentUpdate') : undefined
      clock.set(await app.runTask('acknowledge'))

      play.set(token, 'ACTIVE', clock.in(DAY), { acknowledged: true })
      expect(await app.runTask('acknowledge')).toBeNull()
      expect(play.count('acknowledge')).toBe(2)
    },
  )

  test('a pending payment is acknowledged only once it arrives, with no help from her phone', async () => {
    const { her, token } = await buyer('PENDING')
    await app.runTask('acknowledge')
    expect(play.count('acknowledge')).toBe(0)

    play.set(token, 'ACTIVE', clock.in(30 * DAY))
    clock.advance(10 * MINUTE)
    await app.runTask('store-checks')
    await app.runTask('acknowledge')
    expect([await her.isOpen(), play.isAcknowledged(token)]).toEqual([true, true])
  })

  test('a token sent during an outage is verified and acknowledged after it, though she never returns', async () => {
    play.intercept = () => googleError(503)
    const { her, token } = await buyer('ACTIVE', clock.in(30 * DAY))
    expect(await her.isOpen()).toBe(false)

    play.intercept = undefined
    clock.advance(MINUTE)
    await app.runTask('store-checks')
    await app.runTask('acknowledge')
    expect([await her.isOpen(), play.isAcknowledged(token)]).toEqual([true, true])
  })
})

describe('the order of answers', () => {
  async function overtake(second) {
    const { her, token } = await buyer('ACTIVE', clock.in(DAY))
    const { reached, release } = holdNextRead()
    const slow = her.refresh()
    await reached

    play.refund(token)
    expect((await (await second.signIn(her.idToken)).refresh()).body.access).toBe(false)
    release()
    expect((await slow).body.access).toBe(false)
    return (await historyOf(her)).at(-1).outcome
  }

  test('a slow "active" does not undo a later "expired"', async () => {
    expect(await overtake(app)).toBe('outdated')
  })

  test.runIf(onPostgres)('nor does it across two servers', async () => {
    expect(await overtake(await app.sibling())).toBe('outdated')
  })

  test('a slow "active" does not settle a refund that was listed meanwhile', async () => {
    const { her, token } = await buyer('ACTIVE', clock.in(9 * DAY))
    const { reached, release } = holdNextRead()
    const slow = her.refresh()
    await reached
    play.refund(token)
    await app.runTask('refunds')
    release()
    await slow

    await app.runTask('store-checks')
    expect(await her.isOpen()).toBe(false)
  })
})

describe('the daily check', () => {
  test('reads each token within a day, across a restart, and not sooner than it must', async () => {
    const { her, token } = await buyer('ACTIVE', clock.in(30 * DAY))
    play.set(token, 'PAUSED', clock.now())
    clock.advance(22 * HOUR)
    await app.runTask('store-checks')
    expect(play.count('read')).toBe(1)

    await app.restart()
    clock.advance(HOUR)
    await app.runTask('store-checks')
    expect(await her.isOpen()).toBe(false)
    expect(await historyOf(her)).toMatchObject([
      { trigger: 'verify', outcome: 'changed', stateBefore: null, stateAfter: 'active' },
      {
        trigger: 'daily',
        outcome: 'changed',
        storeSaid: 'paused',
        stateBefore: 'active',
        stateAfter: 'paused',
      },
    ])
  })

  test('scenario 17: 410 expires a row; other errors lock nobody, stop nothing and are recorded', async () => {
    const faults = [
      [googleError(410, 'purchaseTokenNoLongerValid'), 'gone'],
      [googleError(401, 'permissionDenied'), 'misconfigured'],
      [googleError(404, 'applicationNotFound'), 'misconfigured'],
      [googleError(403, 'rateLimitExceeded'), 'over_quota'],
      [googleError(404, 'purchaseTokenNotFound'), 'invalid'],
      [{ body: '<html>' }, 'unreachable'],
      [{ hangUp: true }, 'unreachable'],
    ]
    const unlucky = await many(faults.length, () => buyer('ACTIVE', clock.in(30 * DAY)))
    clock.advance(MINUTE)
    const others = await many(40, () => buyer('ACTIVE', clock.in(30 * DAY)))
    play.intercept = (call) => faults[unlucky.findIndex(({ token }) => token === call.token)]?.[0]

    clock.advance(DAY)
    await app.runTask('store-checks')
    for (const [index, { her }] of unlucky.entries()) {
      const outcome = faults[index][1]
      expect((await historyOf(her))[1]).toMatchObject({ trigger: 'daily', outcome })
      expect(await her.isOpen()).toBe(outcome !== 'gone')
    }
    for (const { token } of others) expect(play.count('read', token)).toBe(2)

    clock.advance(2 * DAY)
    await app.runTask('store-checks')
    expect(play.count('read', unlucky[0].token)).toBe(2)
  })

  test('backs off from a token that keeps failing, to once an hour', async () => {
    const { token } = await buyer('ACTIVE', clock.in(30 * DAY))
    play.intercept = (call) => (call.kind === 'read' ? googleError(500) : undefined)
    clock.advance(DAY)
    for (let minute = 0; minute < 200; minute += 2) {
      await app.runTask('store-checks')
      clock.advance(2 * MINUTE)
    }
    // The purchase, then after about 0, 2, 4, 8, 16, 32, 64, 124 and 184 minutes.
    expect(play.count('read', token)).toBe(10)
  })

  test('drops a token that expired more than 60 days ago', async () => {
    await buyer('EXPIRED', clock.in(-61 * DAY))
    clock.advance(2 * DAY)
    await app.runTask('store-checks')
    expect(play.count('read')).toBe(1)
  })

  test('keeps to 30 reads a second and reads each token once, however many servers run it', async () => {
    const her = await app.signIn()
    for (let count = 0; count < 100; count++) {
      clock.advance(4000)
      await her.verify(play.sell('ACTIVE', clock.in(30 * DAY)))
    }
    clock.advance(DAY)
    play.calls = []
    const startedAt = clock.now()
    await Promise.all(
      (onPostgres ? [app, await app.sibling()] : [app]).map((one) => one.runTask('store-checks')),
    )

    const reads = play.calls.filter(({ kind }) => kind === 'read')
    expect(new Set(reads.map(({ token }) => token)).size).toBe(100)
    expect(reads).toHaveLength(100)
    for (const [index, { at }] of reads.entries())
      expect(at - startedAt).toBeGreaterThanOrEqual(Math.floor(index / 30) * 1000)
  })
})

describe('the refund list', () => {
  async function noticeRefunds() {
    await app.runTask('refunds')
    await app.runTask('store-checks')
  }

  test('locks everyone on its pages whose token has ended, and nobody for the refund of an old order', async () => {
    const refunded = await many(7, () => buyer('ACTIVE', clock.in(30 * DAY)))
    const stillPaying = await buyer('ACTIVE', clock.in(30 * DAY))
    await noticeRefunds()

    for (const { token } of refunded) play.refund(token)
    for (const purchaseToken of [stillPaying.token, 'not-ours']) {
      play.refunds.push({ purchaseToken, voidedTimeMillis: clock.now().getTime() })
    }
    await noticeRefunds()

    for (const { her } of refunded) expect(await her.isOpen()).toBe(false)
    expect(await stillPaying.her.isOpen()).toBe(true)
    expect((await historyOf(refunded[0].her)).at(-1)).toMatchObject({
      trigger: 'refund',
      stateAfter: 'expired',
    })
  })

  test('misses nothing that was listed while it could not be read, and says why it failed', async () => {
    const { her, token } = await buyer('ACTIVE', clock.in(30 * DAY))
    await noticeRefunds()
    play.refund(token)

    play.intercept = (call) => (call.kind === 'refunds' ? googleError(403, 'forbidden') : undefined)
    clock.advance(3 * HOUR)
    await expect(app.runTask('refunds')).rejects.toThrow()
    const [run] = await app.db().select().from(taskRuns).where(eq(taskRuns.name, 'refunds'))
    expect(run.failure).toBe('Play refuses our service account')

    play.intercept = undefined
    await noticeRefunds()
    expect(await her.isOpen()).toBe(false)
  })
})

describe("Play's errors", () => {
  test.each([
    [googleError(400, 'invalid'), 422],
    [googleError(404, 'notFound'), 422],
    [googleError(410, 'subscriptionPurchaseNoLongerAvailable'), 200],
    [googleError(401, 'permissionDenied'), 503],
    [googleError(403, 'projectNotLinked'), 503],
    [googleError(404, 'applicationNotFound'), 503],
    [googleError(403, 'rateLimitExceeded'), 503],
    [googleError(409, 'concurrentUpdate'), 503],
    [googleError(429, 'rateLimitExceeded'), 503],
    [googleError(500), 503],
    [{ status: 404, body: 'A proxy says no' }, 503],
  ])('%j on a new token is a %s, and opens nothing', async (error, status) => {
    const her = await app.signIn()
    play.intercept = (call) => (call.kind === 'read' ? error : undefined)
    expect((await her.verify(play.sell('ACTIVE', clock.in(DAY)))).status).toBe(status)
    expect(await her.isOpen()).toBe(false)
  })

  test('a refresh during an outage keeps her verdict, and says that the store did not answer', async () => {
    const { her } = await buyer('ACTIVE', clock.in(DAY))
    play.intercept = () => ({ hangUp: true })
    expect(await her.refresh()).toMatchObject({ status: 200, body: { access: true, storeAnswered: false } })
  })

  test('a call that is never answered times out', async () => {
    const her = await app.signIn()
    play.intercept = (call) => (call.kind === 'read' ? new Promise(() => {}) : undefined)
    expect((await her.verify('any')).body.code).toBe('store_unavailable')
    expect((await historyOf(her))[0].storeSaid).toBe('Play did not answer in time')
  })

  test('the access token is shared, renewed five minutes early, and renewed once when refused', async () => {
    clock.advance(HOUR)
    const [{ her }] = await many(5, () => buyer('ACTIVE', clock.in(DAY)))
    const renewalsAfter = async (step) => (step(), await her.refresh(), play.count('token'))

    expect(await renewalsAfter(() => clock.advance(54 * MINUTE))).toBe(1)
    expect(await renewalsAfter(() => clock.advance(MINUTE))).toBe(2)
    expect(await renewalsAfter(() => play.accessTokens.clear())).toBe(3)
    expect((await historyOf(her)).at(-1).outcome).toBe('unchanged')
  })
})
