import type { ImportedJob } from '@wlj/contract/admin/catalogue'
import { importLimits, type ImportResult, type Remark } from '@wlj/contract/admin/job-import'
import { pageSize } from '@wlj/contract/pages'
import { useMutation } from '@tanstack/react-query'
import { Download } from 'lucide-react'
import { useNavigate } from 'react-router'
import { Page } from '@/components/layout/Page'
import { ActionButton, Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { FilePicker } from '@/components/ui/FilePicker'
import { Notice } from '@/components/ui/Notice'
import { Skeleton } from '@/components/ui/States'
import { TableCard, type Columns } from '@/components/ui/Table'
import { counted, formatDay, formatNumber, labelOf } from '@/lib/format'
import { announce } from '@/lib/toast'
import { downloadTemplate, importJobs } from '@/services/catalogue'

const largestFile = `${importLimits.bytes / 1024 ** 2} MB`

const remarkColumns: Columns<Remark> = {
  Row: ({ row }) => row,
  Column: ({ column }) => <span className="font-semibold">{column ?? 'Whole row'}</span>,
  Problem: ({ message }) => message,
}

function payOf({ payMin, payMax, currency, payPeriod }: ImportedJob) {
  const range = [payMin, payMax]
    .filter((amount) => amount !== null)
    .map(formatNumber)
    .join(' to ')
  return range ? `${range} ${currency}${payPeriod ? ` per ${payPeriod}` : ''}` : 'Not stated'
}

const jobColumns: Columns<ImportedJob> = {
  'External id': ({ externalId }) => externalId,
  Job: ({ title, company }) => (
    <>
      <p className="font-semibold">{title}</p>
      <p className="text-xs text-muted">{company}</p>
    </>
  ),
  Terms: ({ mode, type, flexible }) => `${labelOf(mode)} · ${labelOf(type)}${flexible ? ' · Flexible' : ''}`,
  Pay: payOf,
  Deadline: ({ deadline }) => (deadline ? formatDay(deadline) : 'None'),
}

async function dryRun(file: File) {
  if (file.size > importLimits.bytes) throw new Error(`Choose a file of at most ${largestFile}.`)
  // A copy, so that what is imported is what was checked, even if the file is saved again meanwhile.
  const bytes = new Blob([await file.arrayBuffer()])
  return { bytes, result: await importJobs(bytes, true) }
}

export function ImportPage() {
  const checking = useMutation({ mutationFn: dryRun })
  return (
    <Page
      over={{ label: 'Jobs', to: '/jobs' }}
      title="Import jobs"
      actions={
        <ActionButton icon={Download} run={downloadTemplate}>
          Download the template
        </ActionButton>
      }
    >
      <Card className="space-y-4">
        <p className="max-w-2xl leading-relaxed text-muted">
          Save your spreadsheet as CSV, up to {formatNumber(importLimits.rows)} rows and {largestFile}. It is
          checked first, and nothing changes until you confirm. A row whose externalId is already here updates
          that job.
        </p>
        <div className="flex flex-wrap items-center gap-3">
          <FilePicker label="Choose a CSV file" accept=".csv,.tsv,.txt" onPick={checking.mutate} />
          <p className="min-w-0 font-semibold">{checking.variables?.name}</p>
        </div>
        {checking.error && <Notice tone="danger">{checking.error.message}</Notice>}
      </Card>
      {checking.isPending && <Skeleton />}
      {checking.data && <Checked {...checking.data} />}
    </Page>
  )
}

const howMany = (remarks: Remark[], noun: string) =>
  `${remarks.length === importLimits.remarks ? 'At least ' : ''}${counted(remarks.length, noun)}`

function Checked({
  bytes,
  result: { jobs, errors, warnings, created, updated },
}: {
  bytes: Blob
  result: ImportResult
}) {
  const navigate = useNavigate()
  const importing = useMutation({
    mutationFn: () => importJobs(bytes, false),
    onSuccess: (done) =>
      announce(`Added ${counted(done.created, 'job')} and updated ${formatNumber(done.updated)}`),
  })

  if (errors.length > 0) {
    return (
      <>
        <Notice tone="danger">Nothing was imported. Correct the file, then choose it again.</Notice>
        <TableCard label={howMany(errors, 'error')} rows={errors} columns={remarkColumns} />
      </>
    )
  }
  return (
    <>
      <Card className="flex flex-wrap items-center justify-between gap-4">
        <p role="status" className="text-base font-semibold">
          The file is ready. It will add {counted(created, 'job')} and update {formatNumber(updated)}.
        </p>
        <Button
          look="primary"
          busy={importing.isPending}
          onClick={() => importing.mutate(undefined, { onSuccess: () => navigate('/jobs') })}
        >
          Import {counted(jobs.length, 'job')}
        </Button>
      </Card>
      {importing.error && <Notice tone="danger">{importing.error.message}</Notice>}
      {warnings.length > 0 && (
        <TableCard label={howMany(warnings, 'warning')} rows={warnings} columns={remarkColumns} />
      )}
      <TableCard
        label={jobs.length > pageSize ? `The first ${pageSize} rows, as read` : 'The rows, as read'}
        rows={jobs.slice(0, pageSize)}
        columns={jobColumns}
      />
    </>
  )
}
