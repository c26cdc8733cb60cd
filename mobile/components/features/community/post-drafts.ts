import { communityLimits, PostInput } from '@wlj/contract/community'
import { z } from 'zod'
import { defineDrafts } from '@/src/drafts/send'
import { t } from '@/src/i18n'
import { keptPhotos } from '@/src/platform/kept-photos'
import { ApiError } from '@/src/services/api-error'
import { createPost, uploadImage } from '@/src/services/community'

/** The keys of photos that got through, by name, so that a retry spends her data only on the rest. */
const uploaded = new Map<string, string>()

async function upload(name: string) {
  const bytes = await keptPhotos.bytes(name).catch(() => {
    throw new ApiError({ code: 'invalid_input', message: t('community.photos.lost') })
  })
  const { key } = await uploadImage(bytes)
  uploaded.set(name, key)
  return key
}

async function publish(post: Omit<PostInput, 'imageKeys'>, photos: string[]) {
  const imageKeys: string[] = []
  for (const name of photos) imageKeys.push(uploaded.get(name) ?? (await upload(name)))
  return createPost({ ...post, imageKeys })
}

export const postDrafts = defineDrafts({
  name: 'post',
  schema: PostInput.pick({ kind: true, text: true }).extend({
    photos: z.array(z.string()).max(communityLimits.images),
  }),
  send: ({ photos, ...post }, { clientId }) =>
    publish({ ...post, clientId }, photos).catch((error: unknown) => {
      // The server drops an upload that no post has used for a day.
      if (!(error instanceof ApiError && error.field === 'imageKeys')) throw error
      for (const name of photos) uploaded.delete(name)
      return publish({ ...post, clientId }, photos)
    }),
  changes: [['posts']],
})
