import { Comment, CommentEdit, CommentInput, CommentPage } from '@wlj/contract/community'
import { IdParams } from '@wlj/contract/fields'
import { PageQuery } from '@wlj/contract/pages'
import {
  addComment,
  deleteComment,
  editComment,
  listComments,
  listOwnComments,
} from '../../services/community/comments'
import { noContent, type Routes } from '../routes'

export const commentRoutes: Routes = (api, ctx) => {
  api.get(
    '/posts/:id/comments',
    {
      config: { access: 'paid' },
      schema: { params: IdParams, querystring: PageQuery, response: { 200: CommentPage } },
    },
    ({ viewer, params, query }) => listComments(ctx, viewer.userId, params.id, query),
  )

  api.post(
    '/posts/:id/comments',
    {
      config: { access: 'paid', limit: { name: 'comment', perMinute: 30 } },
      schema: { params: IdParams, body: CommentInput, response: { 200: Comment } },
    },
    ({ viewer, params, body }) => addComment(ctx, viewer.userId, params.id, body),
  )

  api.put(
    '/comments/:id',
    {
      config: { access: 'paid' },
      schema: { params: IdParams, body: CommentEdit, response: { 200: Comment } },
    },
    ({ viewer, params, body }) => editComment(ctx, viewer.userId, params.id, body),
  )

  api.get(
    '/me/comments',
    { config: { access: 'account' }, schema: { querystring: PageQuery, response: { 200: CommentPage } } },
    ({ viewer, query }) => listOwnComments(ctx, viewer.userId, query),
  )

  api.delete(
    '/comments/:id',
    { config: { access: 'account' }, schema: { params: IdParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteComment(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )
}
