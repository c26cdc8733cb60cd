import { roles, type Role } from '@wlj/contract/account'
import type { Member } from '@wlj/contract/admin/members'
import { countryNames } from '@wlj/contract/countries'
import { Card, Facts } from '@/components/ui/Card'
import { ConfirmButton } from '@/components/ui/Dialog'
import { formatDate, nameOf } from '@/lib/format'
import { setRole, setSuspended } from '@/services/members'

const roleWords: Record<Role, { name: string; effect: string }> = {
  member: {
    name: 'a member',
    effect: 'She loses her staff tools, and needs a subscription to open the rooms.',
  },
  expert: {
    name: 'an expert',
    effect:
      'An expert opens every room without a subscription, hosts live sessions, and answers questions, where she sees who asked anonymously. She cannot use the console.',
  },
  admin: {
    name: 'an admin',
    effect:
      'An admin can do all that you can, which includes removing you. She signs in here with a link from the admin-link command.',
  },
}

export function AccountCard({ member }: { member: Member }) {
  const name = nameOf(member)
  return (
    <Card title="Account">
      <Facts
        facts={{
          'Support code': member.supportCode,
          Email: member.email,
          Country: member.country && countryNames[member.country],
          Joined: formatDate(member.createdAt),
          Profile: !member.womanConfirmed && 'Not finished',
        }}
      />
      {!member.deletionRequestedAt && (
        <div className="mt-5 grid grid-cols-2 gap-3 border-t pt-5">
          {roles
            .filter((role) => role !== member.role)
            .map((role) => (
              <ConfirmButton
                key={role}
                confirm={`Make ${role}`}
                title={`Make ${name} ${roleWords[role].name}?`}
                run={() => setRole(member.id, role)}
                done={`${name} is now ${roleWords[role].name}`}
              >
                {roleWords[role].effect}
              </ConfirmButton>
            ))}
          {member.suspendedAt ? (
            <ConfirmButton
              key="lift"
              confirm="Lift suspension"
              title={`Let ${name} back in?`}
              run={() => setSuspended(member.id, false)}
              done="Suspension lifted"
            >
              She can use the app again at once.
            </ConfirmButton>
          ) : (
            <ConfirmButton
              key="suspend"
              look="danger"
              confirm="Suspend"
              title={`Suspend ${name}?`}
              run={() => setSuspended(member.id, true)}
              done={`${name} is suspended`}
            >
              She is shut out of every room at once, until an admin lifts this. Nothing of hers is deleted,
              and the store goes on charging her until she cancels.
            </ConfirmButton>
          )}
        </div>
      )}
    </Card>
  )
}
