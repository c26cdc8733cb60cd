import { pageSize } from '@wlj/contract/pages'
import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { customType, index, type ExtraConfigColumn } from 'drizzle-orm/pg-core'
import { pageBounds, paginate, type Paging, type Select } from './paging'

// The search_* functions are in the first migration.

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

/** What a row is found by: its `words`, and the `facets` that filters pick. Each is a `text[]` of its columns. */
export function searchColumn({ words, facets = {} }: { words: SQL; facets?: Record<string, SQL> }) {
  const terms = [
    sql`search_words(${words})`,
    ...Object.entries(facets).map(([name, values]) => sql`search_facets('${sql.raw(name)}', ${values})`),
  ]
  return tsvector().generatedAlwaysAs(sql`array_to_tsvector(${sql.join(terms, sql` || `)})`)
}

/** Every search reads the whole list of pending entries, so it is kept short. */
export const searchIndex = (column: ExtraConfigColumn) =>
  index().using('gin', column).with({ gin_pending_list_limit: 256 })

/** A list stands for any of its values. */
export type Facets = Record<string, string | string[] | boolean | undefined>

/**
 * Rows that have a word starting with each word of `q`, and every facet that is given.
 * Each query is a subselect, which hides it from the planner, so that it always trusts the index.
 */
export function matches(column: SQLWrapper, q: string | undefined, facets: Facets = {}) {
  const has = (name: string, value: string | boolean) =>
    sql`${column} @@ (select array_to_tsvector(array[search_facet(${name}, ${String(value)})])::text::tsquery)`
  return and(
    q ? sql`${column} @@ (select search_query(${q}))` : undefined,
    ...Object.entries(facets).map(([name, choice = []]) =>
      or(...[choice].flat().flatMap((value) => (value === '' ? [] : has(name, value)))),
    ),
  )
}

/** If this many rows hold no full page, at most one in a hundred matches. */
const nearbyRows = 2000

/**
 * `paginate` for a condition from `matches`. Walking the list is quick when matches are common, and
 * the search index is quick when they are rare. The planner often guesses wrong between the two, so
 * this walks a fixed way first and turns to the index only if the page is not full.
 * `where` and `matching` may name only the table that is paged.
 */
export function paginateMatches<Row extends { id: string }>(
  query: Select<Row>,
  { matching, ...paging }: Paging<NoInfer<Row>> & { matching: SQL | undefined },
) {
  if (!matching) return paginate(query, paging)
  const [time, id] = paging.by
  const { table } = id
  const { pastCursor, order } = pageBounds(paging)
  const ahead = and(paging.where, pastCursor) ?? sql`true`
  const sorted = sql`order by ${sql.join(order, sql`, `)}`
  const wanted = sql.raw(String(pageSize + 1))
  const nearby = sql.raw(String(nearbyRows))
  const listGoesOn = sql`exists (select from ${table} where ${ahead} ${sorted} offset ${nearby})`

  const onPage = sql`${id} = any(array(
    with near as materialized (
      select ${id} from (select * from ${table} where ${ahead} ${sorted} limit ${nearby}) ${table}
      where ${matching} ${sorted} limit ${wanted})
    select * from near
    union all (
      select ${id} from (select ${id}, ${time} from ${table} where ${ahead} and ${matching} offset 0) ${table}
      where (select count(*) from near) < ${wanted} and ${listGoesOn} ${sorted} limit ${wanted})))`
  return paginate(query, { ...paging, where: onPage, cursor: undefined })
}
