import { useSearchParams } from 'react-router'
import type { z } from 'zod'

/** A list's filters, read by its query schema. They live in the address, so Back and reload keep them. */
export function useFilters<Schema extends z.ZodObject>(schema: Schema) {
  const [params, setParams] = useSearchParams()
  const filters = schema.safeParse(Object.fromEntries(params)).data ?? schema.parse({})

  const setFilter = (name: keyof z.output<Schema> & string) => (value: string | undefined) => {
    // Read afresh: a search that was still waiting must not undo a filter chosen meanwhile.
    const next = new URLSearchParams(location.search)
    if (value) next.set(name, value)
    else next.delete(name)
    setParams(next, { replace: true })
  }
  return [filters, setFilter] as const
}
