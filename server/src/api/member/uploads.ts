import { imageLimits, Upload } from '@wlj/contract/community'
import { uploadImage } from '../../services/community/images'
import type { Routes } from '../routes'

export const uploadRoutes: Routes = (api, ctx) => {
  // The body is the file itself. Its bytes say what it is, whatever type the header names.
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))

  api.post<{ Body: Buffer | undefined }>(
    '/uploads',
    {
      config: { access: 'paid', limit: { name: 'upload', perMinute: 45 } },
      bodyLimit: imageLimits.bytes,
      schema: { response: { 200: Upload } },
    },
    ({ viewer, body = Buffer.alloc(0) }) => uploadImage(ctx, viewer.userId, body),
  )
}
