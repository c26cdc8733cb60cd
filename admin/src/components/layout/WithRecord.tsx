import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useParams } from 'react-router'
import { Loaded } from '@/components/ui/States'
import type { Resource } from '@/services/resource'

interface Props<Whole> {
  of: Pick<Resource<unknown, Whole, unknown>, 'whole'>
  show: (whole: Whole) => ReactNode
}

/** Loads the record that the address names. */
export function WithRecord<Whole>({ of, show }: Props<Whole>) {
  const { id = '' } = useParams()
  return (
    <Loaded key={id} query={useQuery(of.whole(id))}>
      {show}
    </Loaded>
  )
}
