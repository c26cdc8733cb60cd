import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { RoomHeader } from '@/components/layout/Headers'
import { noMatches } from '@/components/layout/no-matches'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { Row, RowGroup } from '@/components/ui/Row'
import { useDrafts } from '@/src/drafts/store'
import { useStanding } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { listJobs } from '@/src/services/jobs'
import { usePages } from '@/src/services/pages'
import { applicationDrafts } from './applications'
import { JobCard } from './JobCard'
import { JobFilterBar, type JobFilters } from './JobFilterBar'

/** The filters are the tab's parameters, so that a certificate can open it on its skills. */
export function JobsScreen({
  route,
  navigation,
}: BottomTabScreenProps<{ Jobs: JobFilters | undefined }, 'Jobs'>) {
  const filters = route.params ?? {}
  const filtered = Object.values(filters).some(Boolean)
  const query = usePages(['jobs', filters], (cursor) => listJobs({ ...filters, cursor }), {
    persist: !filtered,
    paid: true,
  })
  return (
    <PagedList
      room="jobs"
      query={query}
      top={
        <>
          <RoomHeader room="jobs" />
          <JobFilterBar filters={filters} onChange={navigation.setParams} />
          {!filtered && <ApplicationsLink />}
        </>
      }
      renderItem={(job) => <JobCard job={job} />}
      empty={
        filtered
          ? noMatches(() => navigation.replaceParams({}))
          : { icon: roomIcons.jobs, title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint') }
      }
    />
  )
}

function ApplicationsLink() {
  const navigation = useNavigation()
  const unsent = useDrafts(({ drafts }) =>
    drafts.some(({ kind, submitted }) => submitted && kind === applicationDrafts.name),
  )
  if (useStanding() === 'never_subscribed') return null
  return (
    <RowGroup>
      <Row
        icon={unsent ? 'alert-circle' : 'send'}
        tone={unsent ? 'warning' : 'accent'}
        title={t('jobs.myApplications')}
        hint={t(unsent ? 'jobs.unsentHint' : 'jobs.myApplicationsHint')}
        onPress={() => navigation.navigate('MyApplications')}
      />
    </RowGroup>
  )
}
