import { expect, type Locator, type Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { button } from './gate'

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

/** Taps each in turn, on the open sheet if there is one. */
export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click()
}

/** A worker's tests share one feed, so each finds its own words. */
export const unique = (text: string) => `${text} ${randomUUID().slice(0, 6)}`

/** The card of a post or a comment. */
export const cardOf = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text })

export const draftCard = (page: Page) => page.getByRole('group', { name: 'Draft' })

const colours = ['tomato', 'teal', 'goldenrod', 'slateblue', 'olive']

export async function choosePhotos(page: Page, count: number) {
  const files = await Promise.all(
    colours.slice(0, count).map(async (background) => ({
      name: `${background}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({ create: { width: 2400, height: 1800, channels: 3, background } })
        .jpeg()
        .toBuffer(),
    })),
  )
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Add photos')
  await (await chooser).setFiles(files)
}

export const expectPictures = (within: Locator, widths: number[]) =>
  expect
    .poll(() =>
      within
        .locator('img')
        .evaluateAll((all) => all.map((image) => (image as HTMLImageElement).naturalWidth)),
    )
    .toEqual(widths)

export async function storedFiles(dataDir: string, keys: string[]) {
  const files = await readdir(dataDir, { recursive: true })
  return files.filter((file) => keys.includes(path.basename(file)))
}
