import AxeBuilder from '@axe-core/playwright'
import { expect, test, type Locator, type Page } from '@playwright/test'
import { button } from './gate'
import type { People } from './people'

export const desk = { viewport: { width: 1280, height: 980 } }
export const phone = { viewport: { width: 390, height: 844 } }

/** Opens a page of the console as the demo's admin. The demo's one link is left for the test of links. */
export async function openConsole(page: Page, people: People, path = '') {
  const admin = await people.signIn('admin')
  await page.addInitScript((token) => localStorage.setItem('console-login', token), admin.token)
  await page.goto(`/console/${path}`)
  return admin
}

export const follow = (page: Page, name: string) =>
  page.getByRole('link', { name, exact: true }).first().click()

export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true })

/** Types into, or chooses in, each field by its label. */
export async function fillIn(within: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const field = within.getByLabel(label, { exact: true })
    if (await field.evaluate((control) => control.tagName === 'SELECT'))
      await field.selectOption({ label: value })
    else await field.fill(value)
  }
}

export async function pressAndConfirm(page: Page, name: string, within: Page | Locator = page) {
  await button(within, name).click()
  await button(page.getByRole('dialog'), name).click()
}

/** Checks the page with axe in light and dark, and leaves a picture of each among the test's results. */
export async function inspect(page: Page, name: string) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0)
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect
      .soft(
        serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        `${name}, ${colorScheme}`,
      )
      .toEqual([])
    await page.screenshot({ path: test.info().outputPath(`${name}-${colorScheme}.png`) })
  }
}
