import { DAY, MINUTE } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { roundInterval } from '../../src/services/live/chat/room'
import { ownApp, useApp } from '../support/app'
import { attendee, goLive, openChat, schedule } from './support'

const app = useApp()
let origin
beforeAll(async () => void (origin = await app.listen()))

async function inChat(session, profile = {}) {
  const her = await attendee(app, session, profile)
  return { her, ...(await openChat(origin, session, her)) }
}

const changeUser = ({ id }, change) => app.db().update(users).set(change).where(eq(users.id, id))

function fakeRounds() {
  vi.useFakeTimers({ toFake: ['setInterval'] })
  onTestFinished(() => vi.useRealTimers())
  return () => vi.advanceTimersByTime(roundInterval)
}

test('the server stamps the sender and the time, whatever the client claims', async () => {
  const session = await schedule(app)
  const amina = await inChat(session, { displayName: 'Amina' })
  const host = await openChat(origin, session, session.host, { asBrowser: true })
  amina.say(' <b>Hello</b> 👋 ', {
    id: 7,
    userId: session.host.id,
    name: 'The host',
    at: '2000-01-01T00:00:00Z',
  })

  const stamped = {
    userId: amina.her.id,
    name: 'Amina',
    text: '<b>Hello</b> 👋',
    at: app.clock.now().toISOString(),
  }
  expect(await host.next('message')).toEqual([{ type: 'message', id: expect.any(String), ...stamped }])
  expect(await amina.next('message')).toEqual(host.all('message'))
  expect(host.socket.protocol).toBe('bearer')
})

test('a newcomer gets the last 50 of her own room, less those of a woman who asked for deletion', async () => {
  const session = await schedule(app)
  const [speaker, leaver] = [await inChat(session), await inChat(session)]
  const said = Array.from({ length: 54 }, (_, index) => `Message ${index}`)
  for (const [index, text] of said.entries()) {
    if (index % 20 === 0) app.clock.advance(MINUTE)
    speaker.say(text)
    await speaker.heard(index + 1)
  }
  leaver.say('Forget me')
  await leaver.heard(55)
  await changeUser(leaver.her, { deletionRequestedAt: app.clock.now() })

  expect((await inChat(session)).history.map(({ text }) => text)).toEqual(said.slice(-50))
  expect((await inChat(await schedule(app))).history).toEqual([])
})

test('a message sent again with its id is posted once', async () => {
  const chat = await inChat(await schedule(app))
  const id = randomUUID()
  for (const [text, more] of [['Once', { id }], ['Once', { id }], ['Next']]) chat.say(text, more)
  expect(await chat.heard(2)).toEqual(['Once', 'Next'])
  expect(chat.all('error')).toMatchObject([{ code: 'conflict' }])
})

test('bad frames are answered one by one, and the socket stays open', async () => {
  const chat = await inChat(await schedule(app))
  for (const frame of ['{', 'null', '{"type":"history"}', '['.repeat(4000)]) chat.socket.send(frame)
  for (const text of [' ', 'a\0b', 'x'.repeat(501), 5]) chat.say(text)
  chat.say('👋'.repeat(500))

  expect(await chat.heard(1)).toEqual(['👋'.repeat(500)])
  expect(chat.all('error').map(({ code }) => code)).toEqual(Array(8).fill('invalid_input'))
})

test('her 21st message in a minute is refused, on any of her sockets', async () => {
  const session = await schedule(app)
  const first = await inChat(session)
  const second = await openChat(origin, session, first.her)
  for (let count = 0; count < 20; count++) first.say('Again')
  await first.heard(20)

  second.say('Too many')
  expect(await second.next('error')).toMatchObject([{ code: 'rate_limited' }])
  app.clock.advance(MINUTE)
  second.say('Later')
  expect((await first.heard(21)).slice(20)).toEqual(['Later'])
})

test('a huge frame, a flood and a sixth socket each close one', async () => {
  const session = await schedule(app)
  const [huge, flood, oldest] = [await inChat(session), await inChat(session), await inChat(session)]
  huge.say('x'.repeat(10_000))
  for (let count = 0; count < 500; count++) flood.say('Flood')
  for (let count = 0; count < 5; count++) await openChat(origin, session, oldest.her)

  expect(await huge.closed).toEqual([1009, ''])
  expect(await flood.closed).toEqual([4429, 'rate_limited'])
  expect(await oldest.closed).toEqual([4409, 'conflict'])
})

test('there is no socket for a stranger, a visitor, a lapsed member or a member with no seat', async () => {
  const session = await schedule(app)
  const lapsed = await attendee(app, session)
  await lapsed.manage('expire')

  await expect(openChat(origin, session, app.stranger)).rejects.toThrow('401')
  for (const person of [await app.signIn(), lapsed, await app.member()]) {
    await expect(openChat(origin, session, person)).rejects.toThrow('403')
    await expect(openChat(origin, session, person, { asBrowser: true })).rejects.toThrow('403')
  }
})

describe('an open socket', () => {
  const endings = {
    'scenario 7: a refund': [(her) => her.manage('refund'), 4403, 'subscription_required'],
    'signing out': [(her) => her.delete('/auth/login'), 4401, 'unauthenticated'],
    'a suspension': [(her) => changeUser(her, { suspendedAt: new Date() }), 4403, 'account_suspended'],
    'a deletion request': [(her) => her.post('/me/deletion'), 4401, 'unauthenticated'],
    'giving up her seat': [(her, { url }) => her.delete(`${url}/registration`), 4403, 'forbidden'],
  }

  test.each(Object.keys(endings))('%s closes it at once, and no one else’s', async (name) => {
    const [end, ...closing] = endings[name]
    fakeRounds()
    const session = await schedule(app)
    const [hers, other] = [await inChat(session), await inChat(session)]

    await end(hers.her, session)
    expect(await hers.closed).toEqual(closing)
    other.say('Still here')
    expect(await other.heard(1)).toEqual(['Still here'])
  })

  test('closes at the next round when her paid time runs out', async () => {
    const nextRound = fakeRounds()
    const her = await app.member()
    const { expiresAt } = await her.manage('cancel')
    app.clock.advance(20 * DAY)
    await her.get('/me')
    app.clock.set(Date.parse(expiresAt) - MINUTE)
    const session = await schedule(app)
    await her.put(`${session.url}/registration`)
    const chat = await openChat(origin, session, her)

    app.clock.advance(MINUTE)
    nextRound()
    expect(await chat.closed).toEqual([4403, 'subscription_required'])
    expect(roundInterval).toBeLessThan(MINUTE)
  })

  test('is dropped when its phone stops answering', async () => {
    const nextRound = fakeRounds()
    const { socket, closed } = await inChat(await schedule(app))
    socket.pause()
    nextRound()
    nextRound()
    socket.resume()
    expect(await closed).toEqual([1006, ''])
  })

  test('hears the session go live and end, and is then closed', async () => {
    const session = await schedule(app)
    const chat = await inChat(session)
    await goLive(app, session)
    await chat.next('session_state', 2)
    await session.host.delete(`/expert${session.url}/broadcast`)

    expect(await chat.closed).toEqual([4409, 'session_closed'])
    expect(chat.all('session_state').map(({ state }) => state)).toEqual(['scheduled', 'live', 'ended'])
  })

  test('is told when the server shuts down, and a silent one does not hold that up', async () => {
    const server = await ownApp()
    const [address, session] = [await server.listen(), await schedule(server)]
    const polite = await openChat(address, session, session.host)
    const silent = await openChat(address, session, session.host)
    silent.socket.pause()

    await server.restart()
    expect(await polite.closed).toEqual([1001, ''])
  })
})
