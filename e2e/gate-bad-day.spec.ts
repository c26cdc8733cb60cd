import type { Page } from '@playwright/test'
import { DAY } from '@wlj/contract/time'
import { expect, signInAs, test, type Person } from './support'
import {
  atTheStore,
  button,
  cutOffApi,
  firstItemIn,
  previews,
  returnToApp,
  roomNames,
  signOut,
  storedOnPhone,
  visit,
  watchForLocks,
  words,
} from './support/gate'

const connect = 'Connect to confirm your subscription'

/** Signs a member in, waits until Learn is saved on the phone, and returns its first course. */
async function settleIn(page: Page, member: Person) {
  const course = await firstItemIn('Learn', member)
  await signInAs(page, member)
  await expect.poll(() => storedOnPhone(page)).toContain(course)
  return button(page, course)
}

/** Lets the server answer, and keeps the answers from the app until the returned function is called. */
async function holdAnswers(page: Page, url: RegExp | ((url: URL) => boolean)) {
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  await page.route(url, async (route) => {
    const response = await route.fetch()
    await released
    await route.fulfill({ response })
  })
  return release
}

test('scenario 5: her status answers 500; she gets a toast with Retry and no Paywall', async ({
  page,
  people,
}) => {
  const her = await people.member()
  const sawLock = await watchForLocks(page)
  await page.route('**/me/subscription', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something broke.' } }),
  )
  await signInAs(page, her)
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()
  await visit(page, 'Account')
  await expect(words(page, 'We could not check your subscription')).toBeVisible()

  await page.unroute('**/me/subscription')
  await button(page, 'Retry').click()
  await expect(page.getByRole('heading', { name: /^Renews on/ })).toBeVisible()
  expect(await sawLock()).toBe(false)
})

test('she paid on another phone: yesterday’s locks never flash, however slow the server', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  const course = await settleIn(page, her)
  const { purchaseToken } = await her.post('/local-store/purchases', { productId: 'monthly' })
  await her.post('/subscriptions/verify', { purchaseToken })

  const sawLock = await watchForLocks(page)
  const release = await holdAnswers(page, /\/(me\/subscription|courses)$/)
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Learn', exact: true })).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible()

  release()
  await expect(course).toBeVisible()
  expect(await sawLock()).toBe(false)
})

test('scenario 13: a clock a month behind does not reopen an expired subscription', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await atTheStore(her, 'expire')
  await page.clock.install({ time: Date.now() - 30 * DAY })
  await signInAs(page, her)
  await expect(words(page, 'Your subscription has ended')).toBeVisible()
  await expect(previews(page).first()).toBeVisible()
})

test('scenario 13: with a clock two months ahead, what she just bought is open, offline too', async ({
  page,
  people,
}) => {
  await page.clock.install({ time: Date.now() + 60 * DAY })
  const course = await settleIn(page, await people.member())
  await cutOffApi(page)
  await page.clock.setSystemTime(Date.now() + 62 * DAY)
  await page.reload()
  await expect(words(page, /^Offline$/)).toBeVisible()
  await expect(course).toBeVisible()
})

test('scenario 14: a member starts in airplane mode to cached lists, the banner and no locks', async ({
  page,
  people,
}) => {
  const her = await people.member()
  await signInAs(page, her)
  const firstItems = new Map<string, string>()
  for (const room of roomNames) {
    const first = await firstItemIn(room, her)
    firstItems.set(room, first)
    await visit(page, room)
    await expect.poll(() => storedOnPhone(page)).toContain(first.slice(0, 20))
  }

  const sawLock = await watchForLocks(page)
  await cutOffApi(page)
  // Twice, since refetches that fail must not cost her the saved lists.
  for (const start of ['first', 'second']) {
    await page.reload()
    for (const room of roomNames) {
      await visit(page, room)
      await expect(words(page, firstItems.get(room)!).first(), `${room}, ${start} start`).toBeVisible()
      await expect(words(page, /^Offline$/).last()).toBeVisible()
    }
    expect(await sawLock()).toBe(false)
  }
})

for (const [when, shift] of [
  ['after three days offline', 3.1 * DAY],
  ['with the clock set back offline', -DAY],
] as const) {
  test(`${when} she is asked to connect, not to buy, and connecting reopens the rooms`, async ({
    page,
    people,
  }) => {
    await page.clock.install()
    const course = await settleIn(page, await people.member())
    const reconnect = await cutOffApi(page)
    await page.clock.setSystemTime(Date.now() + shift)
    await page.reload()
    await expect(words(page, connect)).toBeVisible()
    await expect(button(page, 'See plans')).toBeHidden()
    await expect(course).toBeHidden()

    await reconnect()
    await expect(course).toBeVisible()
    await expect(words(page, connect)).toBeHidden()
  })
}

test('the allowance also runs out in an app that was never closed', async ({ page, context, people }) => {
  await page.clock.install()
  const course = await settleIn(page, await people.member())
  await context.setOffline(true)
  await page.clock.fastForward(2 * DAY)
  await returnToApp(page)
  await expect(words(page, /^Offline$/)).toBeVisible()
  await expect(course).toBeVisible()

  await page.clock.fastForward(1.1 * DAY)
  await expect(words(page, connect)).toBeVisible()
  await context.setOffline(false)
  await expect(course).toBeVisible()
})

test('scenario 15: a member signs out with a request in flight, and the next visitor sees nothing of hers', async ({
  page,
  people,
}) => {
  const member = await people.member({ displayName: 'Amara Private' })
  const question = await firstItemIn('Questions', member)
  const post = await firstItemIn('Community', member)
  await signInAs(page, member)
  await visit(page, 'Questions')
  await expect.poll(() => storedOnPhone(page)).toContain(question)

  const deliverLate = await holdAnswers(page, (url) => url.pathname === '/posts')
  const asked = page.waitForRequest((request) => new URL(request.url()).pathname === '/posts')
  await visit(page, 'Community')
  await asked
  await signOut(page)

  await signInAs(page, await people.visitor())
  await expect(previews(page).first()).toBeVisible()
  deliverLate()
  await cutOffApi(page)
  for (const room of ['Questions', 'Community'] as const) {
    await visit(page, room)
    await expect(words(page, /^No connection$/)).toBeVisible()
  }
  const onPhone = (await page.content()) + (await storedOnPhone(page))
  for (const hers of [question, post.slice(0, 20), 'Amara Private', member.userId])
    expect(onPhone).not.toContain(hers)
})
