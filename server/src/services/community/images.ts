import { imageLimits } from '@wlj/contract/community'
import sharp from 'sharp'
import type { Context } from '../../core/context'
import { invalidField, Refusal } from '../../core/errors'
import { saveFile } from '../files/files'

/** Room for a camera's full frame, though the app sends a tenth of it. */
const mostMegapixels = 25

// Strangers' bytes reach three decoders and no others; SVG above all is a program of its own.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) })
sharp.cache(false)

const notAnImage = () => {
  throw invalidField('body', 'Send a JPEG, PNG or WebP image')
}

/** Only the pixels are carried over, so the place and time of a photo are left behind. */
async function reencode(upload: Buffer) {
  if (upload.length === 0) notAnImage()
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const { width, height } = await image.metadata().catch(notAnImage)
  if (width * height > mostMegapixels * 1e6) {
    throw new Refusal('too_large', `body: Send an image of at most ${mostMegapixels} megapixels`, {
      field: 'body',
    })
  }
  return image
    .resize(imageLimits.side, imageLimits.side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .timeout({ seconds: 10 })
    .toBuffer()
    .catch(notAnImage)
}

export const uploadImage = async (ctx: Context, uploaderId: string, upload: Buffer) =>
  saveFile(ctx, { contentType: 'image/jpeg', purpose: 'post_image', uploaderId }, [await reencode(upload)])
