import { IdParams } from '@wlj/contract/fields'
import {
  LiveSession,
  LiveSessionDetail,
  LiveSessionPage,
  LiveSessionQuery,
  SeatPage,
} from '@wlj/contract/live'
import { PageQuery } from '@wlj/contract/pages'
import { giveUpSeat, register } from '../../services/live/seats'
import { findSession, listSeats, listSessions } from '../../services/live/sessions'
import { noContent, type Routes } from '../routes'

export const liveRoutes: Routes = (api, ctx) => {
  api.get(
    '/live-sessions',
    {
      config: { access: 'preview' },
      schema: { querystring: LiveSessionQuery, response: { 200: LiveSessionPage } },
    },
    async ({ viewer, query, locked }) => ({ ...(await listSessions(ctx, viewer.userId, query)), locked }),
  )

  api.get(
    '/live-sessions/:id',
    { config: { access: 'preview' }, schema: { params: IdParams, response: { 200: LiveSessionDetail } } },
    async ({ viewer, params, locked }) => ({ ...(await findSession(ctx, viewer.userId, params.id)), locked }),
  )

  api.put(
    '/live-sessions/:id/registration',
    { config: { access: 'paid' }, schema: { params: IdParams, response: { 200: LiveSession } } },
    ({ viewer, params }) => register(ctx, viewer.userId, params.id),
  )

  api.delete(
    '/live-sessions/:id/registration',
    { config: { access: 'account' }, schema: { params: IdParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await giveUpSeat(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )

  api.get(
    '/me/registrations',
    { config: { access: 'account' }, schema: { querystring: PageQuery, response: { 200: SeatPage } } },
    ({ viewer, query }) => listSeats(ctx, viewer.userId, query),
  )
}
