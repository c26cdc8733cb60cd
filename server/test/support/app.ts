import { afterAll, beforeAll, onTestFinished } from 'vitest'
import { openApp } from '../../src/app'
import { createLog } from '../../src/core/log'
import { readSettings } from '../../src/core/settings'
import { tasks } from '../../src/tasks'
import { runTask } from '../../src/tasks/task'
import { peopleOf } from './client'
import { manualClock } from './clock'
import { createDatabase } from './database'

/**
 * The real server on a database of its own, with a clock that the test moves. Tasks run only
 * when the test runs them. `env` adds settings; the other options go to `openApp`.
 */
export async function startApp({ env = {}, clock = manualClock(), database = undefined, ...options } = {}) {
  const storage = database ?? (await createDatabase())
  const logged = []
  const open = () =>
    openApp({
      mode: 'demo',
      settings: readSettings({ ...storage.env, ...env }),
      clock,
      log: createLog('info', { write: (line) => logged.push(line) }),
      background: false,
      samples: false,
      ...options,
    })
  let running = await open()
  const siblings = []

  async function send(method, url, request) {
    const { statusCode, headers, body, rawPayload } = await running.api.inject({ method, url, ...request })
    return { status: statusCode, headers, text: body, bytes: rawPayload }
  }

  return {
    ...peopleOf(send),
    send,
    clock,
    logged,
    env: storage.env,
    db: () => running.ctx.db,
    ctx: () => running.ctx,
    api: () => running.api,
    /** Opens a real port, for sockets and streams, and returns its address. */
    listen: () => running.api.listen({ host: '127.0.0.1', port: 0 }),
    runTask: (name, signal = new AbortController().signal) =>
      runTask(
        running.ctx,
        tasks.find((task) => task.name === name),
        signal,
      ),
    async restart() {
      await running.close()
      running = await open()
    },
    /** Another server on the same database and folder. PostgreSQL only. */
    async sibling() {
      siblings.push(await startApp({ env, clock, database: storage, ...options }))
      return siblings.at(-1)
    },
    async close() {
      for (const sibling of siblings) await sibling.close()
      await running.close()
      if (!database) await storage.drop()
    },
  }
}

/** One server for all the tests of a file or block. `options` may be a function, called after earlier hooks. */
export function useApp(options = {}) {
  const app = {} as Awaited<ReturnType<typeof startApp>>
  beforeAll(
    async () => void Object.assign(app, await startApp(typeof options === 'function' ? options() : options)),
  )
  afterAll(() => app.close?.())
  return app
}

/** A server for this test alone. */
export async function ownApp(options = {}) {
  const app = await startApp(options)
  onTestFinished(() => app.close())
  return app
}
