import { ApplicationStatusInput, type AdminApplication } from '@wlj/contract/admin/applications'
import type { AdminJob } from '@wlj/contract/admin/catalogue'
import { countryNames } from '@wlj/contract/countries'
import { Download, Inbox } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { ActionButton } from '@/components/ui/Button'
import { Pill } from '@/components/ui/Pill'
import { PagedTable, type Columns } from '@/components/ui/Table'
import { formatDate, labelOf, nameOf } from '@/lib/format'
import { exportApplications, setStatus, useApplications } from '@/services/applications'
import { useAction } from '@/services/queries'

const applicantOf = ({ profile }: AdminApplication) => (profile ? nameOf(profile) : 'An erased account')

const columns: Columns<AdminApplication> = {
  Applicant: (application) => {
    const { profile, replyEmail } = application
    const about = [
      profile?.country && countryNames[profile.country],
      profile?.headline,
      profile?.skills.join(', '),
    ]
    return (
      <>
        <p className="font-semibold">{applicantOf(application)}</p>
        <p>{replyEmail}</p>
        <p className="text-xs text-muted">{about.filter(Boolean).join(' · ')}</p>
      </>
    )
  },
  Note: ({ coverNote, cvUrl, portfolioUrl }) => (
    <>
      <p dir="auto" className="whitespace-pre-wrap">
        {coverNote}
      </p>
      {Object.entries({ CV: cvUrl, Portfolio: portfolioUrl }).map(
        ([label, url]) =>
          url && (
            <a
              key={label}
              href={url}
              title={url}
              target="_blank"
              rel="noreferrer"
              className="link mr-4 inline-block py-1"
            >
              {label}
            </a>
          ),
      )}
    </>
  ),
  Sent: ({ createdAt }) => <span className="whitespace-nowrap">{formatDate(createdAt)}</span>,
  Status: (application) =>
    application.status === 'withdrawn' ? <Pill>Withdrawn</Pill> : <StatusSelect application={application} />,
}

function StatusSelect({ application }: { application: AdminApplication }) {
  const change = useAction(
    (status: string) => setStatus(application.id, ApplicationStatusInput.parse({ status })),
    'Status saved',
  )
  return (
    <select
      aria-label={`Status of ${applicantOf(application)}`}
      className="control w-36"
      value={change.isPending ? change.variables : application.status}
      onChange={({ target }) => change.mutate(target.value)}
    >
      {ApplicationStatusInput.shape.status.options.map((status) => (
        <option key={status} value={status}>
          {labelOf(status)}
        </option>
      ))}
    </select>
  )
}

export function ApplicationsPage({ job }: { job: AdminJob }) {
  return (
    <Page
      over={{ label: 'Jobs', to: '/jobs' }}
      title={`Applications: ${job.title}`}
      actions={
        <ActionButton icon={Download} run={() => exportApplications(job)}>
          Export CSV
        </ActionButton>
      }
    >
      <PagedTable
        label="Applications"
        pages={useApplications(job.id)}
        columns={columns}
        empty={{ icon: Inbox, title: 'No applications yet', hint: 'They show here as members apply.' }}
      />
    </Page>
  )
}
