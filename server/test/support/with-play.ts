import { afterAll, beforeAll, beforeEach } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { bookmarks, rateWindows } from '../../src/db/schema/operations'
import { useApp } from './app'
import { manualClock } from './clock'
import { startMockPlay } from './mock-play'

export async function forgetEveryone(app, play) {
  for (const table of [users, bookmarks, rateWindows]) await app.db().delete(table)
  Object.assign(play, { intercept: undefined, calls: [], refunds: [] })
}

/** A server whose store is the Play adapter, talking to a mock over HTTP. Each test starts with no accounts. */
export function useAppWithPlay(options = {}) {
  const clock = manualClock()
  let mock
  beforeAll(async () => void (mock = await startMockPlay(clock)))
  afterAll(() => mock.close())
  const play = new Proxy({} as Awaited<ReturnType<typeof startMockPlay>>, {
    get: (_, key) => mock[key],
    set: (_, key, value) => Reflect.set(mock, key, value),
  })
  const app = useApp(() => ({ clock, env: mock.env, ...options }))
  beforeEach(() => forgetEveryone(app, play))

  /** A woman who has sent the token of a purchase in this state. */
  async function buyer(state, expiresAt, extras = {}) {
    const her = await app.signIn()
    const token = play.sell(state, expiresAt, extras)
    await her.verify(token)
    return { her, token }
  }

  /** Lets Play work out its next read's answer, and keeps it back until `release()`. */
  function holdNextRead() {
    let release
    const released = new Promise((resolve) => (release = resolve))
    const reached = new Promise((resolve) => {
      play.intercept = async (call, answer) => {
        if (call.kind !== 'read') return undefined
        play.intercept = undefined
        const early = await answer()
        resolve()
        return released.then(() => early)
      }
    })
    return { reached, release }
  }

  return { app, play, clock, buyer, holdNextRead }
}
