import type { Page } from '@playwright/test'
import type { OwnQuestionPage, Question } from '@wlj/contract/questions'
import { expect, signInAs, test } from './support'
import { button, storedOnPhone, visit, words } from './support/gate'
import { draftCard, field, tap, unique } from './support/together'

async function writeQuestion(page: Page, title: string) {
  await tap(page, 'Ask', 'Health')
  await field(page, 'Title').fill(title)
  await field(page, 'Details').fill('I have told nobody about this.')
}

test('check 7: an anonymous question shows no name to another member, and the asker gets the answer', async ({
  page,
  people,
  anotherPhone,
}) => {
  const asker = await people.member({
    displayName: 'Wanjiru Kamau',
    headline: 'Beekeeper in Nyeri',
    country: 'UG',
  })
  const title = unique('Is it safe to work nights?')
  await signInAs(page, asker)
  await visit(page, 'Questions')
  await writeQuestion(page, title)
  await expect(page.getByRole('switch', { name: 'Anonymous to community' })).toBeChecked()
  await expect(words(page, 'Experts and admins always see your name')).toBeVisible()
  await tap(page, 'Send question')
  await expect(button(page, title)).toContainText('Waiting for an expert')

  const reader = await anotherPhone()
  const received: Promise<string>[] = []
  reader.on('response', (response) => {
    if (response.url().includes('/questions')) received.push(response.text())
  })
  await signInAs(reader, await people.member())
  await visit(reader, 'Questions')
  await expect(button(reader, title)).toContainText('Anonymous')
  await tap(reader, title, 'Question options')
  await expect(button(reader, 'Report')).toBeVisible()
  await expect(button(reader, /^Block/)).toHaveCount(0)
  const bytes = (await Promise.all(received)).join()
  expect(bytes).toContain(title)
  for (const secret of ['Wanjiru', 'Beekeeper', '"UG"', asker.userId, asker.idToken]) {
    expect(bytes).not.toContain(secret)
    expect(await reader.content()).not.toContain(secret)
  }

  const expert = await anotherPhone()
  await signInAs(expert, 'expert')
  await expert.getByRole('tab', { name: 'More' }).click()
  await tap(expert, 'Expert inbox')
  await expect(button(expert, title)).toContainText('Wanjiru Kamau')
  await tap(expert, title, 'Claim')
  await field(expert, 'Your answer').fill('Ask your doctor about sleep first.')
  await tap(expert, 'Send and mark answered')
  await expect(words(expert, 'Oldest first')).toBeVisible()
  await expect(button(expert, title)).toHaveCount(0)

  await page.reload()
  await visit(page, 'Questions')
  await tap(page, 'My questions')
  await expect(button(page, title)).toContainText('Ask your doctor about sleep first.')
  await tap(page, title, 'Mark helpful')
  await expect
    .poll(async () => (await asker.get<OwnQuestionPage>('/me/questions')).items[0]?.answer?.helpful)
    .toBe(true)
})

test('check 8: a sixth question in a day is refused with the limit, and her words are kept', async ({
  page,
  people,
}) => {
  const her = await people.member()
  for (let count = 1; count <= 5; count++)
    await her.post('/questions', { title: `Question number ${count}`, topic: 'Work' })
  await signInAs(page, her)
  await visit(page, 'Questions')
  await writeQuestion(page, 'One question too many')
  await tap(page, 'Send question')

  await expect(
    words(page, /at most 5 questions a day\. You can send this from \w+day.* 12:00\sAM/),
  ).toBeVisible()
  await tap(page, 'Back')
  await expect(draftCard(page)).toContainText('One question too many')
  await expect(draftCard(page)).toContainText('at most 5 questions a day')
  await expect(button(page, 'Retry')).toHaveCount(0)
  expect((await her.get<OwnQuestionPage>('/me/questions')).items).toHaveLength(5)
})

test('what she was typing is there after a restart, and gone once it is sent', async ({ page, people }) => {
  const title = unique('Half written before the battery died')
  await signInAs(page, await people.member())
  await visit(page, 'Questions')
  await writeQuestion(page, title)

  await page.reload()
  await visit(page, 'Questions')
  await tap(page, 'Ask')
  await expect(field(page, 'Title')).toHaveValue(title)
  await tap(page, 'Send question')
  await expect(button(page, title)).toBeVisible()
  await expect(draftCard(page)).toHaveCount(0)
  await tap(page, 'Ask')
  await expect(field(page, 'Title')).toHaveValue('')
})

test('she closes her question, and deletes it', async ({ page, people }) => {
  const her = await people.member()
  const { title } = await her.post<Question>('/questions', {
    title: unique('Never mind this one'),
    topic: 'Work',
  })
  await signInAs(page, her)
  await visit(page, 'Questions')
  await tap(page, 'My questions', title, 'Close question', 'Close question')
  await expect(words(page, /^Closed$/)).toBeVisible()

  await tap(page, 'Question options', 'Delete', 'Delete')
  await expect(words(page, 'You have not asked anything yet')).toBeVisible()
  await tap(page, 'Everyone')
  await expect.poll(() => storedOnPhone(page)).not.toContain(title)
})
