import { ImportedJob } from '@wlj/contract/admin/catalogue'
import { importLimits, type Remark } from '@wlj/contract/admin/job-import'
import { invalidField, Refusal } from '../../core/errors'
import { cellReaders, columnNamed, columns, Unreadable, type Column } from './cells'
import { isHeader, rowsOf } from './sheet'

type Header = (Column | undefined)[]
type Problem = Omit<Remark, 'row'>

const required: Column[] = ['externalId', 'title', 'company', 'description', 'mode', 'type']

function readHeader(headings: string[]): Header {
  const header = headings.slice(0, headings.findLastIndex(Boolean) + 1).map(columnNamed)
  const twice = header.find((column, index) => column && header.indexOf(column) < index)
  if (twice) throw invalidField('file', `The header has two columns for ${twice}`)

  // Beside a heading that we do not know, a missing column is more likely misspelt than left out.
  const strange = headings.find((heading) => heading && !columnNamed(heading))
  const expected = strange ? columns.filter((column) => column !== 'payPeriod') : required
  const missing = expected.filter((column) => !header.includes(column))
  if (missing.length > 0) {
    const hint = strange ? `, and has one called "${strange.slice(0, 40)}"` : ''
    throw invalidField('file', `The header has no column for ${missing.join(', ')}${hint}`)
  }
  return header
}

function readRow(header: Header, cells: string[]): ImportedJob | Problem[] {
  if (cells.slice(header.length).some(Boolean)) {
    return [
      {
        column: null,
        message: 'It has more cells than the header. Put quotes around a cell that holds the separator',
      },
    ]
  }
  const values: Partial<Record<Column, unknown>> = {}
  const problems: Problem[] = []
  for (const [index, column] of header.entries()) {
    const cell = cells[index]
    try {
      if (column && cell) values[column] = cellReaders[column](cell)
      else if (column && required.includes(column)) throw new Unreadable('Required')
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error
      problems.push({ column: column ?? null, message: error.message })
    }
  }

  const { data, error } = ImportedJob.safeParse(values)
  for (const { path, message } of error?.issues ?? []) {
    const column = String(path[0])
    if (!problems.some((problem) => problem.column === column)) problems.push({ column, message })
  }
  return data && problems.length === 0 ? data : problems
}

/** Reads a spreadsheet of jobs, without touching the database. */
export async function readJobs(file: Buffer) {
  const byExternalId = new Map<string, { row: number; job: ImportedJob }>()
  const errors: Remark[] = []
  const warnings: Remark[] = []
  let header: Header | undefined
  let count = 0

  for await (const { row, cells } of rowsOf(file)) {
    if (!header) {
      if (isHeader(cells)) header = readHeader(cells)
      continue
    }
    // Sheets that were pasted together repeat it.
    if (header.every((column, index) => column === columnNamed(cells[index] ?? ''))) continue
    if (++count > importLimits.rows) {
      throw new Refusal('too_large', `file: Send at most ${importLimits.rows} jobs at a time`, {
        field: 'file',
      })
    }

    const job = readRow(header, cells)
    if (Array.isArray(job)) {
      if (errors.push(...job.map((problem) => ({ row, ...problem }))) >= importLimits.remarks) break
      continue
    }
    const earlier = byExternalId.get(job.externalId)
    if (earlier && warnings.length < importLimits.remarks) {
      warnings.push({
        row,
        column: 'externalId',
        message: `Row ${earlier.row} has the same id, and this row replaces it`,
      })
    }
    byExternalId.set(job.externalId, { row, job })
  }

  if (count === 0) throw invalidField('file', 'It has a header and no jobs')
  const given = columns.filter((column) => header?.includes(column))
  return { jobs: [...byExternalId.values()].map(({ job }) => job), given, errors, warnings }
}
