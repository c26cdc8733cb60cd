import { expect, signInAs, test } from './support'
import { desk, follow, inspect, openConsole, phone, pressAndConfirm, region } from './support/console'
import { atTheStore, button, previews, returnToApp, statusOf, visit } from './support/gate'
import { unique } from './support/together'

test.use(desk)

const sentence = (page) => page.getByRole('heading', { name: /^She is/ })

async function change(her, ...actions) {
  for (const action of actions) {
    await atTheStore(her, action)
    await her.post('/subscriptions/refresh')
  }
}

test('a sign-in link works once, leaves the address, and the login lasts until she signs out', async ({
  page,
  demo,
  anotherPhone,
}) => {
  const link = await demo.consoleLink()
  await page.goto('/console/members')
  await expect(page.getByRole('heading', { name: 'Sign in with a link' })).toBeVisible()
  await page.goto('/console/')
  await page.goto(link)
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible()
  expect(page.url()).not.toContain('#')

  const second = await anotherPhone()
  await second.goto(link)
  await expect(second.getByRole('alert')).toHaveText('This link has been used, or has expired.')
  await inspect(second, 'sign-in')

  await page.reload()
  const token = await page.evaluate(() => localStorage.getItem('console-login'))
  await button(page, 'Sign out').click()
  await expect(page.getByRole('heading', { name: 'Sign in with a link' })).toBeVisible()
  expect((await page.request.get('/me', { headers: { authorization: `Bearer ${token}` } })).status()).toBe(
    401,
  )
})

test('an admin finds a member on hold, reads why, and rechecks her open after the store recovers', async ({
  page,
  people,
  anotherPhone,
}) => {
  const her = await people.signIn('amara')
  await her.put('/me/profile', { displayName: 'Amara Okafor', country: 'NG', womanConfirmed: true })
  const { purchaseToken } = await her.post('/local-store/purchases', { productId: 'monthly' })
  await her.post('/subscriptions/verify', { purchaseToken })
  await change(her, 'renew', 'decline', 'hold')
  const herPhone = await anotherPhone(phone)
  await signInAs(herPhone, her)
  await visit(herPhone, 'Jobs')
  await expect(previews(herPhone).first()).toBeVisible()

  await openConsole(page, people, 'members')
  await inspect(page, 'members')
  await page.getByRole('searchbox').fill((await her.get('/me')).supportCode.toLowerCase())
  await expect(page.locator('tbody tr')).toHaveText([/Amara Okafor.*On hold/])
  await follow(page, 'Amara Okafor')
  await expect(sentence(page)).toHaveText(
    'She is locked because her payment failed and the store put her subscription on hold.',
  )
  await expect(region(page, 'History')).toContainText(/on hold.*grace period began.*renewed.*started/)
  await expect(page.locator('main')).toContainText(`…${purchaseToken.slice(-6)}`)
  expect(await page.content()).not.toContain(purchaseToken)
  await inspect(page, 'on-hold')

  await atTheStore(her, 'recover')
  await atTheStore(her, 'outage')
  try {
    await button(page, 'Recheck now').click()
    await expect(page.getByText('The store did not answer.')).toBeVisible()
    await expect(sentence(page)).toContainText('She is locked')
    await inspect(page, 'outage')
    await follow(page, 'Overview')
    await expect(region(page, 'Health')).toContainText('The store needs attention')
    await expect(region(page, 'Store errors in the last 24 hours')).toContainText('The server tries again')
    await expect(region(page, 'Members by state')).toContainText(/On hold[1-9]/)
    await inspect(page, 'overview')
    await page.goBack()
  } finally {
    await atTheStore(her, 'end-outage')
  }

  await button(page, 'Recheck now').click()
  await expect(sentence(page)).toContainText('She is open because her subscription is paid, and renews on')
  await expect(page.getByText('she is open now')).toBeVisible()
  await expect(region(page, 'History').getByRole('listitem').first()).toContainText(
    /Her payment was fixed.*By an admin/,
  )
  await returnToApp(herPhone)
  await expect(previews(herPhone)).toHaveCount(0)
})

test('every other state has a sentence of its own, which agrees with the gate', async ({ page, people }) => {
  const after = async (...actions) => {
    const her = await people.member()
    await change(her, ...actions)
    return her
  }
  const paying = await people.visitor()
  await atTheStore(paying, 'next-pending')
  await paying.post(
    '/subscriptions/verify',
    await paying.post('/local-store/purchases', { productId: 'yearly' }),
  )

  await openConsole(page, people)
  for (const [her, why] of [
    [await after('cancel'), 'will not renew'],
    [await after('decline'), 'grace period that ends on'],
    [await after('pause'), 'she paused her subscription'],
    [await after('expire'), 'her subscription ended on'],
    [await after('hold', 'cancel'), /her paid time ended on|her subscription ended on/],
    [paying, 'still waiting for her payment'],
    [await people.signIn('expert'), 'she is an expert'],
    [await people.visitor(), 'no purchase has reached this account'],
  ]) {
    await page.goto(`/console/members/${her.userId}`)
    await expect(sentence(page)).toContainText(why)
    await expect(sentence(page)).toContainText((await statusOf(her)).access ? 'She is open' : 'She is locked')
  }
  await expect(button(page, 'Recheck now')).toBeDisabled()
})

test('a deletion request is named as the reason, whatever she has paid', async ({ page, people }) => {
  const her = await people.member()
  await her.post('/me/deletion')

  await openConsole(page, people)
  await page.goto(`/console/members/${her.userId}`)
  await expect(sentence(page)).toContainText(/She is locked because she asked on .+ to be deleted/)
})

test('a purchase sent during an outage is named as the reason', async ({ page, people }) => {
  const her = await people.visitor()
  const purchase = await her.post('/local-store/purchases', { productId: 'monthly' })
  await atTheStore(her, 'outage')
  try {
    await her.send('POST', '/subscriptions/verify', purchase)
    await openConsole(page, people, `members/${her.userId}`)
    await expect(sentence(page)).toContainText('the store has not yet confirmed the purchase that she sent')
  } finally {
    await atTheStore(her, 'end-outage')
  }
  await button(page, 'Recheck now').click()
  await expect(sentence(page)).toContainText('She is open')
})

test('a purchase on her other account is named, moved to her, logged, and moved back', async ({
  page,
  people,
}) => {
  const oldName = unique('Wanjiru')
  const old = await people.member({ displayName: oldName })
  const her = await people.visitor({ displayName: 'Wanjiru Kamau' })
  await her.send('POST', '/subscriptions/verify', { purchaseToken: old.purchaseToken })

  await openConsole(page, people, `members/${her.userId}`)
  await expect(sentence(page)).toContainText(`belongs to another account, ${oldName}`)
  await inspect(page, 'elsewhere')
  await button(page, 'Move to her account').click()
  await button(page, 'Move purchase').click()
  await expect(sentence(page)).toContainText('She is open')
  await expect(region(page, 'History')).toContainText('Sample admin moved a purchase')
  expect((await statusOf(old)).access).toBe(false)

  await button(page, 'Move to another account').click()
  await button(page, 'Go back').click()
  await expect(button(page, 'Move to another account')).toBeFocused()
  await page.keyboard.press('Enter')
  await expect(button(page, 'Move purchase')).toBeDisabled()
  await page.getByRole('searchbox').fill('wanjiru')
  await page.getByRole('radio', { name: oldName }).check()
  await inspect(page, 'move')
  await button(page, 'Move purchase').click()
  await expect(sentence(page)).toContainText('She is locked')
  expect((await statusOf(old)).access).toBe(true)
})

test('an admin suspends, lets back in and promotes, and cannot remove the last admin', async ({
  page,
  people,
}) => {
  const her = await people.member({ displayName: '<b>Zoë</b>' })
  const admin = await openConsole(page, people, `members/${her.userId}`)
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>Zoë</b>')
  await pressAndConfirm(page, 'Suspend')
  await expect(sentence(page)).toContainText('She is locked because an admin suspended her account')
  expect((await her.send('GET', '/jobs')).status).toBe(403)

  await pressAndConfirm(page, 'Lift suspension')
  await expect(sentence(page)).toContainText('She is open')
  await pressAndConfirm(page, 'Make expert')
  await expect(sentence(page)).toContainText('she is an expert')

  await page.goto(`/console/members/${admin.userId}`)
  await pressAndConfirm(page, 'Make member')
  await expect(page.getByRole('dialog')).toContainText('This is the last admin')
  await page.keyboard.press('Escape')
  await expect(page.locator('dialog')).toHaveCount(0)
})

test('a page that fails to load says so, and loads when she tries again', async ({ page, people }) => {
  await page.route('**/admin/gate', (route) => route.abort())
  await openConsole(page, people)
  await expect(page.getByText('The server did not answer.')).toBeVisible()
  await page.unroute('**/admin/gate')
  await button(page, 'Try again').click()
  await expect(region(page, 'Members by state')).toBeVisible()
})

test('a member’s page and the lists fit a phone', async ({ page, people }) => {
  const her = await people.member({ displayName: 'W'.repeat(40) })
  await page.setViewportSize(phone.viewport)
  await openConsole(page, people)
  for (const [name, path] of Object.entries({
    member: `members/${her.userId}`,
    members: 'members',
    overview: '',
    jobs: 'jobs',
  })) {
    await page.goto(`/console/${path}`)
    await page.getByRole('heading', { level: 1 }).waitFor()
    await inspect(page, `narrow-${name}`)
    expect(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(phone.viewport.width)
  }
})
