import { DAY } from '@wlj/contract/time'
import { expect, onTestFinished, test } from 'vitest'
import { startCluster } from '../../../scripts/lib/cluster'
import { scratchFolder } from '../support/database'
import { startMockPlay } from '../support/mock-play'
import { startProcess } from '../support/process'

const binaries = process.env.PG_BIN
const patiently = { timeout: 60_000, interval: 100 }

test.runIf(binaries)(
  'PostgreSQL restarts under load: callers get 503, nobody is signed out or locked, and tasks resume',
  async () => {
    const [cluster, play] = [await startCluster(binaries), await startMockPlay()]
    onTestFinished(() => Promise.all([play.close(), cluster.dispose()]))
    const server = await startProcess('demo', {
      DATABASE_URL: cluster.url,
      DATA_DIR: await scratchFolder(),
      ...play.env,
    })
    const sell = () => play.sell('ACTIVE', new Date(Date.now() + 30 * DAY))
    const her = await server.signIn()
    await her.verify(sell())

    const seen = []
    let loading = true
    const calls = [
      () => her.get('/jobs'),
      () => her.get('/posts'),
      () => her.get('/me/subscription'),
      () => her.get('/me'),
    ]
    const load = [...calls, ...calls].map(async (call) => {
      while (loading && seen.length < 500_000) {
        const { status, body } = await call()
        seen.push(body.locked || body.access === false ? 'locked' : status)
      }
    })

    for (const mode of ['fast', 'immediate']) {
      await cluster.stop(mode)
      await expect.poll(() => seen.at(-1), patiently).toBe(503)
      await cluster.start()
      await expect.poll(() => seen.slice(-20), patiently).toEqual(Array(20).fill(200))
    }
    loading = false
    await Promise.all(load)
    expect(new Set(seen)).toEqual(new Set([200, 503]))

    const token = sell()
    await her.verify(token)
    await expect.poll(() => play.isAcknowledged(token), patiently).toBe(true)
    expect(server.output()).not.toContain(token)
  },
)
