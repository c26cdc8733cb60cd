import { queryOptions } from '@tanstack/react-query'
import { get, post, put } from './http'
import { record, usePages } from './queries'

/** Records that are listed, read whole, created and replaced under one path. */
export function resource<Row, Whole, Input>(path: string) {
  const useList = (filters: object) => usePages<Row>(path, filters)
  return {
    useList,
    /** Never kept from an earlier visit, or a form would save old values over new ones. */
    whole: (id: string) => queryOptions({ ...record<Whole>(`${path}/${id}`), gcTime: 0 }),
    save: (id: string | undefined, input: Input) => (id ? put(`${path}/${id}`, input) : post(path, input)),
    change: async (id: string, change: Partial<Input>) =>
      put(`${path}/${id}`, { ...(await get<Whole>(`${path}/${id}`)), ...change }),
  }
}
export type Resource<Row, Whole, Input> = ReturnType<typeof resource<Row, Whole, Input>>
