import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query'
import type { Page } from '@wlj/contract/pages'
import type { QueryTraits } from './query-client'

export type AnyPage = Page<{ id: string }> & { locked?: boolean }

/** An item of a page with the page's lock on it. Checking `locked` tells a preview from the full item. */
export type Listed<P extends AnyPage> = P extends { locked: true }
  ? P['items'][number] & { locked: true }
  : P['items'][number] & { locked: false }

export function usePages<P extends AnyPage>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<P>,
  { enabled, ...meta }: QueryTraits & { enabled?: boolean } = {},
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    meta,
  })
}

export const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data

/** Every loaded item, once: a row can move to the next page while she scrolls. */
export function itemsOf<P extends AnyPage>(data: InfiniteData<P> | undefined) {
  const items = (data?.pages ?? []).flatMap((page) =>
    page.items.map((item) => ({ ...item, locked: page.locked ?? false }) as Listed<P>),
  )
  return [...new Map(items.map((item) => [item.id, item])).values()]
}

/** The server's answers in a query's data: a list's pages, one item, or none yet. */
export function answersIn(data: unknown) {
  if (isPaged(data)) return data.pages
  return data === undefined ? [] : [data]
}

/** What the server's gate said in an answer, or in a list's newest page. Undefined if it is not gated. */
export function lockOf(data: unknown): boolean | undefined {
  const answer = answersIn(data).at(-1)
  return typeof answer === 'object' && answer !== null && 'locked' in answer
    ? answer.locked === true
    : undefined
}
