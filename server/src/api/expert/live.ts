import { IdParams } from '@wlj/contract/fields'
import { Broadcast, HostedSessionPage, playlistName, SegmentParams } from '@wlj/contract/live'
import { PageQuery } from '@wlj/contract/pages'
import { invalidField } from '../../core/errors'
import {
  broadcasting,
  endSession,
  goLive,
  receivePlaylist,
  receiveSegment,
} from '../../services/live/hosting'
import { listHostedSessions } from '../../services/live/sessions'
import { addressOf, noContent, type Routes } from '../routes'

export const hostRoutes: Routes = (api, ctx) => {
  const config = { access: 'expert' } as const

  api.get(
    '/expert/live-sessions',
    { config, schema: { querystring: PageQuery, response: { 200: HostedSessionPage } } },
    ({ viewer, query }) => listHostedSessions(ctx, viewer.userId, query),
  )

  api.put(
    '/expert/live-sessions/:id/broadcast',
    { config, schema: { params: IdParams, response: { 200: Broadcast } } },
    async (request) => {
      const pass = await goLive(ctx, request.viewer, request.params.id)
      return { broadcastUrl: addressOf(request, ctx, `/broadcasts/${pass}/${playlistName}`) }
    },
  )

  api.delete(
    '/expert/live-sessions/:id/broadcast',
    { config, schema: { params: IdParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await endSession(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )
}

function bytesOf(body: unknown) {
  if (!Buffer.isBuffer(body) || body.length === 0) throw invalidField('body', 'Send the file')
  return body
}

/** Where the host's encoder sends HLS. */
export const encoderRoutes: Routes = (api, ctx) => {
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes))
  // ffmpeg hangs up without waiting for an answer, and Node would drop a body that the gate had not yet let us read.
  Object.assign(api.server, { httpAllowHalfOpen: true })

  const config = { access: 'signed', purpose: broadcasting.purpose } as const

  api.put(
    `/broadcasts/:pass/${playlistName}`,
    { config, bodyLimit: 1024 * 1024, schema: { response: noContent } },
    async ({ viewer, passSubject, body }, reply) => {
      await receivePlaylist(ctx, viewer.userId, passSubject, bytesOf(body))
      return reply.code(204).send()
    },
  )

  api.put(
    '/broadcasts/:pass/:segment',
    { config, bodyLimit: 16 * 1024 * 1024, schema: { params: SegmentParams, response: noContent } },
    async ({ viewer, passSubject, params, body }, reply) => {
      await receiveSegment(ctx, viewer.userId, passSubject, params.segment, bytesOf(body))
      return reply.code(204).send()
    },
  )
}
