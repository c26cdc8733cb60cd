import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import type { Me } from '@wlj/contract/account'
import { expect, signInAs, test } from './support'
import { button, previews, returnToApp, signOut, storedOnPhone, visit, words } from './support/gate'

test('Profile setup explains each mistake, returns after a restart, and keeps a half-typed skill', async ({
  page,
  people,
}) => {
  const her = await people.signIn()
  await signInAs(page, her)
  await button(page, 'Save and continue').waitFor()
  await page.reload()

  const name = page.getByRole('textbox', { name: 'Display name' })
  await name.fill('Z')
  await button(page, 'Save and continue').click()
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 2 characters',
    'Choose your country',
    'Confirm that you are a woman to join',
  ])

  await name.fill('अंजली')
  await button(page, 'Country').click()
  await page.getByLabel('Search countries').fill('in')
  await button(page, 'India').click()
  await page.getByRole('textbox', { name: 'Skills' }).fill('Excel, excel, Sales, Writing')
  await button(page, 'Remove Sales').click()
  await page.getByRole('checkbox').click()

  await page.route('**/me/profile', (route) => route.abort(), { times: 1 })
  await button(page, 'Save and continue').click()
  await button(page, 'Retry').click()
  await expect(button(page, 'Subscribe')).toBeVisible()
  expect(await her.get('/me')).toMatchObject({
    displayName: 'अंजली',
    country: 'IN',
    skills: ['Excel', 'Writing'],
  })
})

test('Account shows her plan and support code, and signing out ends the login', async ({
  page,
  people,
  request,
}) => {
  const her = await people.member()
  const signedIn = page.waitForResponse('**/auth/google')
  await signInAs(page, her)
  const { token } = await (await signedIn).json()
  await visit(page, 'Account')
  await expect(words(page, 'Monthly plan')).toBeVisible()
  await expect(button(page, 'Manage subscription')).toBeVisible()
  await expect(words(page, (await her.get<Me>('/me')).supportCode)).toBeVisible()

  await signOut(page)
  const headers = { authorization: `Bearer ${token}` }
  await expect.poll(async () => (await request.get('/me', { headers })).status()).toBe(401)
  expect(await storedOnPhone(page)).not.toContain(her.userId)
})

test('staff are open without a subscription', async ({ page }) => {
  await signInAs(page, 'expert')
  await visit(page, 'Account')
  await expect(page.getByRole('heading', { name: 'Open to you as staff' })).toBeVisible()
})

test('a login that the server has ended leads to Welcome', async ({ page, people, request }) => {
  const signedIn = page.waitForResponse('**/auth/google')
  await signInAs(page, await people.member())
  const { token } = await (await signedIn).json()
  await page.getByRole('tab', { name: 'Learn' }).waitFor()

  await request.delete('/auth/login', { headers: { authorization: `Bearer ${token}` } })
  await returnToApp(page)
  await expect(button(page, /new visitor/)).toBeVisible()
})

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  expect
    .soft(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)))
    .toEqual([])
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the way in has no serious accessibility fault, in ${colorScheme} mode`, async ({ page, people }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' })
    await page.goto('/app/')
    await button(page, /new visitor/).waitFor()
    await expectAccessible(page)

    await signInAs(page, await people.signIn())
    await button(page, 'Save and continue').click()
    await expectAccessible(page)
    await button(page, 'Sign out').click()

    await signInAs(page, await people.visitor())
    await previews(page).first().waitFor()
    await expectAccessible(page)
    await previews(page).first().click()
    await button(page, 'Subscribe').waitFor()
    await expectAccessible(page)
    await button(page, 'Close').click()

    await visit(page, 'Account')
    await expectAccessible(page)
    await button(page, 'Sign out').click()
    await page.getByRole('dialog').waitFor()
    await expectAccessible(page)
  })
}
