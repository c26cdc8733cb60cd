import { CircleCheck, Info, TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { classes } from '@/lib/classes'
import { tones, type Tone } from './tones'

const icons = { good: CircleCheck, warning: TriangleAlert, danger: TriangleAlert, staff: Info, plain: Info }

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }) {
  const Icon = icons[tone]
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={classes('flex gap-3 rounded-2xl px-4 py-3 text-left', tones[tone])}
    >
      <Icon size={18} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1 text-ink">{children}</div>
    </div>
  )
}
