import type { Page } from '@playwright/test'
import type { Me } from '@wlj/contract/account'
import { erasureDate } from '@wlj/contract/deletion'
import { expect, signInAs, test } from './support'
import { button, visit, words } from './support/gate'
import { choosePhotos, field, tap } from './support/together'

const keptPhotoCount = (page: Page) =>
  page.evaluate(async () => {
    const answerOf = <Answer>(request: IDBRequest<Answer>) =>
      new Promise<Answer>((resolve) => (request.onsuccess = () => resolve(request.result)))
    const photos = await answerOf(indexedDB.open('draft-photos'))
    return answerOf(photos.transaction('photos').objectStore('photos').count())
  })

test('check 12: deletion signs her out, and signing in again shows that it is pending', async ({
  page,
  people,
}) => {
  const her = await people.member({ displayName: 'Noor Rahman' })
  await signInAs(page, her)
  await visit(page, 'Community')
  await tap(page, 'New post')
  await field(page, 'Your post').fill('A draft by Noor')
  await choosePhotos(page, 1)
  await expect.poll(() => keptPhotoCount(page)).toBe(1)

  await tap(page, 'Back', 'Back', 'Account')
  await tap(page, 'Request data deletion')
  await expect(words(page, 'It cannot be undone')).toBeVisible()
  await tap(page, 'Request data deletion')
  await expect(page.getByRole('dialog')).toContainText('stop renewing your subscription')
  await tap(page, 'Delete my data')

  await expect(button(page, /new visitor/i)).toBeVisible()
  expect((await her.send('GET', '/me')).status).toBe(401)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ localStorage, sessionStorage })))
    .not.toMatch(/Noor|account\//)
  await expect.poll(() => keptPhotoCount(page)).toBe(0)

  await signInAs(page, her)
  const { deletionRequestedAt } = await (await people.signIn(her.idToken)).get<Me>('/me')
  const date = erasureDate(deletionRequestedAt!).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: 'UTC',
  })
  await expect(page.getByRole('heading', { name: 'Deletion pending' })).toBeVisible()
  await expect(words(page, `erased on ${date}`)).toBeVisible()
  await expect(page.getByRole('tab')).toHaveCount(0)
})

test('the web address deletes an account that never finished Profile setup', async ({ page, people }) => {
  const her = await people.signIn()
  await page.goto('/delete-account')
  await expect(words(page, 'To delete your data, first sign in')).toBeVisible()
  await signInAs(page, her)
  await tap(page, 'Request data deletion', 'Delete my data')
  await expect(words(page, 'Your data is being deleted.')).toBeVisible()
  expect((await (await people.signIn(her.idToken)).get<Me>('/me')).deletionRequestedAt).not.toBeNull()
})

test('"Keep my account" leads from the web address into the app', async ({ page, people }) => {
  await page.goto('/delete-account')
  await signInAs(page, await people.member())
  await tap(page, 'Keep my account')
  await expect(page.getByRole('tab', { name: 'Learn' })).toBeVisible()
  await expect(page).toHaveURL(/\/app\/$/)
})

test('she edits her profile, and Account shows the change', async ({ page, people }) => {
  const her = await people.visitor({ displayName: 'Old name' })
  await signInAs(page, her)
  await visit(page, 'Account')
  await tap(page, 'Edit profile')
  await field(page, 'Display name').fill('Zoë Müller')
  await tap(page, 'Save')
  await expect(button(page, 'Edit profile')).toBeVisible()
  await expect(words(page, 'Zoë Müller')).toBeVisible()
  expect(await her.get('/me')).toMatchObject({ displayName: 'Zoë Müller', womanConfirmed: true })
})
