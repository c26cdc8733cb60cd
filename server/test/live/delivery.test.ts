import { MINUTE } from '@wlj/contract/time'
import { sql } from 'drizzle-orm'
import pg from 'pg'
import { describe, expect, test } from 'vitest'
import { postMessage } from '../../src/services/live/chat/messages'
import { ownApp } from '../support/app'
import { onPostgres } from '../support/database'
import { attendee, openChat, schedule } from './support'

test('a client that stops reading is dropped at a bounded backlog, and the others miss nothing', async () => {
  const app = await ownApp()
  const [origin, session] = [await app.listen(), await schedule(app)]
  await openChat(origin, session, await attendee(app, session))
  const [slow] = app.api().websocketServer.clients
  const reader = await openChat(origin, session, session.host)
  // As when the network has taken all that it will: whatever is written from here on stays in the server.
  slow._socket.cork()
  slow._socket.uncork = () => {}

  let [sent, largestBacklog] = [0, 0]
  while (slow.readyState === slow.OPEN && sent < 400) {
    if (sent % 20 === 0) app.clock.advance(MINUTE)
    largestBacklog = slow.bufferedAmount
    reader.say('👋'.repeat(500))
    await reader.heard(++sent)
  }

  expect(sent).toBeLessThan(400)
  expect(largestBacklog).toBeGreaterThan(200_000)
  expect(largestBacklog).toBeLessThanOrEqual(256 * 1024)
  expect(reader.all('message')).toHaveLength(sent)
})

describe.runIf(onPostgres)('with two servers', () => {
  async function twoServers() {
    const app = await ownApp()
    const origins = [await app.listen(), await (await app.sibling()).listen()]
    const session = await schedule(app)
    const join = async (index) => {
      const her = await attendee(app, session)
      return { her, ...(await openChat(origins[index % 2], session, her)) }
    }
    return { app, session, join }
  }

  test('everyone gets every message once and in one order, also those who join midway', async () => {
    const { join } = await twoServers()
    const speakers = await Promise.all([0, 1, 2, 3].map(join))
    const joining = Promise.all([0, 1, 2, 3].map(join))
    for (let turn = 0; turn < 12; turn++) {
      speakers.forEach((speaker, index) => speaker.say(`${index}:${turn}`))
      await speakers[turn % 4].heard(turn * 4)
    }

    const order = await speakers[0].heard(48)
    expect(new Set(order).size).toBe(48)
    for (const { history, heard } of [...speakers, ...(await joining)]) {
      expect([...history.map(({ text }) => text), ...(await heard(48 - history.length))]).toEqual(order)
    }
  })

  test('signing out through one closes her socket on the other', async () => {
    const { her, closed } = await (await twoServers()).join(1)
    await her.delete('/auth/login')
    expect(await closed).toEqual([4401, 'unauthenticated'])
  })

  test('what is said while the database has dropped the listeners arrives once, when they return', async () => {
    const { app, session, join } = await twoServers()
    const chats = [await join(0), await join(1)]
    chats[0].say('Before')
    await chats[1].heard(1)

    await app.db().execute(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name like 'listening%'`)
    await postMessage(app.ctx(), session.id, session.host.id, { type: 'message', text: 'During' })
    await chats[1].heard(2)
    chats[1].say('After')

    for (const chat of chats) expect(await chat.heard(3)).toEqual(['Before', 'During', 'After'])
  })

  test('sockets outlast a database that refuses all connections for a while', async () => {
    const { app, join } = await twoServers()
    const chats = [await join(0), await join(1)]
    const name = new URL(app.env.DATABASE_URL).pathname.slice(1)
    const operator = new pg.Client(process.env.TEST_DATABASE_URL)
    await operator.connect()

    await operator.query(`alter database ${name} allow_connections false`)
    await operator.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      name,
    ])
    chats[0].say('Refused')
    expect(await chats[0].next('error')).toMatchObject([{ code: 'unavailable' }])
    await expect
      .poll(() => app.logged.join(), { timeout: 60_000 })
      .toMatch(/not currently accepting.*listening/)
    await operator.query(`alter database ${name} allow_connections true`)
    await operator.end()

    chats[0].say('Back')
    for (const chat of chats) expect(await chat.heard(1)).toEqual(['Back'])
  })
})
