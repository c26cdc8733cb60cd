import { pageSize } from '@wlj/contract/pages'
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { customType, index, type PgColumn } from 'drizzle-orm/pg-core'
import { pageBounds, paginate, type Paging, type Select } from './paging'

// The search_* functions are in the migrations.

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

/** What a row is found by: its `words`, and the `facets` that filters pick. Each is a `text[]` of its columns. */
export function searchColumn({ words, facets = {} }: { words: SQL; facets?: Record<string, SQL> }) {
  const terms = [
    sql`search_words(${words})`,
    ...Object.entries(facets).map(([name, values]) => sql`search_facets('${sql.raw(name)}', ${values})`),
  ]
  return tsvector().generatedAlwaysAs(sql`array_to_tsvector(${sql.join(terms, sql` || `)})`)
}

/**
 * Holds every start of every word, since GIN looks up a whole term far faster than a prefix.
 * Every search reads the whole list of pending entries, so that is kept short.
 */
export const searchIndex = (name: string) =>
  index(name)
    .using('gin', sql`search_prefixes(search)`)
    .with({ gin_pending_list_limit: 256 })

/** A list stands for any of its values. */
export type Facets = Record<string, string | string[] | boolean | undefined>

/** `onRow` tests a row that is at hand. `byIndex` finds every row that passes, and perhaps a few more. */
export type Matching = Record<'onRow' | 'byIndex', SQL | undefined>

/** Rows that have a word starting with each word of `q`, and every facet that is given. */
export function matches(
  { id, search }: Record<'id' | 'search', PgColumn>,
  q: string | undefined,
  facets: Facets = {},
): Matching {
  const chosen = Object.entries(facets).flatMap(([name, choice = []]) => {
    const anyOf = [choice]
      .flat()
      .filter((value) => value !== '')
      .map((value) => sql`array_to_tsvector(array[search_facet(${name}, ${String(value)})])::text::tsquery`)
    return anyOf.length > 0 ? sql`(${sql.join(anyOf, sql` || `)})` : []
  })

  // A subselect hides the query from the planner, so that it always trusts the index.
  function having(terms: SQLWrapper, words: SQL) {
    const allOf = q ? [words, ...chosen] : chosen
    return allOf.length > 0 ? sql`${terms} @@ (select ${sql.join(allOf, sql` && `)})` : undefined
  }
  // Ids are random, so the first few are a fair sample.
  const sample = sql`array(select ${search} from ${id.table} order by ${id} limit 50)`
  return {
    onRow: having(search, sql`search_query(${q})`),
    byIndex: having(sql`search_prefixes(${search})`, sql`search_index_query(${q}, ${sample})`),
  }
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
  { matching, ...paging }: Paging<NoInfer<Row>> & { matching: Matching },
) {
  if (!matching.onRow) return paginate(query, paging)
  const [, id] = paging.by
  const { table } = id
  const { pastCursor, order } = pageBounds(paging)
  const ahead = and(paging.where, pastCursor) ?? sql`true`
  const sorted = sql`order by ${sql.join(order, sql`, `)}`
  const wanted = sql.raw(String(pageSize + 1))
  // Hidden from the planner, which would rather sort a short list than walk so much of it.
  const nearby = sql.raw(`(select ${nearbyRows})`)
  const listGoesOn = sql`exists (select from ${table} where ${ahead} ${sorted} offset ${nearby} limit 1)`

  const onPage = sql`${id} = any(array(
    with near as materialized (
      select ${id} from (select * from ${table} where ${ahead} ${sorted} limit ${nearby}) ${table}
      where ${matching.onRow} ${sorted} limit ${wanted})
    select * from near
    union all (
      select ${id} from (select * from ${table} where ${matching.byIndex} offset 0) ${table}
      where ${ahead} and ${matching.onRow}
        and (select count(*) from near) < ${wanted} and ${listGoesOn} ${sorted} limit ${wanted})))`
  return paginate(query, { ...paging, where: onPage, cursor: undefined })
}
