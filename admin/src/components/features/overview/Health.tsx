import type { GateOverview, TaskRun } from '@wlj/contract/admin/overview'
import { MINUTE } from '@wlj/contract/time'
import { Check, TriangleAlert } from 'lucide-react'
import { Card } from '@/components/ui/Card'
import { IconDisc } from '@/components/ui/Disc'
import { counted, fromNow } from '@/lib/format'

/** Both tasks run every few minutes. */
const silenceAllowed = 15 * MINUTE

interface Sign {
  well: boolean
  text: string
}

function taskSign(run: TaskRun, asOf: string): Sign {
  if (!run) return { well: false, text: 'Has not run yet.' }
  if (run.failure) {
    const lastGood = run.succeededAt ? `It last worked ${fromNow(run.succeededAt)}.` : 'It has never worked.'
    return { well: false, text: `Failed ${fromNow(run.ranAt)}: ${run.failure}. ${lastGood}` }
  }
  const well = Date.parse(asOf) - Date.parse(run.ranAt) < silenceAllowed
  return { well, text: `Last ran ${fromNow(run.ranAt)}${well ? '' : ', and should have run since'}.` }
}

function signsOf({
  asOf,
  dailyCheck,
  refundCheck,
  lateChecks,
  waitingTokens,
  storeErrors: [latest],
  storeLastAnsweredAt: answeredAt,
}: GateOverview): Record<string, Sign> {
  const daily = taskSign(dailyCheck, asOf)
  const failing = latest && (!answeredAt || latest.lastAt > answeredAt)
  const lastAnswer = answeredAt
    ? `Its last good answer came ${fromNow(answeredAt)}.`
    : 'It has not answered a check yet.'
  return {
    'The store': { well: !failing, text: failing ? `${latest.message}. ${lastAnswer}` : lastAnswer },
    'Daily check':
      lateChecks > 0
        ? { well: false, text: `${daily.text} Over an hour behind on ${counted(lateChecks, 'purchase')}.` }
        : daily,
    'Refund check': taskSign(refundCheck, asOf),
    'New purchases': {
      well: waitingTokens === 0,
      text:
        waitingTokens === 0
          ? 'None is waiting for the store.'
          : `The store has yet to confirm ${counted(waitingTokens, 'purchase')}.`,
    },
  }
}

export function Health({ overview }: { overview: GateOverview }) {
  return (
    <Card title="Health">
      <ul className="space-y-6 pt-1">
        {Object.entries(signsOf(overview)).map(([name, { well, text }]) => (
          <li key={name} className="flex gap-3">
            <IconDisc icon={well ? Check : TriangleAlert} tone={well ? 'good' : 'warning'} />
            <div className="min-w-0">
              <p className="font-semibold">
                {name}
                {!well && <span className="sr-only"> needs attention</span>}
              </p>
              <p className="text-muted">{text}</p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  )
}
