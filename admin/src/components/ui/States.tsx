import type { UseQueryResult } from '@tanstack/react-query'
import { CloudOff, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import type { Pages } from '@/services/queries'
import { Button } from './Button'
import { IconDisc } from './Disc'
import { Notice } from './Notice'
import type { Tone } from './tones'

export interface Message {
  icon: LucideIcon
  title: string
  hint: string
  tone?: Tone
  action?: ReactNode
}

export function Empty({ icon, title, hint, tone = 'good', action }: Message) {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <IconDisc icon={icon} tone={tone} className="size-20" />
      <p className="mt-4 text-base font-extrabold">{title}</p>
      <p className="mt-1 max-w-sm text-muted">{hint}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  )
}

export function Skeleton() {
  return (
    <div role="status" aria-label="Loading" className="space-y-3 p-6 motion-safe:animate-pulse">
      {[1, 2, 3].map((row) => (
        <div key={row} className="h-12 rounded-2xl bg-line" />
      ))}
    </div>
  )
}

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown }

/** Loading and failure, for any query. Data that could not be refreshed stays, and says so. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>
  children: (data: Data) => ReactNode
}) {
  const { data, error, isFetching, refetch } = query
  if (data === undefined) {
    if (!error) return <Skeleton />
    const retry = (
      <Button busy={isFetching} onClick={() => refetch()}>
        Try again
      </Button>
    )
    return (
      <Empty
        icon={CloudOff}
        tone="danger"
        title="This could not be loaded"
        hint={error.message}
        action={retry}
      />
    )
  }
  return (
    <>
      {error && (
        <Notice tone="warning">
          This may be out of date. {error.message}{' '}
          <button type="button" className="link" onClick={() => refetch()}>
            Try again
          </button>
        </Notice>
      )}
      {children(data)}
    </>
  )
}

export function Paged<Row>({
  pages,
  empty,
  children,
}: {
  pages: Pages<Row>
  empty: Message
  children: (rows: Row[]) => ReactNode
}) {
  return (
    <Loaded query={pages}>
      {(rows) => (
        <>
          {rows.length > 0 ? children(rows) : <Empty {...empty} />}
          {pages.hasNextPage && (
            <div className="p-4 text-center">
              <Button busy={pages.isFetchingNextPage} onClick={() => pages.fetchNextPage()}>
                Show more
              </Button>
            </div>
          )}
        </>
      )}
    </Loaded>
  )
}
