import { Id } from '@wlj/contract/fields'
import { pageSize, type Page } from '@wlj/contract/pages'
import { and, asc, desc, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { invalidField } from '../core/errors'

export interface Paging<Row> {
  /** A time column and the id that breaks its ties. Index the pair, and any page costs what the first does. */
  by: [time: PgColumn, id: PgColumn]
  direction: 'asc' | 'desc'
  /** The row's value in the time column. */
  timeOf: (row: Row) => Date
  where?: SQL
  cursor?: string
}

export const writeCursor = (time: Date, id: string) => `${time.getTime()}_${id}`

export function readCursor(cursor: string) {
  const [, milliseconds, id] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? []
  const parsedId = Id.safeParse(id)
  if (!parsedId.success) throw invalidField('cursor', 'Use the nextCursor of an earlier page')
  return { time: new Date(Number(milliseconds)).toISOString(), id: parsedId.data }
}

/** Makes a page from rows fetched with a limit of `pageSize + 1`. */
export function toPage<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date): Page<Row> {
  const items = rows.slice(0, pageSize)
  const last = rows.length > pageSize && items.at(-1)
  return { items, nextCursor: last ? writeCursor(timeOf(last), last.id) : null }
}

export interface Select<Row> {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): { limit(count: number): PromiseLike<Row[]> }
  }
}

/** The rows past a position, which is the cursor's unless one is given, and their order. */
export function pageBounds(
  { by: [time, id], direction, cursor }: Omit<Paging<never>, 'timeOf'>,
  from: { time: unknown; id: unknown } | undefined = cursor ? readCursor(cursor) : undefined,
) {
  const [sort, beyond] = direction === 'asc' ? [asc, sql`>`] : [desc, sql`<`]
  return {
    pastCursor: from && sql`(${time}, ${id}) ${beyond} (${from.time}::timestamptz, ${from.id}::uuid)`,
    order: [sort(time), sort(id)],
  }
}

/** One page of `query`, a select with no where, order or limit of its own. */
export async function paginate<Row extends { id: string }>(
  query: Select<Row>,
  paging: Paging<NoInfer<Row>>,
): Promise<Page<Row>> {
  const { pastCursor, order } = pageBounds(paging)
  const rows = await query
    .where(and(paging.where, pastCursor))
    .orderBy(...order)
    .limit(pageSize + 1)
  return toPage(rows, paging.timeOf)
}
