import type { Page } from '@playwright/test'
import type { MediaItemPage } from '@wlj/contract/media'
import { expect, signInAs, test } from './support'
import { atTheStore, button, returnToApp, visit, words } from './support/gate'
import type { Person } from './support/people'
import { tap } from './support/together'

const shelves = { article: 'Articles', podcast: 'Podcasts', video: 'Videos' }

async function openFirst(page: Page, her: Person, kind: keyof typeof shelves) {
  const title = (await her.get<MediaItemPage>(`/media-items?kind=${kind}`)).items[0]?.title ?? 'No sample'
  await signInAs(page, her)
  await visit(page, 'Media')
  await tap(page, shelves[kind], title)
  return title
}

const videoTime = (page: Page) => page.locator('video').evaluate((video) => video.currentTime)
const podcastTime = async (page: Page) =>
  Number(/0:(\d+)/.exec(await page.getByRole('timer').innerText())?.[1])
const nowPlaying = (page: Page) => page.getByRole('group', { name: 'Now playing' })

test('an article reads as text, and Saved follows her to another phone', async ({
  page,
  people,
  anotherPhone,
}) => {
  const her = await people.member()
  const title = await openFirst(page, her, 'article')
  await expect(words(page, 'They ask you to pay.')).toBeVisible()
  await tap(page, 'Save')
  await expect.poll(async () => (await her.get<MediaItemPage>('/me/saved-items')).items).toHaveLength(1)

  const other = await anotherPhone()
  await signInAs(other, her)
  await visit(other, 'Media')
  await tap(other, 'Saved', title)
  await expect(words(other, 'They ask you to pay.')).toBeVisible()
  await tap(other, 'Saved', 'Back')
  await expect(words(other, 'Nothing saved yet')).toBeVisible()
})

test('a video plays full screen, and after an error goes on from where it was with a new URL', async ({
  page,
  people,
}) => {
  await openFirst(page, await people.member(), 'video')
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0.5)
  expect(await page.evaluate('document.fullscreenElement?.tagName')).toBe('VIDEO')

  const asked = page.waitForRequest(/\/media\/sample-video/)
  await page.locator('video').evaluate((video) => {
    video.currentTime = 7
    video.dispatchEvent(new Event('error'))
  })
  await asked
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0)
  expect(await videoTime(page)).toBeGreaterThanOrEqual(7)
  await expect.poll(() => videoTime(page)).toBeGreaterThan(7.5)
})

test('a podcast skips, seeks, and goes on playing in other rooms', async ({ page, people }) => {
  await openFirst(page, await people.member(), 'podcast')
  await tap(page, 'Play')
  await expect.poll(() => podcastTime(page)).toBeGreaterThan(0)
  await tap(page, 'Pause')
  await page.getByRole('progressbar', { name: 'Position' }).click({ force: true })
  await expect.poll(() => podcastTime(page)).toBeGreaterThanOrEqual(14)
  await tap(page, 'Back 15 seconds')
  await expect.poll(() => podcastTime(page)).toBeLessThanOrEqual(1)
  await tap(page, 'Play')

  await visit(page, 'Jobs')
  const before = await podcastTime(page)
  await expect.poll(() => podcastTime(page)).toBeGreaterThan(before)
  await tap(page, 'Stop playing')
  await expect(nowPlaying(page)).toBeHidden()
})

test('scenario 7: a refund refuses the URL that is playing, and stops the podcast', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await openFirst(page, her, 'podcast')
  const stream = page.waitForRequest(/\/files\//)
  await tap(page, 'Play', 'Back')
  await expect.poll(() => podcastTime(page)).toBeGreaterThan(0)

  await atTheStore(her, 'refund')
  await returnToApp(page)
  await expect(nowPlaying(page)).toBeHidden()
  expect((await fetch((await stream).url())).status).toBe(403)
})

for (const kind of ['video', 'podcast'] as const) {
  test(`offline, a ${kind} says "Connect to play", and plays once she is back`, async ({
    page,
    people,
    context,
  }) => {
    const title = await openFirst(page, await people.member(), kind)
    if (kind === 'video') {
      await expect.poll(() => page.evaluate('document.fullscreenElement !== null')).toBe(true)
      await page.evaluate('document.exitFullscreen()')
    }
    await expect(button(page, 'Save')).toBeVisible()
    await tap(page, 'Back')
    await context.setOffline(true)
    await tap(page, title)
    if (kind === 'podcast') await tap(page, 'Play')
    await expect(words(page, 'Connect to play').last()).toBeVisible()

    await context.setOffline(false)
    await expect.poll(() => (kind === 'video' ? videoTime(page) : podcastTime(page))).toBeGreaterThan(0)
  })
}
