import type { Page } from '@wlj/contract/pages'
import type { FastifyRequest } from 'fastify'
import type { Context } from '../core/context'
import type { Right } from '../gate/admit'
import { issueFileLink } from './file-links'

/** Long enough that a feed left open still loads its pictures. Her right is checked on every use. */
const minutes = 45

/** Adds a URL for each image of a post, so that a page of the feed is one call. */
export function imageLinker(ctx: Context, right: Right) {
  async function one<Post extends { imageKeys: string[] }>(request: FastifyRequest, post: Post) {
    const link = async (key: string) => ({
      key,
      url: (await issueFileLink(request, ctx, key, { minutes, right })).url,
    })
    return { ...post, images: await Promise.all(post.imageKeys.map(link)) }
  }

  async function page<Post extends { imageKeys: string[] }>(
    request: FastifyRequest,
    { items, nextCursor }: Page<Post>,
  ) {
    return { items: await Promise.all(items.map((post) => one(request, post))), nextCursor }
  }

  return { one, page }
}
