import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { sql } from 'drizzle-orm'
import { jobs } from '../../db/schema/jobs'

export const listJobs = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select().from(jobs), {
    where: sql`${jobs.open}`,
    by: [jobs.createdAt, jobs.id],
    direction: 'desc',
    timeOf: (job) => job.createdAt,
    cursor,
  })
