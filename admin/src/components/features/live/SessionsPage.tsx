import { AdminLiveSessionQuery, type AdminLiveSession } from '@wlj/contract/live'
import { Plus, Radio } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { LinkButton } from '@/components/ui/Button'
import { Chips, FilterCard } from '@/components/ui/Filters'
import { PagedTable, RowLink, type Columns } from '@/components/ui/Table'
import { useFilters } from '@/lib/filters'
import { formatMoment, formatNumber } from '@/lib/format'
import { sessions } from '@/services/live'
import { SessionPill } from './SessionEditor'

const columns: Columns<AdminLiveSession> = {
  Session: ({ id, title, hostName, topic }) => (
    <RowLink to={id} title={title} detail={`${hostName} · ${topic}`} />
  ),
  Starts: ({ startsAt }) => <span className="whitespace-nowrap">{formatMoment(startsAt)}</span>,
  Length: ({ durationMin }) => `${durationMin} min`,
  Seats: ({ seatsTaken, capacity }) => `${formatNumber(seatsTaken)} of ${formatNumber(capacity)}`,
  Status: (session) => <SessionPill session={session} />,
}

export function SessionsPage() {
  const [filters, setFilter] = useFilters(AdminLiveSessionQuery)
  return (
    <Page
      over="Schedule, cancel and add recordings"
      title="Live sessions"
      actions={
        <LinkButton to="new" look="primary" icon={Plus}>
          New session
        </LinkButton>
      }
    >
      <FilterCard>
        <Chips
          label="When"
          options={AdminLiveSessionQuery.shape.when.unwrap().options}
          value={filters.when}
          onChange={setFilter('when')}
        />
      </FilterCard>
      <PagedTable
        label="Live sessions"
        pages={sessions.useList(filters)}
        columns={columns}
        empty={{
          icon: Radio,
          title: `No ${filters.when} sessions`,
          hint: 'Members can register for a session as soon as you schedule it.',
        }}
      />
    </Page>
  )
}
