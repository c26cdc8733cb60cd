import { ReportedPage, ReportedParams, ReportedQuery } from '@wlj/contract/moderation'
import { listReported } from '../../services/moderation/queue'
import { remove, restore } from '../../services/moderation/review'
import { imageLinker } from '../post-images'
import { noContent, type Routes } from '../routes'

const config = { access: 'admin' } as const

export const moderationRoutes: Routes = (api, ctx) => {
  const withImages = imageLinker(ctx, 'admin')

  api.get(
    '/admin/reports',
    { config, schema: { querystring: ReportedQuery, response: { 200: ReportedPage } } },
    async (request) => withImages.page(request, await listReported(ctx, request.query)),
  )

  for (const [name, decide] of Object.entries({ restore, remove })) {
    api.post(
      `/admin/reports/:targetType/:id/${name}`,
      { config, schema: { params: ReportedParams, response: noContent } },
      async ({ params }, reply) => {
        await decide(ctx, params)
        return reply.code(204).send()
      },
    )
  }
}
