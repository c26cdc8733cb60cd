import type { Me } from '@wlj/contract/account'
import { expect, signInAs, test } from './support'
import { button, returnToApp, signOut, storedOnPhone, visit, words } from './support/gate'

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

test('the whole screen follows the system to dark and back, while she uses it', async ({ page, people }) => {
  await signInAs(page, await people.member())
  const chipLabel = button(page, 'Coding').getByText('Coding')
  await chipLabel.waitFor()
  const title = page.getByRole('heading', { name: 'Learn', exact: true })
  // Keeps the screen drawing, as a podcast's clock would.
  await button(page, 'Business').evaluate((chip: HTMLElement) => setInterval(() => chip.click()))

  for (let turn = 0; turn < 8; turn++) {
    const [colorScheme, ink] =
      turn % 2 ? (['light', 'rgb(24, 24, 27)'] as const) : (['dark', 'rgb(250, 250, 250)'] as const)
    await page.emulateMedia({ colorScheme })
    await expect(title).toHaveCSS('color', ink)
    await expect(chipLabel).toHaveCSS('color', ink)
  }
})
