import type { Member } from '@wlj/contract/admin/members'
import { Pill } from '@/components/ui/Pill'
import { labelOf } from '@/lib/format'

export const searchLabel = 'Name, email, support code or order id'

/** What sets her account apart from an ordinary member's. */
export function AccountPills({ member }: { member: Member }) {
  return (
    <>
      {member.role !== 'member' && <Pill tone="staff">{labelOf(member.role)}</Pill>}
      {member.suspendedAt && <Pill tone="danger">Suspended</Pill>}
      {member.deletionRequestedAt && <Pill tone="danger">Being deleted</Pill>}
    </>
  )
}
