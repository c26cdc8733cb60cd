import { expect, signInAs, test } from './support'
import { desk, inspect, openConsole, phone, pressAndConfirm } from './support/console'
import { button, visit } from './support/gate'
import { cardOf, unique } from './support/together'

test.use(desk)

test('an admin restores a hidden post, whose markup shows as text, and removes another', async ({
  page,
  people,
  anotherPhone,
}) => {
  const author = await people.member({ displayName: 'Leila Haddad' })
  const [fair, spam] = [unique('My <b>first</b> invoice <img src=x> was paid'), unique('Double your money')]
  const reporters = [await people.member(), await people.member(), await people.member()]
  for (const text of [fair, spam]) {
    const { id } = await author.post('/posts', { kind: 'business', text, imageKeys: [] })
    for (const her of reporters)
      await her.post('/reports', { targetType: 'post', targetId: id, reason: 'Looks like a <i>scam</i>' })
  }
  const reader = await people.member()
  const feed = async () => (await reader.get('/posts')).items.map(({ text }) => text)
  expect(await feed()).not.toContain(fair)

  await openConsole(page, people, 'moderation')
  await expect(cardOf(page, fair)).toContainText(/Hidden.*3 reports.*Looks like a <i>scam<\/i>/)
  await inspect(page, 'moderation')
  await button(cardOf(page, fair), 'Restore').click()
  await expect(cardOf(page, fair)).toHaveCount(0)
  await pressAndConfirm(page, 'Remove', cardOf(page, spam))
  await expect(cardOf(page, spam)).toHaveCount(0)

  const herPhone = await anotherPhone(phone)
  await signInAs(herPhone, reader)
  await visit(herPhone, 'Community')
  await expect(cardOf(herPhone, fair)).toBeVisible()
  expect(await feed()).not.toContain(spam)
})
