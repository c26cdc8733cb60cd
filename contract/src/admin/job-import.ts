import { z } from 'zod'
import type { ImportedJob } from './catalogue'

export const importLimits = { bytes: 40 * 1024 * 1024, rows: 100_000, remarks: 200 }

export const ImportQuery = z.object({ dryRun: z.stringbool().default(false) })

/** `row` counts as a spreadsheet does, from 1 at the top of the file. */
const Remark = z.object({ row: z.number(), column: z.string().nullable(), message: z.string() })
export type Remark = z.infer<typeof Remark>

export const ImportResult = z.object({
  /** The rows as read. They have been through `ImportedJob` once, and are too many to go through it again. */
  jobs: z.array(z.unknown()),
  /** While there is one, nothing is imported. Both lists stop at `importLimits.remarks`. */
  errors: z.array(Remark),
  warnings: z.array(Remark),
  /** What the import did or, in a dry run, would do. */
  created: z.number(),
  updated: z.number(),
})
export type ImportResult = Omit<z.infer<typeof ImportResult>, 'jobs'> & { jobs: ImportedJob[] }
