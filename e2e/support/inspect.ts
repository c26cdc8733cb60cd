import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
}

/** Words and controls that pass the screen's edge, outside the rails that scroll sideways. */
function overflowing() {
  const inRail = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || inRail(element.parentElement))
  return [...document.querySelectorAll('[dir], [role=button], button, input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect()
      return (left < -1 || right > innerWidth + 1) && !inRail(element)
    })
    .map((element) => element.outerHTML.slice(0, 200))
}

/** Checks what is on screen at 320 points. With SCREENSHOTS set to a folder, also saves pictures there. */
export async function inspect(page: Page, screen: string) {
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0)
  // A sheet gets its role only when its entrance ends.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0)
  // A toast fades in, and is too faint for axe until it has.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=alert]')].every((toast) => getComputedStyle(toast).opacity === '1'),
  )
  const folder = process.env.SCREENSHOTS
  const scheme = await page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  )
  for (const width of folder ? [390, 320] : [320]) {
    await page.setViewportSize({ width, height: 844 })
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))))
    if (folder) await page.screenshot({ path: `${folder}/${scheme}-${width}/${screen}.png` })
  }
  expect.soft(await seriousFaults(page), screen).toEqual([])
  expect.soft(await page.evaluate(overflowing), screen).toEqual([])
}
