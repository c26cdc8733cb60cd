import { maxMemberSearch, memberGroups, MemberQuery, type Member } from '@wlj/contract/admin/members'
import { Users } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { Initial } from '@/components/ui/Disc'
import { Chips, FilterCard, SearchBox } from '@/components/ui/Filters'
import { StandingPill } from '@/components/ui/Standing'
import { PagedTable, RowLink, type Columns } from '@/components/ui/Table'
import { useFilters } from '@/lib/filters'
import { formatDate, nameOf } from '@/lib/format'
import { useMembers } from '@/services/members'
import { AccountPills, searchLabel } from './Accounts'

const groupNames = { expert: 'Experts', admin: 'Admins', suspended: 'Suspended' }

const columns: Columns<Member> = {
  Member: (member) => (
    <div className="flex items-center gap-3">
      <Initial name={nameOf(member)} />
      <RowLink to={member.id} title={nameOf(member)} detail={member.email} />
    </div>
  ),
  'Support code': (member) => <span className="tracking-wider">{member.supportCode}</span>,
  Status: (member) => (
    <div className="flex flex-wrap gap-2">
      {member.role === 'member' && !member.suspendedAt && !member.deletionRequestedAt && (
        <StandingPill standing={member.verdict} />
      )}
      <AccountPills member={member} />
    </div>
  ),
  Joined: (member) => formatDate(member.createdAt),
}

export function MembersPage() {
  const [filters, setFilter] = useFilters(MemberQuery)
  return (
    <Page over="Find her, and see why she is open or locked" title="Members">
      <FilterCard>
        <SearchBox
          label={searchLabel}
          maxLength={maxMemberSearch}
          value={filters.q}
          onSearch={setFilter('q')}
        />
        <Chips
          label="Group"
          all="Everyone"
          options={memberGroups}
          name={(group) => groupNames[group]}
          value={filters.group}
          onChange={setFilter('group')}
        />
      </FilterCard>
      <PagedTable
        label="Members"
        pages={useMembers(filters)}
        columns={columns}
        empty={{
          icon: Users,
          title: 'Nobody found',
          hint: 'Her support code is under Account in the app. Her order id starts with GPA, and is on her receipt from Google Play.',
        }}
      />
    </Page>
  )
}
