import { undecidedStatuses, type ApplicationInput } from '@wlj/contract/jobs'
import type { PageQuery } from '@wlj/contract/pages'
import { and, eq, getTableColumns, inArray } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { paginate } from '../../db/paging'
import { applications, jobs } from '../../db/schema/jobs'
import { findUser } from '../accounts/accounts'
import { findJob } from './jobs'

const selectApplications = (db: Database) =>
  db
    .select({ ...getTableColumns(applications), jobTitle: jobs.title, company: jobs.company })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))

export const listOwnApplications = ({ db }: Context, userId: string, { cursor }: PageQuery) =>
  paginate(selectApplications(db), {
    where: eq(applications.userId, userId),
    by: [applications.createdAt, applications.id],
    direction: 'desc',
    timeOf: (application) => application.createdAt,
    cursor,
  })

export async function findOwnApplication({ db }: Context, userId: string, jobId: string) {
  const [application] = await selectApplications(db).where(
    and(eq(applications.jobId, jobId), eq(applications.userId, userId)),
  )
  return application ?? null
}

/** She has one application to a job. Applying again returns it unchanged, even once the job has closed. */
export async function apply(ctx: Context, userId: string, jobId: string, input: ApplicationInput) {
  if ((await findJob(ctx, jobId)).accepting) {
    const { displayName, country, headline, skills } = await findUser(ctx.db, userId)
    const profile = { displayName, country, headline, skills }
    await ctx.db
      .insert(applications)
      .values({ ...input, jobId, userId, profile, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
  }
  const application = await findOwnApplication(ctx, userId, jobId)
  if (!application) throw new Refusal('job_closed', 'This job is no longer taking applications.')
  return application
}

export async function withdrawApplication({ db }: Context, userId: string, id: string) {
  const hers = and(eq(applications.id, id), eq(applications.userId, userId))
  await db
    .update(applications)
    .set({ status: 'withdrawn' })
    .where(and(hers, inArray(applications.status, undecidedStatuses)))
  const [row] = await selectApplications(db).where(hers)
  const application = found(row, 'application')
  if (application.status !== 'withdrawn')
    throw new Refusal('conflict', 'The employer has already decided on this application.')
  return application
}
