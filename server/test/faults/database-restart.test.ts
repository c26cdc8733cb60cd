import { DAY } from '@wlj/contract/time'
import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { chmod, mkdtemp, rm } from 'node:fs/promises'
import net from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import { scratchFolder } from '../support/database'
import { startMockPlay } from '../support/mock-play'
import { startProcess } from '../support/process'

const binaries = process.env.PG_BIN
const patiently = { timeout: 60_000, interval: 100 }

/** A cluster of this test's own, since it is going to be stopped. PostgreSQL does not run as root. */
async function startCluster() {
  const folder = await mkdtemp(path.join(tmpdir(), 'wlj-cluster-'))
  await chmod(folder, 0o777)
  const run = (program, ...words) => {
    const command = [path.join(binaries, program), '-D', path.join(folder, 'data'), ...words]
    const [file, ...rest] =
      process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command
    return promisify(execFile)(file, rest, { cwd: folder })
  }
  const probe = net.createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  probe.close()

  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', path.join(folder, 'log'), '-o', `-p ${port} -k ${folder}`)
  const stop = (mode) => run('pg_ctl', 'stop', '-m', mode)
  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync')
  await start()
  onTestFinished(() => stop('immediate').finally(() => rm(folder, { recursive: true })))
  return { start, stop, url: `postgres://postgres@127.0.0.1:${port}/postgres` }
}

test.runIf(binaries)(
  'PostgreSQL restarts under load: callers get 503, nobody is signed out or locked, and tasks resume',
  async () => {
    const [cluster, play] = [await startCluster(), await startMockPlay()]
    onTestFinished(play.close)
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
