import { after, DAY } from '@wlj/contract/time'
import { and, eq, inArray, isNotNull } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import type { Context } from '../../core/context'
import { found, invalidField } from '../../core/errors'
import { only } from '../../db/database'
import { files, type StoredFile } from '../../db/schema/files'
import type { Bytes } from './file-store'
import { visibleMinutes } from './uses'

export const nextReview = ({ clock }: Pick<Context, 'clock'>) => after(clock.now(), DAY)

const isWhole = isNotNull(files.size)

type Upload = Pick<StoredFile, 'contentType' | 'purpose' | 'uploaderId'> & { key?: string }

/** Stores an upload. Unless something uses it within a day, it is removed. */
export async function saveFile(ctx: Context, { key = randomUUID(), ...upload }: Upload, bytes: Bytes) {
  const { db, clock } = ctx
  await db.insert(files).values({ ...upload, key, createdAt: clock.now(), reviewAt: nextReview(ctx) })
  try {
    const size = await ctx.files.save(key, bytes)
    return only(await db.update(files).set({ size }).where(eq(files.key, key)).returning())
  } catch (error) {
    await ctx.files.remove(key)
    await db.delete(files).where(eq(files.key, key))
    throw error
  }
}

/**
 * Call it in the transaction that stores `keys` in a row, with that transaction as `db`. It refuses
 * keys that are not such uploads, and keeps the sweep from taking them before the row commits.
 */
export async function attachFiles(
  ctx: Pick<Context, 'db' | 'clock'>,
  keys: string[],
  { field, purpose, uploaderId }: { field: string; purpose: StoredFile['purpose']; uploaderId?: string },
) {
  const hers = uploaderId ? eq(files.uploaderId, uploaderId) : undefined
  const attached = await ctx.db
    .update(files)
    .set({ reviewAt: nextReview(ctx) })
    .where(and(inArray(files.key, keys), isWhole, eq(files.purpose, purpose), hers))
    .returning()
  if (attached.length < new Set(keys).size) throw invalidField(field, 'No such upload. Upload the file again')
  return attached
}

export async function findFile({ db }: Context, key: string) {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.key, key), isWhole))
  return found(file, 'file')
}

/** How long the file plays. One that members cannot see anywhere does not exist for them. */
export async function minutesOfVisibleFile({ db }: Context, key: string) {
  const [file] = await db
    .select({ minutes: visibleMinutes })
    .from(files)
    .where(and(eq(files.key, key), isWhole))
  return found(file?.minutes, 'file')
}
