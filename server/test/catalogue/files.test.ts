import { DAY, MINUTE } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { mkdir, readdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { describe, expect, test } from 'vitest'
import { posts } from '../../src/db/schema/community'
import { files } from '../../src/db/schema/files'
import { mediaItems } from '../../src/db/schema/media'
import { attachFiles } from '../../src/services/files/files'
import { removeUnusedFiles } from '../../src/services/files/sweep'
import { useApp } from '../support/app'
import { addCourse, addFile, addLesson, addMediaItem } from './rows'

const app = useApp()

const folder = () => path.join(app.env.DATA_DIR, 'media')
const onDisk = async () => (await readdir(folder(), { recursive: true })).toSorted()
const recorded = async () => (await app.db().select().from(files)).map(({ key }) => key).toSorted()

async function playing(minutes = 5) {
  const her = await app.member()
  const { key } = await addFile(app)
  await addMediaItem(app, { kind: 'video', mediaKey: key, minutes })
  const link = (await her.get(`/media/${key}`)).body
  const play = (headers?) => app.stranger.get(new URL(link.url).pathname, undefined, headers)
  return { her, link, play }
}

describe('a media URL', () => {
  test.each([
    [undefined, 200, '0123456789', undefined],
    ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
    ['bytes=7-', 206, '789', 'bytes 7-9/10'],
    ['bytes=-2', 206, '89', 'bytes 8-9/10'],
    ['bytes=8-99999999999999999999', 206, '89', 'bytes 8-9/10'],
    ['bytes=0-1,4-5', 200, '0123456789', undefined],
  ])('answers the range %s', async (range, status, text, contentRange) => {
    const answer = await (await playing()).play(range && { range })
    expect(answer).toMatchObject({ status, text, headers: { 'content-type': 'video/mp4' } })
    expect(answer.headers['content-range']).toBe(contentRange)
    expect(Number(answer.headers['content-length'])).toBe(text.length)
  })

  test('refuses a range past the end', async () => {
    const answer = await (await playing()).play({ range: 'bytes=10-' })
    expect(answer).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */10' } })
  })

  test("lives for the item's length and 15 minutes", async () => {
    const { link, play } = await playing(40)
    expect(link.expiresAt).toBe(app.clock.in(55 * MINUTE).toISOString())
    app.clock.advance(54 * MINUTE)
    expect((await play()).status).toBe(200)
    app.clock.advance(MINUTE)
    expect((await play()).status).toBe(401)
  })

  test('scenario 7: is refused after a refund, though it was already issued', async () => {
    const { her, play } = await playing()
    expect((await play({ range: 'bytes=0-4' })).status).toBe(206)
    await her.manage('refund')
    expect(await play({ range: 'bytes=5-' })).toMatchObject({
      status: 403,
      body: { code: 'subscription_required' },
    })
  })

  test('ends when she signs out', async () => {
    const { her, play } = await playing()
    await her.delete('/auth/login')
    expect((await play()).status).toBe(401)
  })

  const post = (her, key, state) =>
    app
      .db()
      .insert(posts)
      .values({
        userId: her.id,
        kind: 'idea',
        text: 'Hi',
        imageKeys: [key],
        state,
        createdAt: app.clock.now(),
      })

  test.each([
    ['nothing', 404, async () => {}],
    ['a published lesson', 200, async (mediaKey) => addLesson(app, await addCourse(app), { mediaKey })],
    [
      'an unpublished lesson',
      404,
      async (mediaKey) => addLesson(app, await addCourse(app, { published: false }), { mediaKey }),
    ],
    ['an unpublished item', 404, (mediaKey) => addMediaItem(app, { mediaKey, publishedAt: null })],
    ['a post', 200, (key, her) => post(her, key, 'visible')],
    ['a hidden post', 404, (key, her) => post(her, key, 'hidden')],
  ])('for a file that %s uses answers %i', async (_use, status, use) => {
    const her = await app.member()
    const { key } = await addFile(app)
    await use(key, her)
    expect((await her.get(`/media/${key}`)).status).toBe(status)
  })
})

describe('storage', () => {
  test.each(['../database', '/etc', 'a/../../b', '.incoming', '', 'a\\b'])(
    'refuses the key "%s"',
    async (key) => {
      await expect(app.ctx().files.open(key)).rejects.toMatchObject({ code: 'invalid_input' })
    },
  )

  test('keeps nothing of an upload that fails half way', async () => {
    await addFile(app)
    const before = [await onDisk(), await recorded()]
    async function* fillsTheDisk() {
      yield Buffer.alloc(100_000)
      throw Object.assign(new Error('No space left'), { code: 'ENOSPC' })
    }
    await expect(addFile(app, fillsTheDisk())).rejects.toMatchObject({ code: 'ENOSPC' })
    expect([await onDisk(), await recorded()]).toEqual(before)
  })

  test('removes after a day what nothing uses and what a crash left, and keeps the rest', async () => {
    const [unused, draft] = [await addFile(app), await addFile(app)]
    await addMediaItem(app, { mediaKey: draft.key, publishedAt: null })
    await mkdir(path.join(folder(), '.incoming'), { recursive: true })
    await writeFile(path.join(folder(), '.incoming', 'cut-short'), 'half')

    await app.runTask('unused-files')
    expect(await onDisk()).toContain(unused.key)

    app.clock.advance(2 * DAY)
    await app.runTask('unused-files')
    expect(await onDisk()).toEqual(['.incoming', ...(await recorded())])
    expect(await recorded()).toContain(draft.key)
    expect(await recorded()).not.toContain(unused.key)
  })

  test('removes a file at once when its last use goes, and it cannot be attached again', async () => {
    const { key } = await addFile(app)
    const attach = () => attachFiles(app.ctx(), [key], { field: 'mediaKey', purpose: 'catalogue' })
    await attach()
    const item = await addMediaItem(app, { mediaKey: key })
    await removeUnusedFiles(app.ctx(), [key])
    expect(await onDisk()).toContain(key)

    await app.db().delete(mediaItems).where(eq(mediaItems.id, item.id))
    await removeUnusedFiles(app.ctx(), [key])
    expect(await onDisk()).not.toContain(key)
    await expect(attach()).rejects.toMatchObject({ details: { field: 'mediaKey' } })
  })
})
