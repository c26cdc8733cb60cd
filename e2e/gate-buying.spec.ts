import type { Page } from '@playwright/test'
import type { LocalPurchases } from '@wlj/contract/local-store'
import { expect, signInAs, test, type Person } from './support'
import {
  atTheStore,
  button,
  firstItemIn,
  previews,
  roomNames,
  signOut,
  statusOf,
  visit,
  words,
} from './support/gate'

const purchasesOf = async (person: Person) =>
  (await person.get<LocalPurchases>('/local-store/purchases')).purchases

async function subscribe(page: Page) {
  await button(page, 'See plans').click()
  await button(page, 'Subscribe').click()
}

test('check 1: a new account sets up a profile, skips the Paywall, and finds previews in every room', async ({
  page,
}) => {
  await page.goto('/app/')
  await button(page, /new visitor/).click()
  await page.getByRole('textbox', { name: 'Display name' }).fill('Zoë')
  await button(page, 'Country').click()
  await page.getByLabel('Search countries').fill('ken')
  await button(page, 'Kenya').click()
  await page.getByRole('checkbox', { name: /I am a woman/ }).click()
  await button(page, 'Save and continue').click()

  await expect(page.getByRole('radio', { name: 'Monthly, $4.99 a month' })).toBeChecked()
  await expect(page.getByRole('radio', { name: 'Yearly, $39.99 a year' })).toBeVisible()
  await button(page, 'Close').click()

  for (const room of roomNames) {
    await visit(page, room)
    await expect(page.getByRole('heading', { name: room, exact: true })).toBeVisible()
    await expect(button(page, 'See plans')).toBeVisible()
    await previews(page).first().click()
    await expect(words(page, /^Unlock /)).toBeVisible()
    await button(page, 'Close').click()
  }
})

test('check 2: buying the monthly plan unlocks Learn without a restart', async ({ page, people }) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await expect(previews(page).first()).toBeVisible()
  await button(page, 'See plans').click()
  await page.getByRole('radio', { name: /^Monthly/ }).click()
  await button(page, 'Subscribe').click()

  await expect(words(page, 'You are in.')).toBeVisible()
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()
  await expect(previews(page)).toHaveCount(0)
  expect(await statusOf(her)).toMatchObject({ access: true, productId: 'monthly' })
})

test('the Paywall names what she tapped, and sells the plan that she chose', async ({ page, people }) => {
  const her = await people.visitor()
  const job = await firstItemIn('Jobs', her)
  await signInAs(page, her)
  await visit(page, 'Jobs')
  await button(page, `${job}, locked`).click()
  await expect(page.getByRole('heading', { name: job })).toBeVisible()

  await page.getByRole('radio', { name: /^Yearly/ }).click()
  await expect(words(page, '$39.99 a year. Renews automatically')).toBeVisible()
  await button(page, 'Subscribe').click()
  await expect(words(page, 'You are in.')).toBeVisible()
  expect(await statusOf(her)).toMatchObject({ productId: 'yearly' })
})

for (const room of roomNames) {
  test(`after buying from a preview in ${room}, she lands on what she tapped`, async ({ page, people }) => {
    const her = await people.visitor()
    await signInAs(page, her)
    await visit(page, room)
    await previews(page).first().click()
    await button(page, 'Subscribe').click()
    await expect(words(page, 'You are in.')).toBeVisible()

    const list = page.getByRole('heading', { name: room, exact: true })
    await expect(words(page, await firstItemIn(room, her)).first()).toBeVisible()
    await expect(list).toBeHidden()
    await button(page, 'Back').click()
    await expect(list).toBeVisible()
  })
}

test('a cancelled or failed purchase changes nothing, and Retry buys', async ({ page, people }) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await button(page, 'See plans').click()

  await atTheStore(her, 'next-cancel')
  await button(page, 'Subscribe').click()
  await expect(words(page, 'You were not charged')).toBeVisible()

  await atTheStore(her, 'next-fail')
  await button(page, 'Subscribe').click()
  await expect(words(page, 'could not finish the purchase')).toBeVisible()
  expect(await statusOf(her)).toMatchObject({ reason: 'never_subscribed' })

  await atTheStore(her, 'next-succeed')
  await button(page, 'Retry').click()
  await expect(words(page, 'You are in.')).toBeVisible()
})

test('scenario 2: verify fails and the app is killed; the token is resent and nothing is sold twice', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await page.route('**/subscriptions/verify', (route) => route.abort())
  await subscribe(page)
  await expect(page.getByRole('heading', { name: 'Payment received, unlocking' })).toBeVisible()
  await expect(button(page, 'Subscribe')).toBeHidden()

  // From here the store lists nothing, so only the saved token can open the rooms.
  await page.route(/local-store\/purchases/, (route) => route.fulfill({ json: { purchases: [] } }))
  await page.reload()
  await expect(words(page, 'Payment received, unlocking')).toBeVisible()
  await expect(button(page, 'See plans')).toBeHidden()

  await page.unroute('**/subscriptions/verify')
  await page.reload()
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()
  expect(await purchasesOf(her)).toHaveLength(1)
})

test('scenario 2: the store takes her money but its answer is lost; Retry finds the purchase', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await page.route('**/local-store/purchases', async (route) => {
    if (route.request().method() === 'GET') return route.continue()
    await route.fetch()
    await route.fulfill({ status: 502, body: 'Bad gateway' })
  })
  await subscribe(page)
  await button(page, 'Retry').click()

  await expect(words(page, 'You are in.')).toBeVisible()
  expect(await purchasesOf(her)).toHaveLength(1)
})

test('scenario 3: a payment that clears after the Paywall closed unlocks every room', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  await atTheStore(her, 'next-pending')
  await signInAs(page, her)
  await subscribe(page)
  await expect(page.getByRole('heading', { name: 'Waiting for your payment' })).toBeVisible()
  await expect(button(page, 'Subscribe')).toBeHidden()
  await button(page, 'Close').click()
  for (const room of roomNames) {
    await visit(page, room)
    await expect(previews(page).first()).toBeVisible()
  }

  await atTheStore(her, 'pay')
  await expect(words(page, 'You are in.')).toBeVisible()
  for (const room of roomNames) {
    await visit(page, room)
    await expect(words(page, await firstItemIn(room, her)).first()).toBeVisible()
    await expect(previews(page)).toHaveCount(0)
  }
})

test('a pending payment that is dropped brings the plans back', async ({ page, people }) => {
  const her = await people.visitor()
  await atTheStore(her, 'next-pending')
  await signInAs(page, her)
  await subscribe(page)
  await expect(page.getByRole('heading', { name: 'Waiting for your payment' })).toBeVisible()

  await atTheStore(her, 'abandon')
  await expect(button(page, 'Subscribe')).toBeVisible()
})

test('Restore says that nothing was found, that the store is down, or that it worked', async ({
  page,
  people,
}) => {
  const her = await people.visitor()
  await signInAs(page, her)
  await button(page, 'See plans').click()
  await button(page, 'Restore purchases').click()
  await expect(words(page, 'No active subscription was found')).toBeVisible()

  await her.post('/local-store/purchases', { productId: 'monthly' })
  await atTheStore(her, 'outage')
  try {
    await button(page, 'Restore purchases').click()
    await expect(words(page, 'The store could not be reached')).toBeVisible()
  } finally {
    await atTheStore(her, 'end-outage')
  }

  await button(page, 'Retry').click()
  await expect(words(page, 'Your subscription is restored')).toBeVisible()
  await expect(button(page, await firstItemIn('Learn', her))).toBeVisible()
})

test('scenario 9: a second account on the same phone cannot restore the first one’s purchase', async ({
  page,
  people,
}) => {
  const [first, second] = [await people.visitor(), await people.visitor()]
  await signInAs(page, first)
  await subscribe(page)
  await expect(words(page, 'You are in.')).toBeVisible()
  await signOut(page)

  await signInAs(page, second)
  await button(page, 'See plans').click()
  await button(page, 'Restore purchases').click()
  await expect(words(page, 'belongs to another account')).toBeVisible()
  expect(await statusOf(second)).toMatchObject({ access: false })
  expect(await statusOf(first)).toMatchObject({ access: true })
})

test('a build with no store says that it cannot sell', async ({ page, people }) => {
  await page.route('**/app-settings', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), localStore: false } }),
  )
  await signInAs(page, await people.visitor())
  await button(page, 'See plans').click()
  await expect(words(page, 'cannot be bought in this version')).toBeVisible()
  await expect(button(page, 'Subscribe')).toBeHidden()
})

test('scenario 19: the Paywall at 320 points, with text at 200% and prices in rupees', async ({
  page,
  people,
}) => {
  const plans = [
    { productId: 'monthly', period: 'month', price: '₹1,299.00', priceMicros: 1299e6, currency: 'INR' },
    { productId: 'yearly', period: 'year', price: '₹12,999.00', priceMicros: 12_999e6, currency: 'INR' },
  ]
  await page.route('**/local-store/plans', (route) => route.fulfill({ json: { plans } }))
  await page.setViewportSize({ width: 320, height: 568 })
  await signInAs(page, await people.visitor())
  await page.addStyleTag({ content: 'html { font-size: 200% }' })
  await button(page, 'See plans').click()
  await expect(words(page, /^a year$/)).toHaveCSS('font-size', '24px')

  const essentials = [
    words(page, /^₹1,299.00$/),
    words(page, /^a month$/),
    words(page, /^₹12,999.00$/),
    words(page, /^a year$/),
    words(page, 'Renews automatically'),
    button(page, 'Subscribe'),
    button(page, 'Restore purchases'),
    button(page, 'Close'),
  ]
  for (const essential of essentials) {
    await essential.evaluate((element) => element.scrollIntoView({ block: 'center' }))
    await expect(essential).toBeInViewport({ ratio: 0.99 })
    expect(await essential.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0)
  }
  await button(page, 'Close').click()
  await expect(button(page, 'See plans')).toBeVisible()
})
