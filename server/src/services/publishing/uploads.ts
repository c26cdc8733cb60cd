import { uploadLimits } from '@wlj/contract/admin/catalogue'
import type { Context } from '../../core/context'
import { invalidField, Refusal } from '../../core/errors'
import { attachFiles, saveFile } from '../files/files'

interface Upload {
  contentType: string
  declaredBytes: number
  bytes: AsyncIterable<Buffer>
}

const tooLarge = () => new Refusal('too_large', 'body: Send a file of at most 2 GB', { field: 'body' })

async function* withinLimits(bytes: Upload['bytes']) {
  let size = 0
  for await (const chunk of bytes) {
    if ((size += chunk.length) > uploadLimits.bytes) throw tooLarge()
    yield chunk
  }
  if (size === 0) throw invalidField('body', 'The file is empty')
}

/** Streams a video or an audio file to storage. */
export function uploadMedia(ctx: Context, { contentType, declaredBytes, bytes }: Upload) {
  if (!uploadLimits.types.includes(contentType)) {
    throw new Refusal('unsupported_type', 'content-type: Send MP4 or WebM video, or MP3, M4A or AAC audio', {
      field: 'content-type',
    })
  }
  if (declaredBytes > uploadLimits.bytes) throw tooLarge()
  // It belongs to the catalogue, and outlives the account of the admin who sent it.
  return saveFile(ctx, { contentType, purpose: 'catalogue', uploaderId: null }, withinLimits(bytes))
}

/** Returns the key to store for a lesson or media item of this kind, once it is seen to be such a file. */
export async function attachMedia(
  ctx: Pick<Context, 'db' | 'clock'>,
  { kind, mediaKey }: { kind: string; mediaKey: string | null },
  field: string,
) {
  const family = kind === 'video' ? 'video' : kind === 'podcast' ? 'audio' : undefined
  if (!family || !mediaKey) return null
  const [file] = await attachFiles(ctx, [mediaKey], { field, purpose: 'catalogue' })
  if (!file?.contentType.startsWith(family)) throw invalidField(field, `That upload is not ${family}`)
  return mediaKey
}
