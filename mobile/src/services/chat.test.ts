import { beginLogin } from '@/src/stores/login'
import { fakeServer, refuse, unreachable } from '@/test/fake-server'
import { createChat } from './chat'
import { subscriptionRequired } from './http'

const attendance = 'POST /live-sessions/one/attendance'
const welcome = () => ({ chatRoomId: 'room' })
let sockets, server, chat, stop

class FakeSocket {
  sent = []
  constructor(url, protocols) {
    sockets.push(Object.assign(this, { url, protocols }))
  }
  send = (frame) => this.sent.push(JSON.parse(frame))
  close = jest.fn()
  says = (event) => this.onmessage({ data: JSON.stringify(event) })
}

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000)
const link = () => chat.store.getState().link

beforeEach(async () => {
  await beginLogin({ userId: 'her', token: 'secret', role: 'member' })
  jest.useFakeTimers()
  sockets = []
  global.WebSocket = FakeSocket
  server = fakeServer({ [attendance]: welcome })
  chat = createChat('one')
  stop = chat.start()
  await wait(0)
  sockets[0].says({ type: 'history', messages: [] })
})

afterEach(() => {
  stop()
  jest.useRealTimers()
})

test('her token goes in the subprotocol, never in the address', () => {
  expect(sockets).toMatchObject([{ url: '/ws/live/room', protocols: ['bearer', 'secret'] }])
})

test('it tries again after growing delays, and nothing is sent meanwhile', async () => {
  const tries = [Date.now()]
  server.routes[attendance] = () => (tries.push(Date.now()), unreachable())
  jest.spyOn(Math, 'random').mockReturnValue(1)
  sockets[0].onclose({ code: 1006 })
  await wait(95)
  jest.mocked(Math.random).mockRestore()

  expect(tries.slice(1).map((at, index) => (at - tries[index]) / 1000)).toEqual([1, 2, 4, 8, 16, 30, 30])
  expect(link()).toBe('reconnecting')
  await expect(chat.send({ id: 'a', text: 'Hello' })).rejects.toMatchObject({ code: 'offline' })
  expect(sockets[0].sent).toEqual([])
})

test('a message that gets no answer replaces the socket, and counts as sent if it had arrived', async () => {
  const message = { id: 'a', text: 'Hello' }
  const first = chat.send(message).catch(({ code }) => code)
  await wait(11)
  expect([await first, sockets.length, sockets[0].close.mock.calls.length]).toEqual(['offline', 2, 1])

  sockets[1].says({ type: 'history', messages: [message] })
  const second = chat.send(message)
  sockets[1].says({ type: 'error', code: 'conflict', message: 'Already posted' })
  await second
  expect(chat.store.getState().messages).toEqual([message])
})

test('a lapse opens the Paywall and ends the retries', async () => {
  const paywall = jest.fn()
  subscriptionRequired.listen(paywall)
  server.routes[attendance] = refuse('subscription_required')
  sockets[0].onclose({ code: 4403, reason: 'subscription_required' })
  await wait(120)
  expect([link(), paywall.mock.calls.length, server.calls.length]).toEqual(['closed', 1, 2])
})

test('leaving while it reconnects opens no socket', async () => {
  server.routes[attendance] = () => (stop(), welcome())
  sockets[0].onclose({ code: 1006 })
  await wait(120)
  expect(sockets).toHaveLength(1)
})
