import { IdParams } from '@wlj/contract/fields'
import { Attendance, playlistName, SegmentParams } from '@wlj/contract/live'
import type { FastifyRequest } from 'fastify'
import { enter, join, watching } from '../../services/live/attendance'
import { readPlaylist, streamKey } from '../../services/live/stream-files'
import { addressOf, type Routes } from '../routes'
import { sendFile } from '../send-file'

export const streamRoutes: Routes = (api, ctx) => {
  api.post(
    '/live-sessions/:id/attendance',
    { config: { access: 'paid' }, schema: { params: IdParams, response: { 200: Attendance } } },
    async (request) => {
      const { chatRoomId, pass } = await join(ctx, request.viewer, request.params.id)
      return { chatRoomId, streamUrl: addressOf(request, ctx, `/streams/${pass}/${playlistName}`) }
    },
  )

  // The playlist names its segments by bare name, so their addresses carry her pass too.
  const config = { access: 'signed', purpose: watching.purpose } as const
  const sessionOf = async ({ viewer, passSubject }: FastifyRequest) =>
    (await enter(ctx, viewer.userId, 'id', passSubject)).id

  api.get(`/streams/:pass/${playlistName}`, { config }, async (request, reply) => {
    const playlist = await readPlaylist(ctx, await sessionOf(request))
    return reply.type('application/vnd.apple.mpegurl').send(playlist)
  })

  api.get(
    '/streams/:pass/:segment',
    { config, schema: { params: SegmentParams } },
    async (request, reply) => {
      const key = streamKey(await sessionOf(request), request.params.segment)
      return sendFile(reply, ctx, key, 'video/mp2t')
    },
  )
}
