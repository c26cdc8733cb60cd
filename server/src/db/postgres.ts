import { SECOND } from '@wlj/contract/time'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Log } from '../core/log'
import { paths } from '../core/paths'
import { drizzleOptions, type Connection } from './database'
import { listenOn } from './listen'

export function connectPostgres(connectionString: string, log: Log): Connection {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
  })
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'))
  pool.on('connect', (client) => client.on('error', () => undefined))

  return {
    db: drizzle(pool, drizzleOptions),
    executeSql: (text, values) => pool.query(text, values),
    async migrate(next) {
      const client = await pool.connect()
      try {
        await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
        await migrate(drizzle(client), { migrationsFolder: paths.migrations })
        return await next()
      } finally {
        // Closing the connection gives the lock back.
        client.release(true)
      }
    },
    listen: listenOn(connectionString, log),
    close: () => pool.end(),
  }
}
