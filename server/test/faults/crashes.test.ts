import { DAY } from '@wlj/contract/time'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { createDatabase, onPostgres } from '../support/database'
import { startMockPlay } from '../support/mock-play'
import { startProcess } from '../support/process'

const patiently = { timeout: 100_000, interval: 200 }

async function setUp() {
  const [database, play] = [await createDatabase(), await startMockPlay()]
  onTestFinished(() => Promise.all([database.drop(), play.close()]))
  const start = () => startProcess('demo', { ...database.env, ...play.env })
  const server = await start()
  const sell = () => play.sell('ACTIVE', new Date(Date.now() + 30 * DAY))
  return { database, play, server, start, sell }
}

test('SIGKILL at each step of verify loses no purchase and leaves none unacknowledged, with no help from her phone', async () => {
  const { database, play, server, start, sell } = await setUp()
  const arrivals = []
  const stalls = new Map()
  play.intercept = (call, answer) => stalls.get(`${call.kind} ${call.token}`)?.(answer)

  /** Each woman's purchase is brought to a different step and kept there, and one kill meets them all. */
  async function bringTo(kind, { playActs }) {
    const [her, token] = [await server.signIn(), sell()]
    await new Promise((reached) => {
      stalls.set(`${kind} ${token}`, async (answer) => {
        const result = playActs && (await answer())
        reached()
        return kind === 'read' && playActs ? result : new Promise(() => {})
      })
      her.verify(token).catch(() => {})
    })
    arrivals.push({ her, token })
  }

  await bringTo('acknowledge', { playActs: false })
  await bringTo('acknowledge', { playActs: true })
  const blocker = onPostgres && new pg.Client(database.env.DATABASE_URL)
  if (blocker) {
    // Stops the next one inside its transaction: the row is written and not committed.
    await blocker.connect()
    await blocker.query('begin; lock table subscription_checks')
    await bringTo('read', { playActs: true })
    const waiting = `select from pg_locks where not granted and relation = 'subscription_checks'::regclass`
    await expect.poll(async () => (await blocker.query(waiting)).rowCount, patiently).toBeGreaterThan(0)
  }
  await bringTo('read', { playActs: false })

  await server.stop('SIGKILL')
  if (blocker) await blocker.end()
  play.intercept = undefined
  const restarted = await start()

  for (const { her, token } of arrivals) {
    await expect.poll(() => play.isAcknowledged(token), patiently).toBe(true)
    expect(await (await restarted.signIn(her.idToken)).isOpen()).toBe(true)
  }
}, 300_000)

test('SIGKILL under load loses no write that was answered', async () => {
  const { server, start } = await setUp()
  const women = await Promise.all(Array.from({ length: 8 }, () => server.signIn()))
  const answered = women.map(() => 0)
  const writers = women.map(async (her, index) => {
    const write = (headline) =>
      her.put('/me/profile', { displayName: 'Her', country: 'NG', womanConfirmed: true, headline })
    while ((await write(`${answered[index] + 1}`).catch(() => ({}))).status === 200) answered[index]++
  })

  await expect.poll(() => Math.min(...answered), patiently).toBeGreaterThan(20)
  await server.stop('SIGKILL')
  await Promise.all(writers)

  const restarted = await start()
  for (const [index, { idToken }] of women.entries()) {
    const { headline } = (await (await restarted.signIn(idToken)).get('/me')).body
    expect(Number(headline)).toBeGreaterThanOrEqual(answered[index])
  }
})

test('SIGTERM finishes a request in flight, and then exits', async () => {
  const { play, server, sell } = await setUp()
  let stopped
  play.intercept = async (call) => {
    if (call.kind !== 'read') return
    stopped = server.stop('SIGTERM')
    const isListening = () =>
      server.stranger.get('/health').then(
        ({ status }) => status === 200,
        () => false,
      )
    await expect.poll(isListening, patiently).toBe(false)
  }

  expect(await (await server.signIn()).verify(sell())).toMatchObject({ status: 200, body: { access: true } })
  expect((await stopped).code).toBe(0)
})
