import { z } from 'zod'
import { Id, Instant, text, type Wire } from './fields'
import { FileKey } from './files'
import { gated, gatedPage, page } from './pages'
import { Person } from './people'

export const postKinds = ['self', 'business', 'idea', 'interest'] as const
export type PostKind = (typeof postKinds)[number]
export const postStates = ['visible', 'hidden', 'deleted'] as const

export const communityLimits = { postText: 1500, commentText: 500, images: 4, postsPerDay: 10 }
export const imageLimits = { side: 1600, bytes: 5 * 1024 * 1024 }

export const Upload = z.object({ key: z.string() })
export type Upload = Wire<typeof Upload>

export const PostEdit = z.object({
  kind: z.enum(postKinds).optional(),
  text: text(1, communityLimits.postText),
})
export type PostEdit = z.infer<typeof PostEdit>

export const PostInput = PostEdit.extend({
  kind: z.enum(postKinds),
  imageKeys: z
    .array(FileKey)
    .max(communityLimits.images, { message: `Add at most ${communityLimits.images} images`, abort: true })
    .refine((keys) => new Set(keys).size === keys.length, 'Add each image once')
    .default([]),
  clientId: Id.optional(),
})
export type PostInput = z.infer<typeof PostInput>

export const PostPreview = z.object({
  id: Id,
  kind: z.enum(postKinds),
  createdAt: Instant,
  likeCount: z.number(),
  commentCount: z.number(),
})
export type PostPreview = Wire<typeof PostPreview>

/** The URL is short-lived and hers alone; the key is what to cache the picture by. */
export const PostImage = z.object({ key: z.string(), url: z.string() })
export type PostImage = Wire<typeof PostImage>

export const Post = PostPreview.extend({
  text: z.string(),
  imageKeys: z.array(z.string()),
  images: z.array(PostImage),
  author: Person,
  /** Only its author is sent a post that is not visible. */
  state: z.enum(postStates),
  editedAt: Instant.nullable(),
  mine: z.boolean(),
  liked: z.boolean(),
})
export type Post = Wire<typeof Post>

export const PostPage = gatedPage(PostPreview, Post)
export type PostPage = Wire<typeof PostPage>

export const PostDetail = gated(PostPreview, Post)
export type PostDetail = Wire<typeof PostDetail>

export const OwnPostPage = page(Post)
export type OwnPostPage = Wire<typeof OwnPostPage>

export const Like = Post.pick({ liked: true, likeCount: true })
export type Like = Wire<typeof Like>

export const CommentEdit = z.object({ text: text(1, communityLimits.commentText) })
export type CommentEdit = z.infer<typeof CommentEdit>

export const CommentInput = CommentEdit.extend({ clientId: Id.optional() })
export type CommentInput = z.infer<typeof CommentInput>

export const Comment = z.object({
  id: Id,
  postId: Id,
  text: z.string(),
  author: Person,
  createdAt: Instant,
  editedAt: Instant.nullable(),
  mine: z.boolean(),
})
export type Comment = Wire<typeof Comment>

export const CommentPage = page(Comment)
export type CommentPage = Wire<typeof CommentPage>

export const BlockedPerson = z.object({ id: Id, displayName: z.string(), blockedAt: Instant })
export type BlockedPerson = Wire<typeof BlockedPerson>

export const BlockedPage = page(BlockedPerson)
export type BlockedPage = Wire<typeof BlockedPage>
