import { liveSessions } from '../../src/db/schema/live'

export async function plantLive({ insert, marker, secret, now, expert }) {
  const session = { hostId: expert.id, title: 'Shown', topic: 'Money', durationMin: 60, capacity: 5 }
  const live = await insert(liveSessions, { ...session, startsAt: now, state: 'live' })
  secret(live.chatRoomId)
  await insert(liveSessions, { ...session, startsAt: new Date(0), state: 'ended', recordingKey: marker })
}
