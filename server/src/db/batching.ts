import DataLoader from 'dataloader'
import { sql } from 'drizzle-orm'
import { setTimeout } from 'node:timers/promises'

/** One is answered while the next is gathered. More would only be smaller, and each query has a fixed cost. */
const queriesAtOnce = 2

/** So that a query that hangs holds up nobody else. */
const longestWaitMs = 10

/**
 * Calls that come together share one query. Nothing is cached, and the query
 * starts after the last of them was made, so each sees the database afresh.
 */
export function batched<Key, Value>(
  maxBatchSize: number,
  readAll: (keys: readonly Key[]) => Promise<Value[]>,
) {
  const running = new Set<Promise<unknown>>()

  function run(keys: readonly Key[]) {
    const query = readAll(keys)
    const ended: Promise<unknown> = Promise.allSettled([query]).then(() => running.delete(ended))
    running.add(ended)
    return query
  }

  function schedule(start: () => void) {
    if (running.size < queriesAtOnce) setImmediate(start)
    else void Promise.race([...running, setTimeout(longestWaitMs)]).then(start)
  }

  const loader = new DataLoader(run, { cache: false, maxBatchSize, batchScheduleFn: schedule })
  return (key: Key) => loader.load(key)
}

/** A batch's keys. The subselect hides how many they are, or PostgreSQL would plan each batch anew. */
export const batchKeys = (name: string, type: 'text' | 'uuid' | 'timestamptz') =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)}[])::${sql.raw(type)}[]`
