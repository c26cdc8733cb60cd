import { Like, OwnPostPage, Post, PostDetail, PostEdit, PostInput, PostPage } from '@wlj/contract/community'
import { IdParams } from '@wlj/contract/fields'
import { PageQuery } from '@wlj/contract/pages'
import { findPost, listFeed, listOwnPosts } from '../../services/community/feed'
import { setLiked } from '../../services/community/likes'
import { createPost, deletePost, editPost } from '../../services/community/posts'
import { imageLinker } from '../post-images'
import { noContent, type Routes } from '../routes'

const like = { config: { access: 'paid' }, schema: { params: IdParams, response: { 200: Like } } } as const

export const communityRoutes: Routes = (api, ctx) => {
  const withImages = imageLinker(ctx, 'paid')
  const withOwnImages = imageLinker(ctx, 'account')

  api.get(
    '/posts',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: PostPage } } },
    async (request) => {
      const { viewer, query, locked } = request
      const feed = await listFeed(ctx, viewer.userId, query)
      return locked ? { ...feed, locked } : { ...(await withImages.page(request, feed)), locked }
    },
  )

  api.get(
    '/posts/:id',
    { config: { access: 'preview' }, schema: { params: IdParams, response: { 200: PostDetail } } },
    async (request) => {
      const { viewer, params, locked } = request
      const post = await findPost(ctx.db, viewer.userId, params.id)
      return locked ? { ...post, locked } : { ...(await withImages.one(request, post)), locked }
    },
  )

  api.post(
    '/posts',
    { config: { access: 'paid' }, schema: { body: PostInput, response: { 200: Post } } },
    async (request) => withImages.one(request, await createPost(ctx, request.viewer.userId, request.body)),
  )

  api.put(
    '/posts/:id',
    { config: { access: 'paid' }, schema: { params: IdParams, body: PostEdit, response: { 200: Post } } },
    async (request) =>
      withImages.one(request, await editPost(ctx, request.viewer.userId, request.params.id, request.body)),
  )

  api.put('/posts/:id/like', like, ({ viewer, params }) => setLiked(ctx, viewer.userId, params.id, true))
  api.delete('/posts/:id/like', like, ({ viewer, params }) => setLiked(ctx, viewer.userId, params.id, false))

  api.get(
    '/me/posts',
    { config: { access: 'account' }, schema: { querystring: PageQuery, response: { 200: OwnPostPage } } },
    async (request) =>
      withOwnImages.page(request, await listOwnPosts(ctx, request.viewer.userId, request.query)),
  )

  api.delete(
    '/posts/:id',
    { config: { access: 'account' }, schema: { params: IdParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deletePost(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )
}
