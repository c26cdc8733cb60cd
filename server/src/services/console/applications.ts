import type { ApplicationStatusInput } from '@wlj/contract/admin/applications'
import { stringify } from 'csv-stringify/sync'
import { and, eq, ne } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { paginate } from '../../db/paging'
import { applications } from '../../db/schema/jobs'

export const listApplicationsFor = ({ db }: Context, jobId: string, cursor?: string) =>
  paginate(db.select().from(applications), {
    where: eq(applications.jobId, jobId),
    by: [applications.createdAt, applications.id],
    direction: 'asc',
    timeOf: (application) => application.createdAt,
    cursor,
  })

export async function setApplicationStatus({ db }: Context, id: string, { status }: ApplicationStatusInput) {
  const named = eq(applications.id, id)
  const [changed] = await db
    .update(applications)
    .set({ status })
    .where(and(named, ne(applications.status, 'withdrawn')))
    .returning()
  if (!changed && (await db.$count(applications, named)) > 0) {
    throw new Refusal('conflict', 'She has withdrawn this application, and it cannot be reopened.')
  }
  return found(changed, 'application')
}

const columns = [
  'appliedAt',
  'status',
  'displayName',
  'country',
  'headline',
  'skills',
  'replyEmail',
  'cvUrl',
  'portfolioUrl',
  'coverNote',
]

/** A spreadsheet that splits on semicolons starts a new cell after one, even inside our quotes. */
const defuse = (value: string) => value.replace(/;(?=[=+@-])/g, '; ')

/** A job's applications as CSV, a page at a time. No cell can run as a formula. */
export async function* exportApplications(ctx: Context, jobId: string) {
  // The mark at the start is what makes Excel read it as UTF-8.
  yield stringify([columns], { bom: true, record_delimiter: 'windows' })
  let cursor: string | undefined
  do {
    const { items, nextCursor } = await listApplicationsFor(ctx, jobId, cursor)
    const rows = items.map(({ profile, createdAt, ...application }) => ({
      ...application,
      ...profile,
      skills: profile?.skills.join(', '),
      appliedAt: createdAt.toISOString(),
    }))
    yield stringify(rows, {
      columns,
      quoted: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      cast: { string: defuse },
    })
    cursor = nextCursor ?? undefined
  } while (cursor)
}
