import type { HistoryEntry, HistoryQuery } from '@wlj/contract/admin/members'
import { Clock } from 'lucide-react'
import { useState } from 'react'
import { Card } from '@/components/ui/Card'
import { Chips } from '@/components/ui/Filters'
import { Paged } from '@/components/ui/States'
import { tones } from '@/components/ui/tones'
import { classes } from '@/lib/classes'
import { formatMoment } from '@/lib/format'
import { useHistory } from '@/services/members'
import { narrate, triggerWords } from './narrate'

export function History({ memberId }: { memberId: string }) {
  const [show, setShow] = useState<HistoryQuery['show']>('notable')
  return (
    <Card
      title="History"
      aside={
        <div className="-my-2">
          <Chips
            label="Show"
            all="Every check"
            options={['notable'] as const}
            name={() => 'What happened'}
            value={show}
            onChange={setShow}
          />
        </div>
      }
    >
      <Paged
        pages={useHistory(memberId, { show })}
        empty={{
          icon: Clock,
          tone: 'plain',
          title: 'No checks yet',
          hint: 'Her history starts when her phone first sends a purchase.',
        }}
      >
        {(entries) => (
          <ol className="pt-2">
            {entries.map((entry) => (
              <Entry key={entry.id} entry={entry} />
            ))}
          </ol>
        )}
      </Paged>
    </Card>
  )
}

function Entry({ entry }: { entry: HistoryEntry }) {
  const { event, detail, tone } = narrate(entry)
  return (
    <li className="group flex gap-4">
      <div className="flex flex-col items-center">
        <span className={classes('grid size-5 place-items-center rounded-full', tones[tone])}>
          <span className="size-2 rounded-full bg-current" />
        </span>
        <span className="my-1 w-px flex-1 bg-line group-last:hidden" />
      </div>
      <div className="min-w-0 flex-1 pb-5 group-last:pb-0">
        <p className="font-semibold">{event}</p>
        {detail && <p className="mt-0.5">{detail}</p>}
        <p className="mt-0.5 text-xs text-muted">
          <time dateTime={entry.at}>{formatMoment(entry.at)}</time> · {triggerWords[entry.trigger]} · Token …
          {entry.tokenTail}
        </p>
      </div>
    </li>
  )
}
