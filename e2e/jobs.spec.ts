import type { Page } from '@playwright/test'
import type { ApplicationPage } from '@wlj/contract/jobs'
import { expect, signInAs, test } from './support'
import { atTheStore, button, cutOffApi, visit, words } from './support/gate'
import type { Person } from './support/people'
import { draftCard, field, tap } from './support/together'

const title = 'Spreadsheet and reporting assistant'
const note = 'I have kept the books of a market stall for six years.'

const applicationsOf = async (her: Person) => (await her.get<ApplicationPage>('/me/applications')).items

async function writeApplication(page: Page, her: Person) {
  await signInAs(page, her)
  await visit(page, 'Jobs')
  await tap(page, title)
  await expect(words(page, '$12 – $16 an hour')).toBeVisible()
  await tap(page, 'Apply')
  await field(page, 'Cover note').fill(note)
}

test('check 6: tapping Apply again opens her application, and there is only one', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await writeApplication(page, her)
  await expect(field(page, 'Reply email')).toHaveValue((await her.get<{ email: string }>('/me')).email)
  await field(page, 'CV link').fill('my-cv.pdf')
  await tap(page, 'Submit')
  await expect(words(page, 'Use a link that starts with https://')).toBeVisible()
  await field(page, 'CV link').fill('https://example.test/cv')
  await tap(page, 'Submit')
  await expect(button(page, `${title}, Submitted`)).toBeVisible()

  await tap(page, 'Back')
  await expect(words(page, 'You applied on')).toBeVisible()
  await tap(page, 'Apply')
  await expect(page.getByRole('heading', { name: 'Your application' })).toBeVisible()
  await expect(words(page, note)).toBeVisible()
  expect(await applicationsOf(her)).toMatchObject([{ coverNote: note, cvUrl: 'https://example.test/cv' }])
})

test('an application sent offline waits as "Not sent" through a restart, and Retry sends it', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await writeApplication(page, her)
  const reconnect = await cutOffApi(page)
  await tap(page, 'Submit')
  await expect(draftCard(page)).toContainText('Not sent')
  expect(await applicationsOf(her)).toEqual([])

  await reconnect()
  await page.reload()
  await visit(page, 'Jobs')
  await tap(page, 'My applications')
  await button(draftCard(page), 'Retry').click()
  await expect(button(page, `${title}, Submitted`)).toBeVisible()
  await expect(draftCard(page)).toBeHidden()
  expect(await applicationsOf(her)).toMatchObject([{ coverNote: note, cvUrl: null }])
})

test('a lapsed member still has her applications, and can withdraw', async ({ page, people }) => {
  const her = await people.member()
  const { items } = await her.get<{ items: { id: string }[] }>(`/jobs?q=${title}`)
  await her.post(`/jobs/${items[0]?.id}/applications`, { coverNote: note, replyEmail: 'her@example.test' })
  await atTheStore(her, 'expire')
  await her.post('/subscriptions/refresh')

  await signInAs(page, her)
  await visit(page, 'Jobs')
  await tap(page, 'My applications', `${title}, Submitted`, 'Withdraw application')
  await button(page.getByRole('dialog'), 'Withdraw').click()
  await expect(words(page, 'It cannot be reopened')).toBeVisible()
  await tap(page, 'Back')
  await expect(button(page, `${title}, Withdrawn`)).toBeVisible()
})

test('mode, type, skill and flexible hours filter together', async ({ page, people }) => {
  await signInAs(page, await people.member())
  await visit(page, 'Jobs')
  await tap(page, 'Where', 'Remote', 'Type', 'Part time', 'Skill', 'Spreadsheets', 'Flexible hours')
  await expect(button(page, title)).toBeVisible()
  await expect(button(page, 'Social media manager')).toBeHidden()
  await tap(page, 'Where: Remote', 'On-site')
  await tap(page, 'Clear filters')
  await expect(button(page, 'Social media manager')).toBeVisible()
  await tap(page, 'My applications')
  await expect(button(page, 'Browse jobs')).toBeVisible()
})

test('a long list keeps only the cards near the screen', async ({ page, people }) => {
  const her = await people.member()
  const { items } = await her.get<{ items: object[] }>('/jobs')
  // A browser may never find an idle moment, and the list must not wait for one.
  await page.addInitScript('window.requestIdleCallback = () => 1')
  let served = 0
  await page.route(/\/jobs(\?cursor=.*)?$/, (route) => {
    const more = Array.from({ length: 20 }, () => ({
      ...items[0],
      id: `${++served}`,
      title: `Opening ${served}`,
    }))
    return route.fulfill({ json: { items: more, nextCursor: `${served}`, locked: false } })
  })
  await signInAs(page, her)
  await visit(page, 'Jobs')
  await expect(button(page, 'Opening 12')).toBeAttached()
  await button(page, 'Opening 1').hover()
  await expect
    .poll(async () => (await page.mouse.wheel(0, 3000), served), { intervals: [100], timeout: 40_000 })
    .toBeGreaterThan(200)
  await expect.poll(() => button(page, /^Opening \d+$/).count()).toBeLessThan(70)
})
