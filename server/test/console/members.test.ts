import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { beforeEach, describe, expect, test } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { googleError } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer } = useAppWithPlay()

let admin
beforeEach(async () => void (admin = await app.signIn('admin')))

const at = (her, rest = '') => `/admin/members/${her.id}${rest}`
const detailOf = async (her) => (await admin.get(at(her))).body
const historyOf = async (her, query = '') => (await admin.get(at(her, `/history${query}`))).body
const recheck = async (her) => (await admin.post(at(her, '/recheck'))).body
const name = (her, displayName) =>
  her.put('/me/profile', { displayName, country: 'KE', womanConfirmed: true })
const takeStoreDown = (status = 503) =>
  (play.intercept = ({ kind }) => (kind === 'token' ? undefined : googleError(status)))

function addVisitors(count) {
  const visitor = (_, n) => ({ displayName: 'Other', supportCode: `X${n}`, createdAt: clock.in(1) })
  return app
    .db()
    .insert(users)
    .values(Array.from({ length: count }, visitor))
}

async function find(q, more = '') {
  const { status, body } = await admin.get(`/admin/members?q=${encodeURIComponent(q)}${more}`)
  expect(status, q).toBe(200)
  return body.items.map(({ id }) => id)
}

describe('search', () => {
  test.each([0, 2100])(
    'finds only her by each thing that she might quote, behind %d newer',
    async (newer) => {
      const her = await app.signIn('zoe-adeyemi')
      await name(her, 'Zoë Adéyẹmí')
      await her.verify(play.sell('ACTIVE', clock.in(DAY), { orderId: 'GPA.3312-0001-0002-00003..4' }))
      await name(
        (await buyer('ACTIVE', clock.in(DAY), { orderId: 'GPA.3312-0001-0002-00009' })).her,
        'Amara Obi',
      )
      const code = (await her.get('/me')).body.supportCode

      if (newer) await addVisitors(newer)

      const names = ['Zoë', 'adeyemi zo']
      const emails = ['ZOE-adeyemi@demo.example', 'zoe-adeyemi@de']
      const codes = [code, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()]
      const orders = ['GPA.3312-0001-0002-00003', 'gpa.3312-0001-0002-00003..0']
      for (const q of [...names, ...emails, ...codes, ...orders]) expect(await find(q), q).toEqual([her.id])
    },
  )

  test('takes wildcards and operators as text', async () => {
    for (const q of ['%', '_', '\\', "'", '&|!', '😀', '..']) expect(await find(q), q).toEqual([])
  })

  test('pages through many matches, and narrows to a group', async () => {
    const women = []
    for (let count = 0; count < 23; count++) {
      women.push(await app.signIn())
      await name(women.at(-1), `Grace ${count}`)
    }
    const first = (await admin.get('/admin/members?q=grace')).body
    const all = [...first.items.map(({ id }) => id), ...(await find('grace', `&cursor=${first.nextCursor}`))]
    expect(all.toSorted()).toEqual(women.map(({ id }) => id).toSorted())

    await admin.put(at(women[3], '/suspension'))
    await admin.put(at(women[4], '/role'), { role: 'expert' })
    expect(await find('grace', '&group=suspended')).toEqual([women[3].id])
    expect(await find('', '&group=expert')).toEqual([women[4].id])
  })
})

test('her page, the list and the chart all give the verdict that the gate gives her', async () => {
  const women = [await app.signIn()]
  for (const state of ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD', 'ON_HOLD', 'PAUSED', 'PENDING', 'EXPIRED']) {
    women.push((await buyer(state, clock.in(HOUR))).her, (await buyer(state, clock.in(9 * DAY))).her)
  }
  await women[1].verify(play.sell('ON_HOLD', clock.in(-DAY)))
  takeStoreDown()

  // Before the first expiries, within the day that a late renewal is given, and after it.
  for (const wait of [0, HOUR, DAY]) {
    clock.advance(wait)
    const { items } = (await admin.get('/admin/members')).body
    const tally = {}
    for (const her of women) {
      const { access, state, reason } = await her.status()
      expect(await her.isOpen()).toBe(access)
      expect((await detailOf(her)).verdict).toEqual({ access, state, reason })
      expect(items.find(({ id }) => id === her.id).verdict).toEqual({ access, state, reason })
      tally[`${state} ${reason}`] = (tally[`${state} ${reason}`] ?? 0) + 1
    }
    const { standings } = (await admin.get('/admin/gate')).body
    expect(Object.fromEntries(standings.map((one) => [`${one.state} ${one.reason}`, one.count]))).toEqual(
      tally,
    )
  }
})

test('a large membership is counted in the background, or on request once that has stopped', async () => {
  async function counted() {
    const { standings, countedAt } = (await admin.get('/admin/gate')).body
    return [standings[0].count, new Date(countedAt)]
  }
  await addVisitors(2100)
  const first = clock.now()
  expect(await counted()).toEqual([2100, first])

  await app.signIn()
  clock.advance(5 * MINUTE)
  expect(await counted()).toEqual([2100, first])
  await app.runTask('census')
  expect(await counted()).toEqual([2101, clock.now()])

  await app.signIn()
  clock.advance(15 * MINUTE)
  expect(await counted()).toEqual([2102, clock.now()])
})

describe('Recheck now', () => {
  test('changes nothing while the store is down, opens her once it has her payment, and records both', async () => {
    const { her, token } = await buyer('ON_HOLD', clock.in(-DAY))
    play.set(token, 'ACTIVE', clock.in(30 * DAY))
    takeStoreDown()
    expect(await recheck(her)).toMatchObject({
      storeAnswered: false,
      verdict: { access: false },
      purchases: [{ failedChecks: 1 }],
    })

    play.intercept = undefined
    expect(await recheck(her)).toMatchObject({
      storeAnswered: true,
      verdict: { access: true, reason: 'renewing' },
    })
    expect(await her.isOpen()).toBe(true)
    expect((await historyOf(her)).items).toMatchObject([
      { trigger: 'admin', outcome: 'changed', stateBefore: 'on_hold', stateAfter: 'active' },
      { trigger: 'admin', outcome: 'unreachable' },
      { trigger: 'verify', outcome: 'changed', stateBefore: null, stateAfter: 'on_hold' },
    ])
  })

  test('settles a token that she sent during an outage', async () => {
    takeStoreDown()
    const { her, token } = await buyer('ACTIVE', clock.in(DAY))
    expect(await detailOf(her)).toMatchObject({ purchases: [], waiting: [{ tokenTail: token.slice(-6) }] })
    play.intercept = undefined
    expect(await recheck(her)).toMatchObject({ waiting: [], verdict: { access: true } })
  })
})

test('her history pages, and can leave out the checks that found nothing', async () => {
  const { her } = await buyer('ACTIVE', clock.in(DAY))
  for (let count = 0; count < 21; count++) await recheck(her)
  const { items, nextCursor } = await historyOf(her)
  const rest = await historyOf(her, `?cursor=${nextCursor}`)
  expect([items.length, rest.items.length, rest.nextCursor]).toEqual([20, 2, null])
  expect((await historyOf(her, '?show=notable')).items).toMatchObject([{ outcome: 'changed' }])
})

describe('moving a purchase', () => {
  const move = (from, purchase, to) =>
    admin.post(at(from, `/purchases/${purchase.id}/move`), { toMemberId: to.id })

  test('opens the account that was refused, is logged on both, and outlasts later checks', async () => {
    const [first, second] = [await app.signIn(), await app.signIn()]
    await name(admin, 'Support desk')
    const token = play.sell('ACTIVE', clock.in(DAY), { account: (await first.status()).storeAccountId })
    await first.verify(token)
    await second.verify(token)
    const [{ purchase, owner }] = (await detailOf(second)).heldElsewhere
    expect([owner.id, purchase.opens]).toEqual([first.id, true])

    expect((await move(first, purchase, second)).status).toBe(204)
    for (const her of [first, second]) {
      const [latest] = (await historyOf(her)).items
      expect(latest).toMatchObject({ outcome: 'moved', adminName: 'Support desk' })
      expect(latest.storeSaid).toContain(`from account ${owner.supportCode}`)
    }
    expect((await first.verify(token)).body.code).toBe('purchase_taken')
    await recheck(second)
    expect([await first.isOpen(), await second.isOpen()]).toEqual([false, true])
    expect((await detailOf(second)).heldElsewhere).toEqual([])
  })

  test('is refused to the same account, to nobody, to one being deleted, and for all but one of two at once', async () => {
    const { her } = await buyer('ACTIVE', clock.in(DAY))
    const [purchase] = (await detailOf(her)).purchases
    const [leaving, ...others] = [await app.signIn(), await app.signIn(), await app.signIn()]
    await leaving.post('/me/deletion')

    expect((await move(her, purchase, her)).status).toBe(400)
    expect((await move(her, purchase, { id: crypto.randomUUID() })).status).toBe(404)
    expect((await move(her, purchase, leaving)).status).toBe(409)
    expect(await her.isOpen()).toBe(true)
    const answers = await Promise.all(others.map((other) => move(her, purchase, other)))
    expect(answers.map(({ status }) => status).toSorted()).toEqual([204, 409])
  })
})

test("no answer holds more than a token's tail", async () => {
  const { her, token: old } = await buyer('ACTIVE', clock.in(DAY))
  const current = play.sell('ACTIVE', clock.in(DAY), { linked: old })
  await her.verify(current)
  const { token: anothers } = await buyer('ACTIVE', clock.in(DAY))
  await her.verify(anothers)
  takeStoreDown()
  const waiting = play.sell('ACTIVE', clock.in(DAY))
  await her.verify(waiting)

  const reads = ['/admin/members', '/admin/gate', at(her), at(her, '/history')].map((path) => admin.get(path))
  const said = (await Promise.all([...reads, admin.post(at(her, '/recheck'))])).map(({ text }) => text).join()
  for (const token of [old, current, anothers, waiting]) {
    expect(said).toContain(token.slice(-6))
    expect(said).not.toContain(token.slice(-9))
  }
  expect(said).not.toContain((await her.status()).storeAccountId)
})

test('the overview shows what is owed, late and failing, until it is put right', async () => {
  const overview = async () => (await admin.get('/admin/gate')).body
  const runTasks = async () => {
    for (const task of ['acknowledge', 'store-checks', 'refunds']) await app.runTask(task).catch(() => {})
  }
  const { her } = await buyer('ACTIVE', clock.in(30 * DAY))
  clock.advance(DAY + HOUR)
  expect(await overview()).toMatchObject({ lateChecks: 1, storeErrors: [] })

  takeStoreDown(401)
  await runTasks()
  expect(await overview()).toMatchObject({
    unacknowledged: { count: 1, items: [{ owner: { id: her.id }, attempts: 1 }] },
    storeErrors: [{ problem: 'misconfigured', message: 'Play refuses our service account' }],
    refundCheck: { failure: expect.stringContaining('Play refuses our service account') },
  })

  play.intercept = undefined
  clock.advance(DAY + HOUR)
  await runTasks()
  const worked = { failure: null, succeededAt: expect.any(String) }
  expect(await overview()).toMatchObject({
    unacknowledged: { count: 0 },
    storeErrors: [],
    lateChecks: 0,
    dailyCheck: worked,
    refundCheck: worked,
  })
})
