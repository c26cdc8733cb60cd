import { importLimits, ImportQuery, ImportResult } from '@wlj/contract/admin/job-import'
import { ErrorBody } from '@wlj/contract/errors'
import { importJobs, template } from '../../services/job-import/import-jobs'
import type { Routes } from '../routes'

const config = { access: 'admin' } as const

export const jobImportRoutes: Routes = (api, ctx) => {
  // Browsers name a CSV file by several types, Excel's among them.
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))

  api.get('/admin/jobs/import/template.csv', { config }, (_request, reply) =>
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="jobs.csv"')
      .send(template),
  )

  api.post(
    '/admin/jobs/import',
    {
      config,
      bodyLimit: importLimits.bytes,
      schema: {
        querystring: ImportQuery,
        response: { 200: ImportResult, 400: ErrorBody.extend(ImportResult.partial().shape) },
      },
    },
    async ({ body = Buffer.alloc(0), query }, reply) => {
      const result = await importJobs(ctx, body as Buffer, query.dryRun)
      const [first] = result.errors
      if (!first || query.dryRun) return result
      const message = `Nothing was imported. Row ${first.row}, ${first.column ?? 'as a whole'}: ${first.message}`
      return reply.code(400).send({ code: 'invalid_input', message, ...result })
    },
  )
}
