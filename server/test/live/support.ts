import { MINUTE } from '@wlj/contract/time'
import { once } from 'node:events'
import { onTestFinished, vi } from 'vitest'
import WebSocket from 'ws'

/** Schedules a session as an admin would. By default it starts in five minutes, so Join is open. */
export async function schedule(app, { startsIn = 5 * MINUTE, ...details } = {}) {
  const [admin, host] = [await app.signIn('admin'), await app.signIn('expert')]
  const input = {
    title: 'Pricing your work',
    topic: 'Money',
    hostId: host.id,
    startsAt: app.clock.in(startsIn).toISOString(),
    durationMin: 60,
    capacity: 100,
    ...details,
  }
  const { status, body, text } = await admin.post('/admin/live-sessions', input)
  if (status !== 201) throw new Error(`Scheduling failed: ${text}`)
  return { ...body, input, admin, host, url: `/live-sessions/${body.id}` }
}

/** A new member with a seat at the session. */
export async function attendee(app, session, profile = {}) {
  const her = await app.member(profile)
  await her.put(`${session.url}/registration`)
  return her
}

export const refusal = ({ status, body }) => [status, body?.code]

/** Opens the session's chat as `person`. Rejects with the HTTP status if the handshake is refused. */
export async function openChat(origin, { chatRoomId }, person, { asBrowser = false } = {}) {
  const url = `${origin.replace('http', 'ws')}/ws/live/${chatRoomId}`
  const socket = asBrowser
    ? new WebSocket(url, ['bearer', person.token])
    : new WebSocket(url, { headers: person.token ? { authorization: `Bearer ${person.token}` } : {} })
  onTestFinished(() => socket.terminate())
  const events = []
  socket.on('message', (frame) => events.push(JSON.parse(frame.toString())))
  const closed = new Promise((resolve) =>
    socket.once('close', (code, reason) => resolve([code, reason.toString()])),
  )
  socket.on('error', () => {})
  await once(socket, 'open')

  const all = (type) => events.filter((event) => event.type === type)
  /** Waits for `count` events of a type, and returns all that came. */
  const next = async (type, count = 1) => {
    await vi.waitUntil(() => all(type).length >= count, { timeout: 60_000, interval: 5 })
    return all(type)
  }
  await next('session_state')
  return {
    socket,
    closed,
    all,
    next,
    history: all('history')[0].messages,
    heard: async (count) => (await next('message', count)).map(({ text }) => text),
    say: (text, more = {}) => socket.send(JSON.stringify({ type: 'message', text, ...more })),
  }
}

const pathOf = (url) => new URL(url).pathname
const beside = (playlist, name) => playlist.replace('index.m3u8', name)

export const playlistOf = (...names) =>
  ['#EXTM3U', '#EXT-X-TARGETDURATION:2', ...names.flatMap((name) => ['#EXTINF:2.0,', name]), ''].join('\n')

/** The host goes live. Returns what her encoder does: PUT a file, with no token and no content type. */
export async function goLive(app, { host, url }) {
  const address = pathOf((await host.put(`/expert${url}/broadcast`)).body.broadcastUrl)
  return Object.assign((name, content) => app.stranger.put(beside(address, name), Buffer.from(content)), {
    address,
  })
}

/** She joins. Returns what her player does: GET a file, with no token. */
export async function watch(app, { url }, person) {
  const address = pathOf((await person.post(`${url}/attendance`)).body.streamUrl)
  return Object.assign((name) => app.stranger.get(beside(address, name)), { address })
}
