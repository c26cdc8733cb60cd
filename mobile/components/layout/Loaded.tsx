import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Bone, Skeleton } from '@/components/ui/Skeleton'
import { useStanding } from '@/src/gate/hooks'
import { failedWith } from '@/src/services/api-error'
import { Failure } from './Failure'
import { BackHeader } from './Headers'
import { LockNotice } from './LockNotice'
import { Screen } from './Screen'
import { useShown } from './use-shown'

type Props<Data> = {
  query: UseQueryResult<Data>
  /** The title in the back bar until the item arrives. */
  title?: string
  /** Draws the whole screen, with its own `Screen` and header. */
  children: (data: Data) => ReactNode
}

/** A screen about one item. Until there is one, it shows a skeleton, the lock, or what went wrong. */
export function Loaded<Data>({ query, title, children }: Props<Data>) {
  const data = useShown(query)
  const unconfirmed = useStanding() === 'unconfirmed'
  const refused = failedWith(query.error, 'subscription_required')
  if (data !== undefined && !refused && !failedWith(query.error, 'not_found')) return children(data)

  function placeholder() {
    if (!query.isError || query.isFetching) return <DetailSkeleton />
    return refused || unconfirmed ? <LockNotice /> : <Failure error={query.error} retry={query.refetch} />
  }
  return <Screen header={<BackHeader title={title} />}>{placeholder()}</Screen>
}

function DetailSkeleton() {
  return (
    <Skeleton>
      <Bone className="h-40 rounded-card" />
      <Bone className="mt-2 h-6 w-4/5" />
      <Bone className="h-4 w-2/5" />
      <Bone className="mt-4 h-3" />
      <Bone className="h-3" />
      <Bone className="h-3 w-3/5" />
    </Skeleton>
  )
}
