import { expect, signInAs, test } from './support'
import {
  atTheStore,
  button,
  firstItemIn,
  previews,
  returnToApp,
  storedOnPhone,
  visit,
  words,
} from './support/gate'

const locks = [
  { event: 'hold', says: 'Your subscription is on hold', offers: 'Fix payment' },
  { event: 'pause', says: 'Your subscription is paused', offers: 'Resume' },
  { event: 'refund', says: 'Your subscription has ended', offers: 'See plans' },
]

for (const { event, says, offers } of locks) {
  test(`after a ${event}, the room, the Paywall and Account all say why and offer ${offers}`, async ({
    page,
    people,
  }) => {
    const her = await people.member()
    const post = await firstItemIn('Community', her)
    const snippet = post.slice(0, 20)
    await signInAs(page, her)
    await visit(page, 'Community')
    await expect.poll(() => storedOnPhone(page)).toContain(snippet)
    await visit(page, 'Jobs')

    await atTheStore(her, event)
    await returnToApp(page)
    await expect(words(page, says)).toBeVisible()
    await expect(button(page, offers)).toBeVisible()
    await expect.poll(() => storedOnPhone(page), 'A lock drops cached paid content').not.toContain(snippet)

    await previews(page).first().click()
    await expect(button(page, offers === 'See plans' ? 'Subscribe' : offers)).toBeVisible()
    await expect(words(page, says)).toBeVisible()
    await expect(button(page, 'Subscribe')).toHaveCount(offers === 'See plans' ? 1 : 0)
    await button(page, 'Close').click()

    await visit(page, 'Account')
    await expect(page.getByRole('heading', { name: says })).toBeVisible()
    await expect(button(page, offers)).toBeVisible()
  })
}

test('in grace the rooms stay open under a banner; after cancelling, Account gives the last day', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await atTheStore(her, 'decline')
  await signInAs(page, her)
  await expect(words(page, 'Your last payment failed')).toBeVisible()
  await expect(button(page, 'Fix payment')).toBeVisible()
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()

  await atTheStore(her, 'cancel')
  await returnToApp(page)
  await expect(button(page, 'Fix payment')).toBeHidden()
  await visit(page, 'Account')
  await expect(page.getByRole('heading', { name: /^Ends on \w+ \d+, \d{4}$/ })).toBeVisible()
})

test('scenario 8: the phone says active and the store says paused; she is locked, with Resume', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await page.route('**/subscriptions/verify', async (route) => {
    await atTheStore(her, 'pause')
    await route.continue({ postData: { ...route.request().postDataJSON(), state: 'active' } })
  })
  await button(page, 'See plans').click()
  await button(page, 'Subscribe').click()

  await expect(button(page, 'Resume')).toBeVisible()
  await button(page, 'Close').click()
  await expect(previews(page).first()).toBeVisible()
})

test('scenario 12: on hold with nothing to restore, she fixes the payment and returns to open rooms', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await atTheStore(her, 'hold')
  await signInAs(page, her)
  await previews(page).first().click()
  await button(page, 'Restore purchases').click()
  await expect(words(page, 'No active subscription was found')).toBeVisible()
  await expect(button(page, 'Subscribe')).toBeHidden()

  const opened = page.context().waitForEvent('page')
  await button(page, 'Fix payment').click()
  const store = await opened
  await button(store, 'Fix the payment').click()
  await button(store, 'Renew now').waitFor()
  await store.close()
  await returnToApp(page)

  await expect(words(page, 'You are in.')).toBeVisible()
  await expect(button(page, 'Fix payment')).toBeHidden()
})

test('a lock that the app has not heard of shows as soon as a room is opened', async ({ page, people }) => {
  const her = await people.member()
  await signInAs(page, her)
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()
  await atTheStore(her, 'refund')
  await her.post('/subscriptions/refresh')

  await visit(page, 'Media')
  await expect(previews(page).first()).toBeVisible()
  await visit(page, 'Learn')
  await expect(words(page, 'Your subscription has ended')).toBeVisible()
})

test('a paid route’s refusal opens the Paywall, and buying returns her to that screen', async ({
  page,
  people,
}) => {
  const her = await people.member()
  const like = button(page, /^Like, /).first()
  await signInAs(page, her)
  await visit(page, 'Community')
  await like.waitFor()
  await atTheStore(her, 'refund')
  await her.post('/subscriptions/refresh')

  await like.click()
  await button(page, 'Subscribe').click()
  await expect(words(page, 'You are in.')).toBeVisible()
  await expect(like).toBeVisible()
})

test('a store outage locks nobody', async ({ page, people }) => {
  const her = await people.member()
  await atTheStore(her, 'outage')
  try {
    const refreshed = page.waitForResponse('**/subscriptions/refresh')
    await signInAs(page, her)
    expect(await (await refreshed).json()).toMatchObject({ storeAnswered: false })
    await visit(page, 'Account')
    await expect(page.getByRole('heading', { name: /^Renews on/ })).toBeVisible()
  } finally {
    await atTheStore(her, 'end-outage')
  }
})
