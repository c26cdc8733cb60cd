import {
  AdminApplication,
  AdminApplicationPage,
  ApplicationStatusInput,
} from '@wlj/contract/admin/applications'
import { IdParams } from '@wlj/contract/fields'
import { PageQuery } from '@wlj/contract/pages'
import { Readable } from 'node:stream'
import {
  exportApplications,
  listApplicationsFor,
  setApplicationStatus,
} from '../../services/console/applications'
import { findAnyJob } from '../../services/publishing/jobs'
import type { Routes } from '../routes'

const config = { access: 'admin' } as const

export const adminApplicationRoutes: Routes = (api, ctx) => {
  api.get(
    '/admin/jobs/:id/applications',
    { config, schema: { params: IdParams, querystring: PageQuery, response: { 200: AdminApplicationPage } } },
    ({ params, query }) => listApplicationsFor(ctx, params.id, query.cursor),
  )

  api.get(
    '/admin/jobs/:id/applications.csv',
    { config, schema: { params: IdParams } },
    async ({ params }, reply) => {
      const job = await findAnyJob(ctx.db, params.id)
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="applications.csv"')
        .send(Readable.from(exportApplications(ctx, job.id)))
    },
  )

  api.put(
    '/admin/applications/:id/status',
    {
      config,
      schema: { params: IdParams, body: ApplicationStatusInput, response: { 200: AdminApplication } },
    },
    ({ params, body }) => setApplicationStatus(ctx, params.id, body),
  )
}
