import { sql } from 'drizzle-orm'
import { randomBytes } from 'node:crypto'
import { SetupError } from '../core/errors'
import { only, type Database } from './database'
import { installation, type Mode } from './schema/operations'

const otherKind: Record<Mode, string> = {
  demo: 'This database holds real members, so the demo will not open it. Unset DATABASE_URL, or name an empty database.',
  real: 'This database belongs to the demo, where anyone can be an admin. Point DATABASE_URL at an empty database.',
}

/** Which command made this database; undefined while it is empty. */
export async function readStamp(db: Database): Promise<Mode | undefined> {
  const { exists } = only(
    await db
      .select({ exists: sql<boolean>`to_regclass('installation') is not null` })
      .from(sql`(select) as one`),
  )
  if (exists) return (await db.select({ mode: installation.mode }).from(installation))[0]?.mode
}

export async function refuseOtherKind(db: Database, mode: Mode) {
  if (((await readStamp(db)) ?? mode) !== mode) throw new SetupError(otherKind[mode])
}

/** Stamps a new database, and returns its one row. */
export async function stamp(db: Database, mode: Mode) {
  await db
    .insert(installation)
    .values({ mode, signingKey: randomBytes(32).toString('hex') })
    .onConflictDoNothing()
  await refuseOtherKind(db, mode)
  return only(await db.select().from(installation))
}
