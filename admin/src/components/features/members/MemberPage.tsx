import { useParams } from 'react-router'
import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/States'
import { nameOf } from '@/lib/format'
import { useMember } from '@/services/members'
import { AccountCard } from './AccountCard'
import { AccountPills } from './Accounts'
import { History } from './History'
import { Purchases } from './Purchases'
import { Verdict } from './Verdict'

export function MemberPage() {
  const { id = '' } = useParams()
  return (
    <Loaded key={id} query={useMember(id)}>
      {(member) => (
        <Page
          over={{ label: 'Members', to: '/members' }}
          title={nameOf(member)}
          badges={<AccountPills member={member} />}
        >
          <Verdict member={member} />
          <div className="grid items-start gap-5 xl:grid-cols-[minmax(0,1fr)_23rem]">
            <History memberId={id} />
            <div className="min-w-0 space-y-5">
              <Purchases member={member} />
              <AccountCard member={member} />
            </div>
          </div>
        </Page>
      )}
    </Loaded>
  )
}
