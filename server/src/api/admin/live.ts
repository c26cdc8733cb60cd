import { IdParams } from '@wlj/contract/fields'
import {
  AdminLiveSession,
  AdminLiveSessionPage,
  AdminLiveSessionQuery,
  LiveHosts,
  LiveSessionInput,
  RecordingInput,
} from '@wlj/contract/live'
import {
  cancelSession,
  editSession,
  listHosts,
  scheduleSession,
  setRecording,
} from '../../services/live/schedule'
import { findSession, listSessions } from '../../services/live/sessions'
import type { Routes } from '../routes'

const config = { access: 'admin' } as const
const oneSession = { params: IdParams, response: { 200: AdminLiveSession } }

export const adminLiveRoutes: Routes = (api, ctx) => {
  const shown = ({ userId }: { userId: string }, { id }: { id: string }) => findSession(ctx, userId, id)

  api.get('/admin/live-hosts', { config, schema: { response: { 200: LiveHosts } } }, async () => ({
    items: await listHosts(ctx),
  }))

  api.get(
    '/admin/live-sessions',
    { config, schema: { querystring: AdminLiveSessionQuery, response: { 200: AdminLiveSessionPage } } },
    ({ viewer, query }) => listSessions(ctx, viewer.userId, query),
  )

  api.post(
    '/admin/live-sessions',
    { config, schema: { body: LiveSessionInput, response: { 201: AdminLiveSession } } },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await shown(viewer, await scheduleSession(ctx, body))),
  )

  api.get('/admin/live-sessions/:id', { config, schema: oneSession }, ({ viewer, params }) =>
    shown(viewer, params),
  )

  api.put(
    '/admin/live-sessions/:id',
    { config, schema: { ...oneSession, body: LiveSessionInput } },
    async ({ viewer, params, body }) => shown(viewer, await editSession(ctx, params.id, body)),
  )

  api.put(
    '/admin/live-sessions/:id/cancellation',
    { config, schema: oneSession },
    async ({ viewer, params }) => shown(viewer, await cancelSession(ctx, params.id)),
  )

  api.put(
    '/admin/live-sessions/:id/recording',
    { config, schema: { ...oneSession, body: RecordingInput } },
    async ({ viewer, params, body }) => shown(viewer, await setRecording(ctx, params.id, body.recordingKey)),
  )
}
