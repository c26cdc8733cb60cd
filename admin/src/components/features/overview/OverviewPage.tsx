import type { GateOverview } from '@wlj/contract/admin/overview'
import { CreditCard, Hourglass, Lock, LockOpen } from 'lucide-react'
import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { IconDisc } from '@/components/ui/Disc'
import { Loaded } from '@/components/ui/States'
import { RowLink, TableCard, type Columns } from '@/components/ui/Table'
import { formatNumber, fromNow, nameOf } from '@/lib/format'
import { useOverview } from '@/services/members'
import { Health } from './Health'
import { StandingsChart } from './StandingsChart'

const remedies = {
  misconfigured: 'Run women-learning-jobs doctor on the server. It names the setting or permission to fix.',
  over_quota: 'The server slows down and tries again. If it lasts, ask Google for a higher quota.',
  unreachable: 'The server tries again by itself. If it lasts, check its network.',
  unknown_state: 'Her access stays as it was. The server needs an update to read this state.',
}

const errorColumns: Columns<GateOverview['storeErrors'][number]> = {
  Error: ({ message }) => <span className="font-semibold">{message}</span>,
  'What to do': ({ problem }) => <span className="text-muted">{remedies[problem]}</span>,
  Times: ({ count }) => formatNumber(count),
  Latest: ({ lastAt }) => fromNow(lastAt),
}

const owedColumns: Columns<GateOverview['unacknowledged']['items'][number]> = {
  Member: ({ owner }) => (
    <RowLink to={`/members/${owner.id}`} title={nameOf(owner)} detail={owner.supportCode} />
  ),
  Token: ({ tokenTail }) => `…${tokenTail}`,
  Tries: ({ attempts }) => attempts,
  'Next try': ({ retryAt }) => fromNow(retryAt),
}

export function OverviewPage() {
  return (
    <Page over="Who is open, and whether the store is answering" title="Overview">
      <Loaded query={useOverview()}>
        {(overview) => (
          <>
            <Figures overview={overview} />
            <div className="grid gap-5 xl:grid-cols-[minmax(0,1fr)_23rem]">
              <StandingsChart standings={overview.standings} countedAt={overview.countedAt} />
              <Health overview={overview} />
            </div>
            <TableCard
              label="Store errors in the last 24 hours"
              rows={overview.storeErrors}
              columns={errorColumns}
              none="None."
            />
            <TableCard
              label="Purchases not yet acknowledged"
              rows={overview.unacknowledged.items}
              columns={owedColumns}
              none="None. Play refunds a purchase that goes 3 days without an acknowledgement."
            />
          </>
        )}
      </Loaded>
    </Page>
  )
}

function Figures({ overview: { standings, unacknowledged } }: { overview: GateOverview }) {
  const total = (counts: (standing: GateOverview['standings'][number]) => boolean) =>
    standings.filter(counts).reduce((sum, { count }) => sum + count, 0)
  const figures = [
    { label: 'Open', icon: LockOpen, tone: 'good', value: total(({ access }) => access) },
    { label: 'Locked', icon: Lock, tone: 'plain', value: total(({ access }) => !access) },
    {
      label: 'Payment failed',
      icon: CreditCard,
      tone: 'warning',
      value: total(({ reason }) => reason === 'payment_failed'),
    },
    { label: 'To acknowledge', icon: Hourglass, tone: 'staff', value: unacknowledged.count },
  ] as const

  return (
    <div className="grid gap-5 sm:grid-cols-2 xl:grid-cols-4">
      {figures.map(({ label, icon, tone, value }) => (
        <Card key={label} className="flex items-center gap-4 p-5">
          <IconDisc icon={icon} tone={tone} className="size-12 rounded-2xl" />
          <p className="text-muted">
            {label}
            <span className="block text-2xl font-extrabold tracking-tight text-ink">
              {formatNumber(value)}
            </span>
          </p>
        </Card>
      ))}
    </div>
  )
}
