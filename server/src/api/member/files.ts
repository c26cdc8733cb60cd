import { FileKey, FileLink } from '@wlj/contract/files'
import { z } from 'zod'
import { findFile, minutesOfVisibleFile } from '../../services/files/files'
import { filePurpose, issueFileLink } from '../file-links'
import type { Routes } from '../routes'
import { sendFile } from '../send-file'

export const fileRoutes: Routes = (api, ctx) => {
  api.get(
    '/media/:key',
    {
      config: { access: 'paid' },
      schema: { params: z.object({ key: FileKey }), response: { 200: FileLink } },
    },
    async (request) => {
      const { key } = request.params
      return issueFileLink(request, ctx, key, { minutes: await minutesOfVisibleFile(ctx, key) })
    },
  )

  api.get(
    '/files/:pass',
    {
      config: { access: 'signed', purpose: filePurpose },
      schema: { params: z.object({ pass: z.string() }) },
    },
    async ({ passSubject }, reply) => {
      const { key, contentType } = await findFile(ctx, passSubject)
      return sendFile(reply, ctx, key, contentType)
    },
  )
}
