import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { listJobs } from '@/src/services/jobs'
import { usePages } from '@/src/services/pages'
import { JobCard } from './JobCard'

export function JobsScreen() {
  const query = usePages(['jobs'], (cursor) => listJobs({ cursor }), { persist: true, paid: true })
  return (
    <PagedList
      room="jobs"
      query={query}
      top={<RoomHeader room="jobs" />}
      renderItem={(job) => <JobCard job={job} />}
      empty={{ icon: roomIcons.jobs, title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint') }}
    />
  )
}
