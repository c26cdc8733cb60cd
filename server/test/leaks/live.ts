import { chatMessages, liveSessions } from '../../src/db/schema/live'
import { goLive, playlistOf } from '../live/support'

export async function plantLive({ app, insert, marker, secret, askFor, now, expert, author, lapsed }) {
  const session = { hostId: expert.id, title: 'Shown', topic: 'Money', durationMin: 60, capacity: 5 }
  const live = await insert(liveSessions, { ...session, startsAt: now, chatPosition: 1 })
  secret(live.chatRoomId)
  askFor(live.chatRoomId)
  await insert(chatMessages, {
    sessionId: live.id,
    userId: author.id,
    position: 1,
    text: marker,
    createdAt: now,
  })

  const url = `/live-sessions/${live.id}`
  await lapsed.put(`${url}/registration`)
  const send = await goLive(app, { host: expert, url })
  await send(`${marker}.ts`, marker)
  await send('index.m3u8', playlistOf(`${marker}.ts`))

  await insert(liveSessions, { ...session, startsAt: new Date(0), state: 'ended', recordingKey: marker })
}
