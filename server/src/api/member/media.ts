import { MediaItemPage } from '@wlj/contract/media'
import { PageQuery } from '@wlj/contract/pages'
import { listMediaItems } from '../../services/media/items'
import type { Routes } from '../routes'

export const mediaRoutes: Routes = (api, ctx) => {
  api.get(
    '/media-items',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: PageQuery, response: { 200: MediaItemPage } },
    },
    async ({ query, locked }) => ({ ...(await listMediaItems(ctx, query)), locked }),
  )
}
