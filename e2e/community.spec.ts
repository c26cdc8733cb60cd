import type { Page } from '@playwright/test'
import type { CommentPage, OwnPostPage, Post } from '@wlj/contract/community'
import { expect, signInAs, test, type Person } from './support'
import { button, atTheStore, storedOnPhone, visit, words } from './support/gate'
import {
  cardOf,
  choosePhotos,
  draftCard,
  expectPictures,
  field,
  storedFiles,
  tap,
  unique,
} from './support/together'

const post = (her: Person, text: string) => her.post<Post>('/posts', { kind: 'idea', text: unique(text) })
const postsOf = async (her: Person) => (await her.get<OwnPostPage>('/me/posts')).items

async function openCommunity(page: Page, her: Person) {
  await signInAs(page, her)
  await visit(page, 'Community')
}

async function writePost(page: Page, text: string) {
  await tap(page, 'New post', 'Business')
  await field(page, 'Your post').fill(text)
}

test('check 9: a post with four images is edited, then deleted from the feed and the disk', async ({
  page,
  people,
  demo,
}) => {
  const her = await people.member({ displayName: 'Amara Obi', headline: 'Weaver' })
  const [text, edited] = [unique('My baskets'), unique('My new baskets')]
  await openCommunity(page, her)
  await writePost(page, text)
  await choosePhotos(page, 5)
  await expect(words(page, 'at most 4 photos')).toBeVisible()
  await tap(page, 'Publish')

  await expectPictures(cardOf(page, text), [1600, 1600, 1600, 1600])
  const keys = (await postsOf(her)).flatMap(({ imageKeys }) => imageKeys)
  expect(await storedFiles(demo.dataDir, keys)).toHaveLength(4)

  await button(cardOf(page, text), 'Post options').click()
  await tap(page, 'Edit')
  await field(page, 'Your post').fill(edited)
  await tap(page, 'Save')
  await expect(cardOf(page, edited)).toContainText('Edited')
  await expectPictures(cardOf(page, edited), [1600, 1600, 1600, 1600])

  await button(cardOf(page, edited), 'Post options').click()
  await tap(page, 'Delete', 'Delete')
  await expect(words(page, 'Post deleted.')).toBeVisible()
  await expect(cardOf(page, edited)).toHaveCount(0)
  expect(await storedFiles(demo.dataDir, keys)).toEqual([])
})

test('check 10: three accounts report a post, and it leaves the feed', async ({
  page,
  people,
  anotherPhone,
}) => {
  const author = await people.member()
  const { id, text } = await post(author, 'Double your money in a week')
  for (const her of [await people.member(), await people.member()]) {
    await her.post('/reports', { targetType: 'post', targetId: id, reason: 'A scam' })
  }
  await openCommunity(page, await people.member())
  await button(cardOf(page, text), 'Post options').click()
  await tap(page, 'Report')
  await tap(page, 'Spam or a scam')
  await expect(words(page, 'Reported.')).toBeVisible()
  await expect(cardOf(page, text)).toHaveCount(0)

  const hers = await anotherPhone()
  await openCommunity(hers, author)
  await expect(cardOf(hers, text)).toContainText('Hidden for review')
})

test('check 11: a post sent in airplane mode waits as "Not sent", and Retry publishes it', async ({
  page,
  context,
  people,
}) => {
  const her = await people.member()
  const text = unique('Written on the bus')
  await openCommunity(page, her)
  await expect(page.getByRole('article').first()).toBeVisible()
  await context.setOffline(true)
  await writePost(page, text)
  await choosePhotos(page, 2)
  await expect(button(page, 'Remove Photo 2')).toBeEnabled()
  await tap(page, 'Publish')
  await expect(draftCard(page)).toContainText('Not sent')

  await context.setOffline(false)
  await page.reload()
  await visit(page, 'Community')
  await expectPictures(draftCard(page), [1600, 1600])
  expect(await storedOnPhone(page)).not.toMatch(/base64|blob:/)
  expect(await postsOf(her)).toEqual([])

  await button(draftCard(page), 'Retry').click()
  await expectPictures(cardOf(page, text), [1600, 1600])
  await expect(cardOf(page, text).locator('img').first()).toHaveAttribute('alt', /Photo 1/)
  await expect(draftCard(page)).toHaveCount(0)
})

test('a post whose answer was lost on the way appears once after Retry', async ({ page, people }) => {
  const her = await people.member()
  await openCommunity(page, her)
  await writePost(page, unique('Said only once'))
  await page.route('**/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.continue()
    await route.fetch()
    await route.abort()
  })
  await tap(page, 'Publish')
  await expect(draftCard(page)).toContainText('Not sent')
  await page.unroute('**/posts')

  await button(draftCard(page), 'Retry').click()
  await expect(draftCard(page)).toHaveCount(0)
  expect(await postsOf(her)).toHaveLength(1)
})

test('she likes and comments, and is asked before she loses an edit', async ({ page, people }) => {
  const { text } = await post(
    await people.member({ displayName: 'Leila Haddad' }),
    'My first invoice was paid',
  )
  await openCommunity(page, await people.member())
  await button(cardOf(page, text), 'Like, 0 likes').click()
  await button(cardOf(page, text), '0 comments').click()
  await expect(words(page, 'No comments yet')).toBeVisible()
  await field(page, 'Add a comment').fill('Congratulations')
  await tap(page, 'Send comment')
  await expect(field(page, 'Add a comment')).toHaveValue('')

  await tap(page, 'Comment options', 'Edit')
  await field(page, 'Your comment').fill('Congratulations, Leila')
  await tap(page, 'Back', 'Keep writing', 'Save')
  await expect(cardOf(page, 'Congratulations, Leila')).toContainText('Edited')
  await tap(page, 'Back')
  await expect(button(cardOf(page, text), 'Unlike, 1 like')).toBeVisible()
  await expect(button(cardOf(page, text), '1 comment')).toBeVisible()
})

test('she blocks a member, and unblocks her in Account', async ({ page, people }) => {
  const { text } = await post(await people.member({ displayName: 'Rude Person' }), 'Unkind words')
  await openCommunity(page, await people.member())
  await button(cardOf(page, text), 'Post options').click()
  await tap(page, 'Block Rude Person', 'Block')
  await expect(words(page, 'Rude Person is blocked.')).toBeVisible()
  await expect(cardOf(page, text)).toHaveCount(0)

  await tap(page, 'Back', 'Account', 'Blocked people')
  await tap(page, 'Unblock', 'Browse posts')
  await expect(cardOf(page, text)).toBeVisible()
})

test('after a lapse she still finds and deletes her posts, comments and questions', async ({
  page,
  people,
}) => {
  const her = await people.member()
  const others = await post(await people.member(), 'For members only')
  await post(her, 'Mine to take back')
  await her.post(`/posts/${others.id}/comments`, { text: 'A comment I regret' })
  await her.post('/questions', { title: 'A question I regret', topic: 'Work' })
  await atTheStore(her, 'expire')
  await her.post('/subscriptions/refresh')

  await openCommunity(page, her)
  await expect(button(page, /, locked$/).first()).toBeVisible()
  await tap(page, 'My posts', 'Post options', 'Delete', 'Delete')
  await expect(words(page, 'You have not posted yet')).toBeVisible()
  await tap(page, 'My comments')
  await tap(page, 'Comment options', 'Delete', 'Delete')
  await expect(words(page, 'You have not commented yet')).toBeVisible()
  await tap(
    page,
    'Back',
    'Questions',
    'My questions',
    'A question I regret',
    'Question options',
    'Delete',
    'Delete',
  )
  await expect(words(page, 'You have not asked anything yet')).toBeVisible()

  expect(await page.content()).not.toContain(others.text)
  expect((await her.get<CommentPage>('/me/comments')).items).toEqual([])
})
