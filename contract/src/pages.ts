import { z } from 'zod'
import { text } from './fields'

export const pageSize = 20

export const PageQuery = z.object({ cursor: z.string().max(200).optional() })
export type PageQuery = z.infer<typeof PageQuery>

export const maxSearchLength = 100

export const SearchQuery = PageQuery.extend({ q: text(0, maxSearchLength).optional() })
export type SearchQuery = z.infer<typeof SearchQuery>

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/**
 * The answer of a `preview` route. The gate, not the handler, sets `locked`, and the
 * matching half is the allow-list: a field that `preview` does not name is never sent.
 */
export const gated = <Preview extends z.ZodRawShape, Full extends z.ZodRawShape>(
  preview: z.ZodObject<Preview>,
  full: z.ZodObject<Full>,
) =>
  z.discriminatedUnion('locked', [
    z.object({ ...preview.shape, locked: z.literal(true) }),
    z.object({ ...full.shape, locked: z.literal(false) }),
  ])

export const gatedPage = <Preview extends z.ZodType, Full extends z.ZodType>(preview: Preview, full: Full) =>
  gated(page(preview), page(full))
