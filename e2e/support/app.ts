import type { Page } from '@playwright/test'

/** Signs in from Welcome, opening the app first unless it is already open. */
export async function signInAs(page: Page, person: string | { idToken: string }) {
  const idToken = typeof person === 'string' ? person : person.idToken
  if (!page.url().includes('/app/')) await page.goto('/app/')

  // Welcome makes up a token for its new visitor; hers goes in its place.
  await page.route('**/auth/google', (route) => route.continue({ postData: { idToken } }), { times: 1 })
  const newVisitor = page.getByRole('button', { name: /new visitor/i })
  await newVisitor.click()
  await newVisitor.waitFor({ state: 'hidden' })
}
