import type { SearchQuery } from '@wlj/contract/pages'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Select } from '../../db/paging'
import { matches, paginateMatches } from '../../db/search'

/** A page of a catalogue table for the console: published or not, newest first. */
export const listAll = <Row extends { id: string; createdAt: Date }>(
  query: Select<Row>,
  table: Record<'id' | 'createdAt' | 'search', PgColumn>,
  { cursor, q }: SearchQuery,
) =>
  paginateMatches(query, {
    matching: matches(table, q),
    by: [table.createdAt, table.id],
    direction: 'desc',
    timeOf: (row) => row.createdAt,
    cursor,
  })
