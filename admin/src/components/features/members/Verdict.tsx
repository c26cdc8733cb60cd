import type { MemberDetail, Rechecked } from '@wlj/contract/admin/members'
import { useMutation } from '@tanstack/react-query'
import { Lock, LockOpen, RefreshCw } from 'lucide-react'
import { Link } from 'react-router'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { IconDisc } from '@/components/ui/Disc'
import { Notice } from '@/components/ui/Notice'
import { fromNow } from '@/lib/format'
import { recheck } from '@/services/members'
import { decidingPurchase, explain } from './explain'

export function Verdict({ member }: { member: MemberDetail }) {
  const { open, tone, sentence, advice } = explain(member)
  const asking = useMutation({ mutationFn: (before: MemberDetail) => recheck(before.id) })
  const answeredAt = decidingPurchase(member)?.updatedAt
  const canAsk = member.waiting.length > 0 || member.purchases.some(({ checkDueAt }) => checkDueAt)
  // An answer about a verdict that has since changed, as by a move, would mislead.
  const answer = asking.data && explain(asking.data).sentence === sentence ? asking.data : undefined

  return (
    <Card className="space-y-4">
      <div className="flex flex-wrap items-start gap-5">
        <IconDisc icon={open ? LockOpen : Lock} tone={tone} className="size-14 rounded-2xl" />
        <div className="min-w-0 flex-1 basis-80">
          <h2 className="text-xl font-extrabold tracking-tight">{sentence}</h2>
          <p className="mt-2 leading-relaxed text-muted">{advice}</p>
        </div>
        <div className="text-center">
          <Button
            look="primary"
            icon={RefreshCw}
            disabled={!canAsk}
            busy={asking.isPending}
            onClick={() => asking.mutate(member)}
          >
            Recheck now
          </Button>
          <p className="mt-2 text-xs text-muted">
            {canAsk ? answeredAt && `Store answered ${fromNow(answeredAt)}` : 'No purchase to ask about'}
          </p>
        </div>
      </div>
      {asking.error && <Notice tone="danger">{asking.error.message}</Notice>}
      {answer && asking.variables && <Outcome before={asking.variables} after={answer} />}
    </Card>
  )
}

function Outcome({ before, after }: { before: MemberDetail; after: Rechecked }) {
  const [was, is] = [explain(before), explain(after)]
  if (was.open !== is.open) {
    return is.open ? (
      <Notice tone="good">
        The store answered, and she is open now. Her phone unlocks when she next opens the app.
      </Notice>
    ) : (
      <Notice tone="warning">The store answered, and she is locked now.</Notice>
    )
  }
  if (!after.storeAnswered) {
    return (
      <Notice tone="warning">
        The store did not answer. The server keeps trying, and the{' '}
        <Link to="/" className="link underline">
          Overview
        </Link>{' '}
        shows the store’s errors.
      </Notice>
    )
  }
  return (
    <Notice tone="plain">
      {was.sentence === is.sentence
        ? 'The store answered, and nothing has changed.'
        : 'The store answered, and the reason above is new.'}
    </Notice>
  )
}
