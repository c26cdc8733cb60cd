import { BlockedPage } from '@wlj/contract/community'
import { IdParams } from '@wlj/contract/fields'
import { Report, ReportInput } from '@wlj/contract/moderation'
import { PageQuery } from '@wlj/contract/pages'
import { block, listBlocked, unblock } from '../../services/community/blocks'
import { report } from '../../services/moderation/reports'
import { noContent, type Routes } from '../routes'

const onePerson = { params: IdParams, response: noContent }

export const safetyRoutes: Routes = (api, ctx) => {
  api.post(
    '/reports',
    {
      config: { access: 'paid', limit: { name: 'report', perMinute: 30 } },
      schema: { body: ReportInput, response: { 200: Report } },
    },
    ({ viewer, body }) => report(ctx, viewer.userId, body),
  )

  api.get(
    '/me/blocks',
    { config: { access: 'account' }, schema: { querystring: PageQuery, response: { 200: BlockedPage } } },
    ({ viewer, query }) => listBlocked(ctx, viewer.userId, query),
  )

  // Paid, or the list above would tell a visitor the name behind any id.
  api.put(
    '/me/blocks/:id',
    { config: { access: 'paid' }, schema: onePerson },
    async ({ viewer, params }, reply) => {
      await block(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )

  api.delete(
    '/me/blocks/:id',
    { config: { access: 'account' }, schema: onePerson },
    async ({ viewer, params }, reply) => {
      await unblock(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )
}
