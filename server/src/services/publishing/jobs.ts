import type { JobInput } from '@wlj/contract/admin/catalogue'
import type { SearchQuery } from '@wlj/contract/pages'
import { eq, getTableColumns } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import type { Database } from '../../db/database'
import { applications, jobs } from '../../db/schema/jobs'
import { listAll } from './listing'

export function listAllJobs({ db }: Context, query: SearchQuery) {
  const applicationCount = db.$count(applications, eq(applications.jobId, jobs.id))
  return listAll(db.select({ ...getTableColumns(jobs), applicationCount }).from(jobs), jobs, query)
}

export async function findAnyJob(db: Database, id: string) {
  const [job] = await db.select().from(jobs).where(eq(jobs.id, id))
  return found(job, 'job')
}

/** Creates a job, or replaces the one with this `id`. */
export async function saveJob({ db, clock }: Context, input: JobInput, id?: string) {
  const [job] = id
    ? await db.update(jobs).set(input).where(eq(jobs.id, id)).returning()
    : await db
        .insert(jobs)
        .values({ ...input, createdAt: clock.now() })
        .returning()
  return found(job, 'job')
}
