import type { ImportedJob } from '@wlj/contract/admin/catalogue'
import type { ImportResult } from '@wlj/contract/admin/job-import'
import { stringify } from 'csv-stringify/sync'
import { sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { Context } from '../../core/context'
import { jobs } from '../../db/schema/jobs'
import { columns, type Column } from './cells'
import { readJobs } from './read-jobs'

const batchSize = 500

const example: Record<Column, string> = {
  externalId: 'example-1',
  title: 'Bookkeeping assistant',
  company: 'Example company',
  description: 'Replace this row with your own jobs.',
  mode: 'Remote',
  type: 'Part time',
  flexible: 'Yes',
  skills: 'Bookkeeping, Spreadsheets',
  payMin: '600',
  payMax: '900',
  currency: 'USD',
  deadline: '2099-12-31',
  payPeriod: 'Month',
}

export const template = stringify([example], {
  columns,
  header: true,
  bom: true,
  record_delimiter: 'windows',
})

/** All or nothing. A job whose `externalId` we have is updated. */
export async function importJobs(ctx: Context, file: Buffer, dryRun: boolean): Promise<ImportResult> {
  const { given, ...read } = await readJobs(file)
  if (read.errors.length > 0) return { ...read, created: 0, updated: 0 }

  const ids = read.jobs.map((job) => job.externalId)
  const updated = await ctx.db.$count(jobs, sql`${jobs.externalId} = any(${sql.param(ids)})`)
  if (!dryRun) await saveAll(ctx, read.jobs, given)
  return { ...read, created: ids.length - updated, updated }
}

/** An update leaves alone what the file has no column for, such as whether an admin has closed the job. */
function saveAll({ db, clock }: Context, rows: ImportedJob[], given: Column[]) {
  const createdAt = clock.now()
  const set = Object.fromEntries(
    given.map((column) => [column, sql`excluded.${sql.identifier(toSnakeCase(column))}`]),
  )

  return db.transaction(async (tx) => {
    for (let start = 0; start < rows.length; start += batchSize) {
      const batch = rows.slice(start, start + batchSize).map((job) => ({ ...job, createdAt }))
      await tx.insert(jobs).values(batch).onConflictDoUpdate({ target: jobs.externalId, set })
    }
  })
}
