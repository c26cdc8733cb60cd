import type { Account, MemberDetail, MemberPurchase } from '@wlj/contract/admin/members'
import { ArrowRightLeft } from 'lucide-react'
import { useState } from 'react'
import { Link } from 'react-router'
import { Button } from '@/components/ui/Button'
import { Card, Facts } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { counted, formatMoment, fromNow, labelOf, nameOf } from '@/lib/format'
import { MoveDialog } from './MoveDialog'
import { storeStateWords } from './narrate'

/** A check that is already due is waiting for its turn. */
const nextTry = (dueAt: string) => (Date.parse(dueAt) > Date.now() ? fromNow(dueAt) : 'due now')

export function Purchases({ member }: { member: MemberDetail }) {
  const { purchases, waiting, heldElsewhere } = member
  return (
    <>
      {waiting.map((sent) => (
        <Card key={sent.tokenTail} title="Sent by her phone" aside={<Pill tone="warning">Unconfirmed</Pill>}>
          <Facts
            facts={{
              Token: `…${sent.tokenTail}`,
              Sent: formatMoment(sent.sentAt),
              'Next try': nextTry(sent.retryAt),
            }}
          />
        </Card>
      ))}
      {purchases.map((purchase) => (
        <Purchase key={purchase.id} purchase={purchase} owner={member} />
      ))}
      {heldElsewhere.map(({ purchase, owner }) => (
        <Purchase key={purchase.id} purchase={purchase} owner={owner} claimant={member} />
      ))}
      {purchases.length + waiting.length + heldElsewhere.length === 0 && (
        <Card title="Purchases">
          <p className="text-muted">None. A purchase shows here as soon as her phone sends it.</p>
        </Card>
      )}
    </>
  )
}

interface Props {
  purchase: MemberPurchase
  owner: Account
  /** The member on this page, when she sent a purchase that is someone else's. */
  claimant?: Account
}

function Purchase({ purchase, owner, claimant }: Props) {
  const [moving, setMoving] = useState(false)
  const { label, tone } = storeStateWords[purchase.storeState]
  const { expiresAt, checkDueAt, failedChecks } = purchase

  return (
    <Card
      title={`${labelOf(purchase.planId ?? purchase.productId)} plan`}
      aside={purchase.replaced ? <Pill>Replaced</Pill> : <Pill tone={tone}>{label}</Pill>}
      className="space-y-4"
    >
      {claimant && (
        <Notice tone="warning">
          She sent this, but it belongs to{' '}
          <Link to={`/members/${owner.id}`} className="link underline">
            {nameOf(owner)}
          </Link>
          .
        </Notice>
      )}
      <Facts
        facts={{
          Order: purchase.orderId,
          Token: `…${purchase.tokenTail}`,
          'Paid until': expiresAt && formatMoment(expiresAt),
          'Set to renew': purchase.autoRenews ? 'Yes' : 'No',
          Refund: purchase.refundListed && 'Listed by the store',
          'Store answered': fromNow(purchase.updatedAt),
          'Next check': checkDueAt ? nextTry(checkDueAt) : 'never',
        }}
      />
      {failedChecks > 0 && (
        <Notice tone="warning">
          {counted(failedChecks, 'check')} failed since then, so this may be out of date.
        </Notice>
      )}
      {purchase.awaitsAcknowledgement && (
        <Notice tone="warning">
          Not yet acknowledged. The server keeps trying, since Play refunds it after 3 days.
        </Notice>
      )}
      <Button icon={ArrowRightLeft} className="w-full" onClick={() => setMoving(true)}>
        {claimant ? 'Move to her account' : 'Move to another account'}
      </Button>
      {moving && (
        <MoveDialog purchase={purchase} from={owner} suggested={claimant} onClose={() => setMoving(false)} />
      )}
    </Card>
  )
}
