import { IdParams } from '@wlj/contract/fields'
import {
  Application,
  ApplicationInput,
  ApplicationPage,
  JobDetail,
  JobPage,
  JobQuery,
  JobSkills,
  OwnApplication,
} from '@wlj/contract/jobs'
import { PageQuery } from '@wlj/contract/pages'
import {
  apply,
  findOwnApplication,
  listOwnApplications,
  withdrawApplication,
} from '../../services/jobs/applications'
import { findJob, listJobs, listWantedSkills } from '../../services/jobs/jobs'
import type { Routes } from '../routes'

export const jobRoutes: Routes = (api, ctx) => {
  api.get(
    '/jobs',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: JobQuery, response: { 200: JobPage } },
    },
    async ({ query, locked }) => ({ ...(await listJobs(ctx, query)), locked }),
  )

  api.get(
    '/job-skills',
    { config: { access: 'account', cached: true }, schema: { response: { 200: JobSkills } } },
    () => listWantedSkills(ctx),
  )

  api.get(
    '/jobs/:id',
    {
      config: { access: 'preview', cached: true },
      schema: { params: IdParams, response: { 200: JobDetail } },
    },
    async ({ params, locked }) => ({ ...(await findJob(ctx, params.id)), locked }),
  )

  api.post(
    '/jobs/:id/applications',
    {
      config: { access: 'paid' },
      schema: { params: IdParams, body: ApplicationInput, response: { 200: Application } },
    },
    ({ viewer, params, body }) => apply(ctx, viewer.userId, params.id, body),
  )

  // Her applications stay hers when her subscription lapses. The lock takes only the companies' names.
  api.get(
    '/me/applications',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: ApplicationPage } } },
    async ({ viewer, query, locked }) => ({
      ...(await listOwnApplications(ctx, viewer.userId, query)),
      locked,
    }),
  )

  api.get(
    '/jobs/:id/application',
    { config: { access: 'account' }, schema: { params: IdParams, response: { 200: OwnApplication } } },
    async ({ viewer, params }) => ({ application: await findOwnApplication(ctx, viewer.userId, params.id) }),
  )

  api.put(
    '/applications/:id/withdrawal',
    { config: { access: 'account' }, schema: { params: IdParams, response: { 200: Application } } },
    ({ viewer, params }) => withdrawApplication(ctx, viewer.userId, params.id),
  )
}
