import { SECOND } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { mediaItems } from '../../src/db/schema/media'
import { idsIn, ok, refusalOf } from '../community/doings'
import { useApp } from '../support/app'
import { addMediaItem, titlesAt } from './rows'

const app = useApp()
const markOf = (item) => `/media-items/${item.id}/saved`

test('the list filters by kind and searches titles and topics, never the text', async () => {
  const visitor = await app.signIn()
  await addMediaItem(app, { kind: 'podcast', title: 'Rates', topic: 'Freelancing', body: 'Quokka' })
  await addMediaItem(app, { kind: 'video', title: 'Invoices', topic: 'Freelancing' })
  await addMediaItem(app, { kind: 'video', title: 'Draft', publishedAt: null })
  expect(await titlesAt(visitor, '/media-items?kind=video')).toEqual(['Invoices'])
  expect(await titlesAt(visitor, '/media-items?kind=podcast&q=freel')).toEqual(['Rates'])
  expect(await titlesAt(visitor, '/media-items?q=quokka')).toEqual([])
})

test('saved items are hers alone, newest first, and a retry flips nothing', async () => {
  const [her, another] = [await app.member(), await app.member()]
  const [one, two] = [await addMediaItem(app, { title: 'Tax' }), await addMediaItem(app)]
  for (const item of [one, two, one]) {
    app.clock.advance(SECOND)
    expect(await ok(her.put(markOf(item)))).toEqual({ saved: true })
  }
  await ok(another.delete(markOf(one)))
  expect(await idsIn(her, '/me/saved-items')).toEqual([two.id, one.id])
  expect(await idsIn(her, '/me/saved-items?q=tax')).toEqual([one.id])
  expect(await idsIn(another, '/me/saved-items')).toEqual([])
  expect([await ok(her.get(markOf(one))), await ok(another.get(markOf(one)))]).toEqual([
    { saved: true },
    { saved: false },
  ])

  await her.manage('expire')
  for (const item of [two, two]) expect(await ok(her.delete(markOf(item)))).toEqual({ saved: false })
  expect(await ok(her.get('/me/saved-items'))).toMatchObject({ locked: true, items: [{ id: one.id }] })
})

test('an unpublished item cannot be read or saved, and leaves Saved', async () => {
  const [her, item] = [await app.member(), await addMediaItem(app)]
  await ok(her.put(markOf(item)))
  expect(await ok(her.get(`/media-items/${item.id}`))).toMatchObject({ body: 'Words' })

  await app.db().update(mediaItems).set({ publishedAt: null }).where(eq(mediaItems.id, item.id))
  expect(refusalOf(await her.get(`/media-items/${item.id}`))).toEqual([404, 'not_found'])
  expect(refusalOf(await her.put(markOf(item)))).toEqual([404, 'not_found'])
  expect(await idsIn(her, '/me/saved-items')).toEqual([])
})
