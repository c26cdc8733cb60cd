import { pageSize } from '@wlj/contract/pages'
import { and, sql } from 'drizzle-orm'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import { batched, batchKeys } from './batching'
import type { Database } from './database'
import { jsonRows, type Fields } from './json-rows'
import { pageBounds, readCursor, toPage, type Paging } from './paging'

/** Few enough that a rush is shared among the pool's connections. */
const pagesPerQuery = 16

/** `paginate` for a busy list of one table. Its SQL is built and planned once, and pages asked for together share a query. */
export function preparePages<Row extends Fields>(
  name: string,
  fields: Row,
  paging: Omit<Paging<NoInfer<SelectResultFields<Row>>>, 'cursor'>,
) {
  const { pastCursor, order } = pageBounds(paging, { time: sql`asked.time`, id: sql`asked.id` })
  const page = sql`${paging.by[1].table} where ${and(paging.where, pastCursor)}
    order by ${sql.join(order, sql`, `)} limit ${sql.raw(String(pageSize + 1))}`
  const beforeAll = {
    time: paging.direction === 'asc' ? '-infinity' : 'infinity',
    id: '00000000-0000-0000-0000-000000000000',
  }

  function createReader(db: Database) {
    const query = db
      .select({ rows: jsonRows(fields, page) })
      .from(
        sql`unnest(${batchKeys('times', 'timestamptz')}, ${batchKeys('ids', 'uuid')})
          with ordinality asked(time, id, place)`,
      )
      .orderBy(sql`asked.place`)
      .prepare(name)
    return batched(pagesPerQuery, (positions: readonly (typeof beforeAll)[]) =>
      query.execute({ times: positions.map(({ time }) => time), ids: positions.map(({ id }) => id) }),
    )
  }

  const readers = new WeakMap<Database, ReturnType<typeof createReader>>()
  return async (db: Database, cursor: string | undefined) => {
    const read = readers.get(db) ?? createReader(db)
    readers.set(db, read)
    const { rows } = await read(cursor ? readCursor(cursor) : beforeAll)
    return toPage(rows as ((typeof rows)[number] & { id: string })[], paging.timeOf)
  }
}
