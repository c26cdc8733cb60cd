import {
  HistoryPage,
  HistoryQuery,
  MemberDetail,
  MemberPage,
  MemberQuery,
  MoveInput,
  PurchaseParams,
  Rechecked,
  RoleInput,
} from '@wlj/contract/admin/members'
import { GateOverview } from '@wlj/contract/admin/overview'
import { IdParams } from '@wlj/contract/fields'
import { describeMember, memberHistory, recheckMember } from '../../services/console/member-detail'
import { listMembers } from '../../services/console/member-search'
import { movePurchase } from '../../services/console/move-purchase'
import { gateOverview } from '../../services/console/overview'
import { setRole, setSuspended } from '../../services/console/roles'
import { noContent, type Routes } from '../routes'

const config = { access: 'admin' } as const

export const adminMemberRoutes: Routes = (api, ctx) => {
  api.get('/admin/gate', { config, schema: { response: { 200: GateOverview } } }, () => gateOverview(ctx))

  api.get(
    '/admin/members',
    { config, schema: { querystring: MemberQuery, response: { 200: MemberPage } } },
    ({ query }) => listMembers(ctx, query),
  )

  api.get(
    '/admin/members/:id',
    { config, schema: { params: IdParams, response: { 200: MemberDetail } } },
    ({ params }) => describeMember(ctx, params.id),
  )

  api.get(
    '/admin/members/:id/history',
    { config, schema: { params: IdParams, querystring: HistoryQuery, response: { 200: HistoryPage } } },
    ({ params, query }) => memberHistory(ctx, params.id, query),
  )

  api.post(
    '/admin/members/:id/recheck',
    {
      config: { ...config, limit: { name: 'admin-recheck', perMinute: 60 } },
      schema: { params: IdParams, response: { 200: Rechecked } },
    },
    ({ params }) => recheckMember(ctx, params.id),
  )

  api.post(
    '/admin/members/:id/purchases/:purchaseId/move',
    { config, schema: { params: PurchaseParams, body: MoveInput, response: noContent } },
    async ({ params: { id, purchaseId }, body, viewer }, reply) => {
      await movePurchase(ctx, { purchaseId, fromId: id, toId: body.toMemberId, adminId: viewer.userId })
      return reply.code(204).send()
    },
  )

  api.put(
    '/admin/members/:id/role',
    { config, schema: { params: IdParams, body: RoleInput, response: noContent } },
    async ({ params, body }, reply) => {
      await setRole(ctx, params.id, body.role)
      return reply.code(204).send()
    },
  )

  api.route({
    method: ['PUT', 'DELETE'],
    url: '/admin/members/:id/suspension',
    config,
    schema: { params: IdParams, response: noContent },
    async handler({ params, method }, reply) {
      await setSuspended(ctx, params.id, method === 'PUT')
      return reply.code(204).send()
    },
  })
}
