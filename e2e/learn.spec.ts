import type { Page } from '@playwright/test'
import type { CourseOutline } from '@wlj/contract/learn'
import { expect, signInAs, test } from './support'
import { atTheStore, button, visit, words } from './support/gate'
import type { Person } from './support/people'
import { tap } from './support/together'

const title = 'Win your first freelance client'

async function outlineFor(person: Person) {
  const { items } = await person.get<{ items: { id: string }[] }>(`/courses?q=${title}`)
  return person.get<CourseOutline>(`/courses/${items[0]?.id}`)
}

async function graduate(her: Person) {
  for (const { id } of (await outlineFor(her)).lessons) await her.put(`/lessons/${id}/completion`)
}

async function openCourse(page: Page) {
  await page.getByRole('searchbox').fill('first freel')
  await expect(button(page, 'My courses')).toBeHidden()
  await tap(page, title)
}

test('check 3: two of four lessons show 50%, and the course is under "In progress"', async ({
  page,
  people,
}) => {
  await signInAs(page, await people.member())
  await openCourse(page)
  await expect(words(page, '4 lessons')).toBeVisible()
  await tap(page, 'Enrol', 'Start the first lesson', 'Finish lesson', 'Next lesson')
  await expect(words(page, 'Lesson 2 of 4')).toBeVisible()
  await tap(page, 'Finish lesson')
  await expect(button(page, 'Next lesson')).toBeVisible()
  await tap(page, 'Back')
  await expect(page.getByRole('progressbar', { name: `Progress in ${title}` })).toHaveAttribute(
    'aria-valuenow',
    '50',
  )
  await expect(button(page, /, done$/)).toHaveCount(2)

  await tap(page, 'Back', 'Clear search')
  await expect(button(page.getByRole('group', { name: 'In progress' }), title)).toContainText('50%')
})

test('category and level narrow the list, and an empty result offers the way back', async ({
  page,
  people,
}) => {
  await signInAs(page, await people.visitor())
  await tap(page, 'Marketing')
  await expect(button(page, 'Market a business from your phone, locked')).toBeVisible()
  await expect(button(page, `${title}, locked`)).toBeHidden()
  await tap(page, 'Business', 'Level', 'Beginner')
  await expect(button(page, `${title}, locked`)).toBeVisible()

  await page.getByRole('searchbox').fill("'&|!😀")
  await tap(page, 'Clear filters')
  await expect(page.getByRole('searchbox')).toHaveValue('')
  await expect(button(page, 'Level')).toBeVisible()
})

test('the last lesson earns a certificate that prints her name as typed, and leads to jobs', async ({
  page,
  people,
}) => {
  const name = '<b>Zoë</b>'
  const her = await people.member({ displayName: name })
  for (const { id } of (await outlineFor(her)).lessons.slice(0, -1))
    await her.put(`/lessons/${id}/completion`)
  await signInAs(page, her)
  await visit(page, 'Jobs')
  await tap(page, 'Where', 'On-site')
  await visit(page, 'Learn')
  await button(page.getByRole('group', { name: 'In progress' }), title).click()
  await tap(page, 'Continue', 'Finish lesson')
  await expect(page.getByRole('heading', { name })).toBeVisible()

  await tap(page, 'Share as PDF')
  const printed = page.frameLocator('iframe[title="Certificate of completion"]')
  await expect(printed.locator('h2')).toHaveText(name)
  await expect(printed.locator('h3')).toHaveText(title)

  const asked = page.waitForResponse(/\/jobs\?skill=Freelancing&skill=Pricing&skill=Negotiation$/)
  await tap(page, 'Jobs that use these skills')
  const { items } = await (await asked).json()
  await expect(button(page, items[0].title)).toBeVisible()
  await expect(button(page, 'Remove Pricing')).toBeVisible()
})

test('a lapsed member still has her certificate, and no lessons', async ({ page, people }) => {
  const her = await people.member()
  await graduate(her)
  await atTheStore(her, 'expire')
  await her.post('/subscriptions/refresh')
  await signInAs(page, her)
  await visit(page, 'Learn')
  await tap(page, 'My courses', 'Certificates', title)
  await expect(button(page, 'Share as PDF')).toBeVisible()
  await tap(page, 'Back to the course')
  await expect(button(page, /, done, locked$/)).toHaveCount(4)
})

test('a video lesson plays, and playing to its end finishes it', async ({ page, people }) => {
  await signInAs(page, await people.member())
  await openCourse(page)
  await tap(page, 'A proposal in five lines')
  const video = page.locator('video')
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5)
  await video.evaluate((element) => (element.currentTime = element.duration - 0.3))
  await expect(words(page, '1 of 4 lessons')).toBeVisible()
})
