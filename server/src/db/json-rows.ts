import { Column, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'

/** Columns whose JSON is their value, or a time; or groups of them. */
export type Fields = { [name: string]: PgColumn | Fields }

interface Packed {
  value: SQL
  unpack(json: unknown): unknown
}

function pack(field: PgColumn | Fields): Packed {
  if (field instanceof Column) {
    const isTime = field.dataType === 'date'
    return { value: sql`${field}`, unpack: (json) => (isTime && json ? new Date(json as string) : json) }
  }
  const parts = Object.entries(field).map(([name, part]) => ({ name, ...pack(part) }))
  const values = parts.map(({ value }) => value)
  return {
    value: sql`json_build_array(${sql.join(values, sql`, `)})`,
    unpack(json) {
      const row: Record<string, unknown> = {}
      parts.forEach(({ name, unpack }, index) => (row[name] = unpack((json as unknown[])[index])))
      return row
    },
  }
}

/**
 * The rows of `select fields from rest`, in their order, as one JSON field. The driver and Drizzle
 * decode a result cell by cell, which is much of what a busy read costs.
 */
export function jsonRows<Row extends Fields>(fields: Row, rest: SQL) {
  const { value, unpack } = pack(fields)
  return sql`to_json(array(select ${value} from ${rest}))`.mapWith(
    (rows: unknown[]) => rows.map(unpack) as SelectResultFields<Row>[],
  )
}
