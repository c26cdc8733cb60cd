import { ArrowLeft } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link } from 'react-router'

interface Props {
  title: string
  /** The accent line over the title: a few words on the page, or the way back to its list. */
  over: string | { label: string; to: string }
  badges?: ReactNode
  actions?: ReactNode
  children: ReactNode
}

export function Page({ title, over, badges, actions, children }: Props) {
  return (
    <div className="space-y-5">
      <title>{`${title} · Console`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0">
          {typeof over === 'string' ? (
            <p className="font-semibold text-accent">{over}</p>
          ) : (
            <Link to={over.to} className="link flex w-fit items-center gap-1">
              <ArrowLeft size={14} />
              {over.label}
            </Link>
          )}
          <div className="mt-1 flex flex-wrap items-center gap-3">
            <h1 className="min-w-0 text-[28px] font-extrabold leading-9 tracking-tight">{title}</h1>
            {badges}
          </div>
        </div>
        <div className="flex flex-wrap gap-3">{actions}</div>
      </header>
      {children}
    </div>
  )
}
