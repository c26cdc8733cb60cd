import type { Standing } from '@wlj/contract/admin/members'
import { Lock, LockOpen } from 'lucide-react'
import { Pill } from './Pill'
import type { Tone } from './tones'

/** The short name of a verdict, and its colour: amber when it needs her soon, red when she is on hold. */
export function nameStanding({ access, state, reason }: Standing): { label: string; tone: Tone } {
  switch (reason) {
    case 'renewing':
      return { label: 'Renewing', tone: 'good' }
    case 'ending':
      return { label: 'Not renewing', tone: 'good' }
    case 'payment_failed':
      return access ? { label: 'In grace', tone: 'warning' } : { label: 'On hold', tone: 'danger' }
    case 'paused':
      return { label: 'Paused', tone: 'warning' }
    case 'payment_pending':
      return { label: 'Payment pending', tone: 'warning' }
    case 'ended':
      return { label: state === 'canceled' ? 'Canceled' : 'Expired', tone: 'plain' }
    case 'never_subscribed':
      return { label: 'No subscription', tone: 'plain' }
    case 'staff':
      return { label: 'Staff', tone: 'staff' }
  }
}

export function StandingPill({ standing }: { standing: Standing }) {
  const { label, tone } = nameStanding(standing)
  return (
    <Pill tone={tone} icon={standing.access ? LockOpen : Lock}>
      <span className="sr-only">{standing.access ? 'Open: ' : 'Locked: '}</span>
      {label}
    </Pill>
  )
}
