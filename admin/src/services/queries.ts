import type { Page } from '@wlj/contract/pages'
import { MutationCache, QueryClient, useInfiniteQuery, useMutation } from '@tanstack/react-query'
import { announce, warn } from '@/lib/toast'
import { ApiError, get } from './http'
import { loginToken } from './login'

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && !(error instanceof ApiError && error.code) },
    // Offline, a change fails at once rather than happening later, when nobody is looking.
    mutations: { networkMode: 'always' },
  },
  // One change can show on many pages, and a refusal often means that this one is out of date.
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
})

loginToken.subscribe(() => queryClient.resetQueries())

export const record = <Answer>(path: string) => ({ queryKey: [path], queryFn: () => get<Answer>(path) })

export const usePages = <Row>(path: string, filters: object = {}) =>
  useInfiniteQuery({
    queryKey: [path, filters],
    queryFn: ({ pageParam }) => get<Page<Row>>(path, { ...filters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  })
export type Pages<Row> = ReturnType<typeof usePages<Row>>

/** A change made with one press. A toast says how it went. */
export const useAction = <Choice = void>(run: (choice: Choice) => Promise<unknown>, done?: string) =>
  useMutation({
    mutationFn: run,
    onSuccess: () => done && announce(done),
    onError: (error) => warn(error.message),
  })
