import { z } from 'zod'
import { Id, Instant, type Wire } from './fields'
import { gatedPage } from './pages'

export const postKinds = ['self', 'business', 'idea', 'interest'] as const
export const postStates = ['visible', 'hidden', 'deleted'] as const
export const reportTargets = ['post', 'comment', 'question'] as const

export const PostPreview = z.object({
  id: Id,
  kind: z.enum(postKinds),
  createdAt: Instant,
  likeCount: z.number(),
  commentCount: z.number(),
})
export type PostPreview = Wire<typeof PostPreview>

export const Post = PostPreview.extend({
  text: z.string(),
  author: z.object({ id: Id, displayName: z.string(), headline: z.string() }),
})
export type Post = Wire<typeof Post>

export const PostPage = gatedPage(PostPreview, Post)
export type PostPage = Wire<typeof PostPage>
