import type { GateOverview } from '@wlj/contract/admin/overview'
import type { Standing } from '@wlj/contract/admin/members'
import { Card } from '@/components/ui/Card'
import { nameStanding } from '@/components/ui/Standing'
import { tones } from '@/components/ui/tones'
import { classes } from '@/lib/classes'
import { formatNumber, fromNow } from '@/lib/format'

/** Every bar is drawn, at zero too, so that the chart keeps its shape from day to day. */
const bars: Standing[] = [
  { access: true, state: 'active', reason: 'renewing' },
  { access: true, state: 'active', reason: 'ending' },
  { access: true, state: 'grace', reason: 'payment_failed' },
  { access: false, state: 'on_hold', reason: 'payment_failed' },
  { access: false, state: 'on_hold', reason: 'paused' },
  { access: false, state: null, reason: 'payment_pending' },
  { access: false, state: 'canceled', reason: 'ended' },
  { access: false, state: 'expired', reason: 'ended' },
  { access: false, state: null, reason: 'never_subscribed' },
]

export function StandingsChart({ standings, countedAt }: Pick<GateOverview, 'standings' | 'countedAt'>) {
  const countOf = (bar: Standing) =>
    standings.find(({ state, reason }) => state === bar.state && reason === bar.reason)?.count ?? 0
  const longest = Math.max(1, ...standings.map(({ count }) => count))

  return (
    <Card
      title="Members by state"
      aside={<span className="text-muted">Counted {fromNow(countedAt)}</span>}
      className="space-y-5"
    >
      {[true, false].map((access) => (
        <div key={`${access}`}>
          <h3 className="caps mb-3">{access ? 'Open' : 'Locked'}</h3>
          <ul className="space-y-3">
            {bars
              .filter((bar) => bar.access === access)
              .map((bar) => {
                const { label, tone } = nameStanding(bar)
                return (
                  <li key={label} className="grid grid-cols-[8rem_1fr_3.5rem] items-center gap-3">
                    {label}
                    <span className="h-3 rounded-full bg-field">
                      <span
                        className={classes(
                          tones[tone],
                          'block h-full rounded-full bg-current',
                          countOf(bar) > 0 && 'min-w-3',
                        )}
                        style={{ width: `${(100 * countOf(bar)) / longest}%` }}
                      />
                    </span>
                    <span className="text-right font-semibold tabular-nums">
                      {formatNumber(countOf(bar))}
                    </span>
                  </li>
                )
              })}
          </ul>
        </div>
      ))}
    </Card>
  )
}
