import type { WebSocket } from 'ws'
import type { Context } from '../../../core/context'
import { Refusal } from '../../../core/errors'
import type { Viewer } from '../../../gate/viewers'
import { Guest } from './guest'
import { Room } from './room'

const mostSocketsEach = 5

/** This server's chat rooms. Triggers in the database tell them of changes, whichever server made them. */
export function createChatRooms(ctx: Context) {
  const rooms = new Map<string, Room>()
  const guestsOf = (room: Room, userId?: string) => room.everyone.filter((guest) => guest.userId === userId)

  function hear(payload: string | null) {
    const [kind, id = ''] = payload?.split(' ') ?? []
    if (kind === 'session') return void rooms.get(id)?.catchUp()
    for (const room of rooms.values()) {
      if (kind === 'user') void room.recheck(guestsOf(room, id))
      else void room.catchUp().then(() => room.recheck())
    }
  }

  return {
    listen: () => ctx.listen('chat', hear),

    /** For a socket that the gate and the session's door have let through. */
    seat(socket: WebSocket, viewer: Viewer, sessionId: string) {
      const room = rooms.get(sessionId) ?? new Room(ctx, sessionId)
      rooms.set(sessionId, room)
      const guest = new Guest(ctx, socket, sessionId, viewer)
      room.add(guest)
      socket.once('close', () => {
        room.remove(guest)
        if (room.empty) rooms.delete(sessionId)
      })

      // The oldest goes, since on patchy data it is most likely dead already.
      for (const extra of guestsOf(room, viewer.userId).slice(0, -mostSocketsEach)) {
        extra.refuse(new Refusal('conflict', 'Open on too many devices.'))
      }
    },
  }
}
