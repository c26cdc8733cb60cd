import { UploadedFile } from '@wlj/contract/admin/catalogue'
import { uploadMedia } from '../../services/publishing/uploads'
import type { Routes } from '../routes'

export const adminUploadRoutes: Routes = (api, ctx) => {
  // The body is left unread, for the route to stream.
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', (_request, _body, done) => done(null))

  api.post(
    '/admin/uploads',
    { config: { access: 'admin' }, schema: { response: { 200: UploadedFile } } },
    ({ headers, raw }, reply) => {
      // After a refusal, the rest of the file is not worth receiving.
      reply.header('connection', 'close')
      return uploadMedia(ctx, {
        contentType: headers['content-type'] ?? '',
        declaredBytes: Number(headers['content-length']),
        // Destroying the request on a failure would take the answer with it.
        bytes: raw.iterator({ destroyOnReturn: false }),
      })
    },
  )
}
