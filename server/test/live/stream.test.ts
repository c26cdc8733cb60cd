import { HOUR, MINUTE } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { existsSync, readdirSync } from 'node:fs'
import { connect } from 'node:net'
import path from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { chatMessages } from '../../src/db/schema/live'
import { useApp } from '../support/app'
import { attendee, goLive, openChat, playlistOf, refusal, schedule, watch } from './support'

const app = useApp()
let origin
beforeAll(async () => void (origin = await app.listen()))

const folderOf = ({ id }) => path.join(app.env.DATA_DIR, 'media', 'streams', id)
const join = async (her, { url }) => refusal(await her.post(`${url}/attendance`))

async function onAir() {
  const session = await schedule(app)
  const her = await attendee(app, session)
  const [send, get] = [await goLive(app, session), await watch(app, session, her)]
  await send('a.ts', 'first picture')
  await send('index.m3u8', playlistOf('a.ts'))
  return { session, her, send, get }
}

describe('the join window', () => {
  test('the server refuses at 11 minutes before the start, and admits at 9', async () => {
    const session = await schedule(app, { startsIn: 11 * MINUTE })
    const her = await attendee(app, session)
    expect(await join(her, session)).toEqual([409, 'session_not_open'])
    expect(refusal(await session.host.put(`/expert${session.url}/broadcast`))).toEqual([
      409,
      'session_not_open',
    ])
    await expect(openChat(origin, session, her)).rejects.toThrow('409')

    app.clock.advance(2 * MINUTE)
    expect(await join(her, session)).toEqual([200, undefined])
    expect(await join(await app.member(), session)).toEqual([403, 'forbidden'])
  })

  test('past the planned end only those inside stay, and an hour later it ends by itself', async () => {
    const { session, her, get } = await onAir()
    const latecomer = await attendee(app, session)
    const stateAfterTask = async () => (
      await app.runTask('live-sessions'),
      (await her.get(session.url)).body.state
    )

    app.clock.advance(5 * MINUTE + HOUR + 59 * MINUTE)
    expect(await stateAfterTask()).toBe('live')
    expect(await join(latecomer, session)).toEqual([409, 'session_closed'])
    expect(await join(her, session)).toEqual([200, undefined])
    expect((await get('a.ts')).status).toBe(200)

    app.clock.advance(2 * MINUTE)
    expect(await join(her, session)).toEqual([409, 'session_closed'])
    expect(await stateAfterTask()).toBe('ended')
    expect((await her.get('/live-sessions?when=past')).body.items.map(({ id }) => id)).toContain(session.id)
  })
})

test('members are told to play once three segments are in, and never get a segment that is still on its way', async () => {
  const { session, her, send, get } = await onAir()
  const chat = await openChat(origin, session, her)
  await send('index.m3u8', `${playlistOf('a.ts', 'b.ts')}#EXT-X-ENDLIST\n`)
  expect((await get('index.m3u8')).text).toBe(playlistOf('a.ts'))

  for (const name of ['b.ts', 'c.ts']) await send(name, name)
  await send('index.m3u8', playlistOf('a.ts', 'b.ts', 'c.ts'))
  expect((await chat.next('session_state', 2)).map(({ streaming }) => streaming)).toEqual([false, true])
  expect((await get('index.m3u8')).text).toBe(playlistOf('a.ts', 'b.ts', 'c.ts'))
  expect(await get('a.ts')).toMatchObject({
    text: 'first picture',
    headers: { 'content-type': 'video/mp2t' },
  })
})

test('an upload counts although the encoder hangs up before the answer, as ffmpeg does', async () => {
  const { send, get } = await onAir()
  const { hostname, port } = new URL(origin)
  const head = `PUT ${send.address.replace('index.m3u8', 'b.ts')} HTTP/1.1\r\nHost: x\r\nTransfer-Encoding: chunked`
  connect(Number(port), hostname).resume().end(`${head}\r\nConnection: close\r\n\r\n5\r\nhasty\r\n0\r\n\r\n`)
  await expect.poll(async () => (await get('b.ts')).text, { timeout: 30_000 }).toBe('hasty')
})

test.each([
  ['a refund', (her) => her.manage('refund'), 403, 'subscription_required'],
  ['signing out', (her) => her.delete('/auth/login'), 401, 'unauthenticated'],
  ['giving up her seat', (her, { url }) => her.delete(`${url}/registration`), 403, 'forbidden'],
  ['End', (_her, { host, url }) => host.delete(`/expert${url}/broadcast`), 409, 'session_closed'],
])('%s stops a stream address that was already issued', async (_name, end, ...refused) => {
  const { session, her, get } = await onAir()
  expect((await get('a.ts')).status).toBe(200)
  await end(her, session)
  for (const name of ['index.m3u8', 'a.ts']) expect(refusal(await get(name))).toEqual(refused)
})

test('a visitor gets no address, and a pass opens only what it was issued for', async () => {
  const { session, her, send, get } = await onAir()
  expect(await join(await app.signIn(), session)).toEqual([403, 'subscription_required'])
  for (const name of ['index.m3u8', 'a.ts']) {
    expect((await app.stranger.get(`/streams/${session.id}/${name}`)).status).toBe(401)
  }
  expect((await app.stranger.put(get.address.replace('streams', 'broadcasts'), playlistOf())).status).toBe(
    401,
  )
  expect((await app.stranger.get(send.address.replace('broadcasts', 'streams'))).status).toBe(401)

  const other = await schedule(app)
  await her.put(`${other.url}/registration`)
  expect((await (await watch(app, other, her))('a.ts')).status).toBe(404)
})

test('only its host runs a session', async () => {
  const { session, send } = await onAir()
  const other = await app.member()
  await app.db().update(users).set({ role: 'expert' }).where(eq(users.id, other.id))
  expect((await other.get('/expert/live-sessions')).body.items).toEqual([])
  for (const call of [other.put, other.delete]) {
    expect(refusal(await call(`/expert${session.url}/broadcast`))).toEqual([403, 'forbidden'])
  }

  await session.admin.put(`/admin${session.url}`, { ...session.input, hostId: other.id })
  expect(refusal(await send('b.ts', 'picture'))).toEqual([403, 'forbidden'])
  expect((await other.get('/expert/live-sessions')).body.items).toMatchObject([
    { id: session.id, hosting: true },
  ])
})

test.each([
  ['..%2Fescape.ts', 'picture', 400],
  ['page.html', 'picture', 400],
  [`${'a'.repeat(65)}.ts`, 'picture', 400],
  ['empty.ts', '', 400],
  ['huge.ts', Buffer.alloc(16 * 1024 * 1024 + 1), 413],
  ['index.m3u8', 'Not a playlist', 400],
  ['index.m3u8', playlistOf('https://elsewhere.example/a.ts'), 400],
  ['index.m3u8', `${playlistOf('a.ts')}#EXT-X-KEY:METHOD=AES-128,URI="https://elsewhere.example/key"`, 400],
  ['index.m3u8', '#EXTM3U\n#EXTINF:2,\rhttps://elsewhere.example/a.ts', 400],
])('bad upload %#, %s, is refused and harms nothing', async (name, content, status) => {
  const { session, send, get } = await onAir()
  expect((await send(name, content)).status).toBe(status)
  expect(readdirSync(folderOf(session)).toSorted()).toEqual(['a.ts', 'index.m3u8'])
  expect((await get('index.m3u8')).text).toBe(playlistOf('a.ts'))
})

test('a long broadcast keeps 60 segments, and after End its files and chat go', async () => {
  const [{ session, her, send, get }, running] = [await onAir(), await onAir()]
  const chat = await openChat(origin, session, her)
  chat.say('Thank you')
  await chat.heard(1)
  for (let index = 0; index < 70; index++) await send(`${index}.ts`, 'picture')
  expect(readdirSync(folderOf(session))).toHaveLength(61)
  expect([(await get('a.ts')).status, (await get('69.ts')).status]).toEqual([404, 200])

  await session.host.delete(`/expert${session.url}/broadcast`)
  expect(refusal(await send('late.ts', 'picture'))).toEqual([409, 'session_closed'])
  await app.runTask('live-sessions')
  expect(existsSync(folderOf(session))).toBe(false)
  expect(await app.db().$count(chatMessages)).toBe(0)
  expect((await running.get('a.ts')).status).toBe(200)
})
