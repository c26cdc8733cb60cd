import { maxMemberSearch, type Account, type MemberPurchase } from '@wlj/contract/admin/members'
import { Users } from 'lucide-react'
import { useState } from 'react'
import { ConfirmDialog } from '@/components/ui/Dialog'
import { SearchBox } from '@/components/ui/Filters'
import { Notice } from '@/components/ui/Notice'
import { StandingPill } from '@/components/ui/Standing'
import { Paged } from '@/components/ui/States'
import { nameOf } from '@/lib/format'
import { movePurchase, useMembers } from '@/services/members'
import { searchLabel } from './Accounts'

interface Props {
  purchase: MemberPurchase
  from: Account
  suggested?: Account
  onClose: () => void
}

const named = (account: Account) => `${nameOf(account)} (${account.supportCode})`

export function MoveDialog({ purchase, from, suggested, onClose }: Props) {
  const [to, setTo] = useState(suggested)
  const [q, setQ] = useState('')
  function search(text: string) {
    setQ(text)
    setTo(undefined)
  }

  return (
    <ConfirmDialog
      title="Move this purchase"
      confirm="Move purchase"
      disabled={!to}
      run={async () => to && movePurchase(from.id, purchase.id, to.id)}
      done={to && `Moved to ${nameOf(to)}`}
      onClose={onClose}
    >
      <p className="text-muted">
        Ask for the order id on her receipt first{purchase.orderId && `: it should match ${purchase.orderId}`}
        . The store goes on charging the same Google account. Both histories will show that you moved it.
      </p>
      {!suggested && (
        <SearchBox label={searchLabel} maxLength={maxMemberSearch} value={q} onSearch={search} />
      )}
      {q && <Candidates q={q} from={from} chosen={to} onChoose={setTo} />}
      {to && (
        <Notice tone="warning">
          {named(from)} loses this purchase at once, and {named(to)} gets it.
          {!purchase.opens && ' It gives no access just now.'}
        </Notice>
      )}
    </ConfirmDialog>
  )
}

function Candidates({
  q,
  from,
  chosen,
  onChoose,
}: {
  q: string
  from: Account
  chosen?: Account
  onChoose: (to: Account) => void
}) {
  return (
    <div role="radiogroup" aria-label="Move to" className="max-h-60 overflow-y-auto">
      <Paged
        pages={useMembers({ q })}
        empty={{
          icon: Users,
          tone: 'plain',
          title: 'Nobody found',
          hint: 'Try the support code of her other account.',
        }}
      >
        {(members) =>
          members.map((member) => (
            <label
              key={member.id}
              className="flex items-center gap-3 rounded-2xl px-3 py-2 hover:bg-field has-[:disabled]:opacity-50"
            >
              <input
                type="radio"
                name="receiver"
                className="size-4 accent-accent"
                disabled={member.id === from.id || member.deletionRequestedAt !== null}
                checked={member.id === chosen?.id}
                onChange={() => onChoose(member)}
              />
              <span className="min-w-0 flex-1">
                <span className="block font-semibold">{named(member)}</span>
                <span className="text-xs text-muted">{member.email}</span>
              </span>
              <StandingPill standing={member.verdict} />
            </label>
          ))
        }
      </Paged>
    </div>
  )
}
