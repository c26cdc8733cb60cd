import { sql } from 'drizzle-orm'
import { describeError, SetupError } from '../core/errors'
import type { Log } from '../core/log'
import type { Settings } from '../core/settings'
import type { Connection } from './database'
import { connectPostgres } from './postgres'

export async function connect({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Connection> {
  // Loaded only when used, since production never needs it.
  if (!DATABASE_URL) return (await import('./embedded')).openEmbedded(DATA_DIR, log)

  const connection = connectPostgres(DATABASE_URL, log)
  try {
    await connection.db.execute(sql`select 1`)
    return connection
  } catch (error) {
    await connection.close()
    throw new SetupError(
      `The database cannot be opened (${describeError(error)}). Check that PostgreSQL is running and DATABASE_URL is right.`,
    )
  }
}
