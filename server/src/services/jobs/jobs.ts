import type { JobQuery } from '@wlj/contract/jobs'
import { after, HOUR } from '@wlj/contract/time'
import { and, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { jobs } from '../../db/schema/jobs'
import { matches, paginateMatches } from '../../db/search'

const { search, description, ...jobCard } = getTableColumns(jobs)

/** A deadline passes when its date has ended everywhere, which is at UTC-12. */
const lastToday = ({ clock }: Context) =>
  after(clock.now(), -12 * HOUR)
    .toISOString()
    .slice(0, 10)

const isListed = isNotNull(jobs.listedAt)

const isAccepting = (ctx: Context) =>
  sql<boolean>`(${isListed} and (${jobs.deadline} < ${lastToday(ctx)}) is not true)`

/** Without this, the list's last page would walk past every job that ever expired. */
export async function unlistExpiredJobs(ctx: Context) {
  const expired = and(isListed, lt(jobs.deadline, lastToday(ctx)))
  // Even an update of no rows would empty the page cache.
  if ((await ctx.db.$count(jobs, expired)) > 0)
    await ctx.db.update(jobs).set({ passedDeadline: jobs.deadline }).where(expired)
}

export const listJobs = (ctx: Context, { cursor, q, ...facets }: JobQuery) =>
  paginateMatches(ctx.db.select(jobCard).from(jobs), {
    where: isAccepting(ctx),
    matching: matches(jobs, q, facets),
    by: [jobs.listedAt, jobs.id],
    direction: 'desc',
    timeOf: (job) => job.createdAt,
    cursor,
  })

/** A closed job is still found, for those who applied to it. */
export async function findJob(ctx: Context, id: string) {
  const [job] = await ctx.db
    .select({ ...jobCard, description, accepting: isAccepting(ctx) })
    .from(jobs)
    .where(eq(jobs.id, id))
  return found(job, 'job')
}

const sampledJobs = 500
const mostSkills = 24

/** The skills that the newest openings ask for most. Any other can still be searched for. */
export async function listWantedSkills(ctx: Context) {
  const newest = ctx.db
    .select({ skills: jobs.skills })
    .from(jobs)
    .where(isAccepting(ctx))
    .orderBy(desc(jobs.listedAt), desc(jobs.id))
    .limit(sampledJobs)
  const rows = await ctx.db
    .select({ skill: sql<string>`mode() within group (order by skill collate "C")` })
    .from(sql`${newest} newest, unnest(newest.skills) skill`)
    .groupBy(sql`search_fold(skill)`)
    .orderBy(sql`count(*) desc`, sql`search_fold(skill)`)
    .limit(mostSkills)
  return { skills: rows.map(({ skill }) => skill) }
}
