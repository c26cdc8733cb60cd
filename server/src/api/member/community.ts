import { PostPage } from '@wlj/contract/community'
import { PageQuery } from '@wlj/contract/pages'
import { listPosts } from '../../services/community/posts'
import type { Routes } from '../routes'

export const communityRoutes: Routes = (api, ctx) => {
  api.get(
    '/posts',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: PostPage } } },
    async ({ query, locked }) => ({ ...(await listPosts(ctx, query)), locked }),
  )
}
