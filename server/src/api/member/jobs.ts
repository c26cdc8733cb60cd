import { JobPage } from '@wlj/contract/jobs'
import { PageQuery } from '@wlj/contract/pages'
import { listJobs } from '../../services/jobs/jobs'
import type { Routes } from '../routes'

export const jobRoutes: Routes = (api, ctx) => {
  api.get(
    '/jobs',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: PageQuery, response: { 200: JobPage } },
    },
    async ({ query, locked }) => ({ ...(await listJobs(ctx, query)), locked }),
  )
}
