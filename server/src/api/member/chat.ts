import { Id } from '@wlj/contract/fields'
import { z } from 'zod'
import { enter } from '../../services/live/attendance'
import { createChatRooms } from '../../services/live/chat/rooms'
import type { Routes } from '../routes'
import { nothingHere } from '../errors'

export const chatRoutes: Routes = (api, ctx) => {
  const rooms = createChatRooms(ctx)
  let stopListening: (() => Promise<void>) | undefined
  api.addHook('onReady', async () => void (stopListening = await rooms.listen()))
  api.addHook('onClose', async () => stopListening?.())

  api.decorateRequest('sessionId', '')
  api.route({
    method: 'GET',
    url: '/ws/live/:chatRoomId',
    config: { access: 'paid', limit: { name: 'chat-sockets', perMinute: 60 } },
    schema: { description: 'A WebSocket; see docs/live.md.', params: z.object({ chatRoomId: Id }) },
    async preHandler(request) {
      const session = await enter(ctx, request.viewer.userId, 'chatRoomId', request.params.chatRoomId)
      request.setDecorator('sessionId', session.id)
    },
    handler: () => Promise.reject(nothingHere()),
    wsHandler: (socket, request) => rooms.seat(socket, request.viewer, request.getDecorator('sessionId')),
  })
}
