import { useId, type ReactNode } from 'react'
import { classes } from '@/lib/classes'

interface Props {
  title?: string
  /** Beside the title. */
  aside?: ReactNode
  className?: string
  children: ReactNode
}

export function Card({ title, aside, className, children }: Props) {
  const titleId = useId()
  return (
    <section
      aria-labelledby={title && titleId}
      className={classes('min-w-0 rounded-3xl border bg-card p-6', className)}
    >
      {title && (
        <div className="mb-4 flex flex-wrap items-center justify-between gap-3">
          <h2 id={titleId} className="text-base font-extrabold tracking-tight">
            {title}
          </h2>
          {aside}
        </div>
      )}
      {children}
    </section>
  )
}

/** Labelled values. One with no value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  return (
    <dl className="grid grid-cols-[auto_minmax(0,1fr)] gap-x-4 gap-y-2">
      {Object.entries(facts).map(
        ([label, value]) =>
          value && (
            <div key={label} className="contents">
              <dt className="text-muted">{label}</dt>
              <dd className="text-right font-semibold">{value}</dd>
            </div>
          ),
      )}
    </dl>
  )
}
