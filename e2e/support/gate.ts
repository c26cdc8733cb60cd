import type { Locator, Page } from '@playwright/test'
import type { SubscriptionStatus } from '@wlj/contract/subscription'
import type { Person } from './people'

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true })

/** Screens under the top one stay in the page, so only what she can see counts. */
export const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })

export const previews = (page: Page) => page.getByRole('button', { name: /, locked$/ })

const rooms = {
  Learn: '/courses',
  Live: '/live-sessions',
  Jobs: '/jobs',
  Media: '/media-items',
  Questions: '/questions',
  Community: '/posts',
}
export type Room = keyof typeof rooms
export const roomNames = Object.keys(rooms) as Room[]

/** Opens a room or Account from a tab, or from a screen under More. */
export async function visit(page: Page, place: Room | 'Account') {
  const more = page.getByRole('tab', { name: 'More' })
  await more.or(button(page, 'Back')).waitFor()
  if (!(await more.isVisible())) await button(page, 'Back').click()

  const underMore = place === 'Questions' || place === 'Community' || place === 'Account'
  await (underMore ? more : page.getByRole('tab', { name: place })).click()
  if (underMore) await button(page, place).click()
}

/** Words from the first item of a room, as a member is sent them. */
export async function firstItemIn(room: Room, member: Person) {
  const { items } = await member.get<{ items: { title?: string; text?: string }[] }>(rooms[room])
  return items[0]?.title ?? items[0]?.text ?? 'The room is empty'
}

export const statusOf = (person: Person) => person.get<SubscriptionStatus>('/me/subscription')

/** Presses a button on the local store's Manage page. Our server learns of it only when it next asks. */
export async function atTheStore(person: Person, action: string) {
  const { storeAccountId } = await statusOf(person)
  const response = await person.send('POST', `/local-store/manage/${action}?account=${storeAccountId}`)
  if (!response.ok) throw new Error(`The store refused ${action}: ${await response.text()}`)
}

export const returnToApp = (page: Page) => page.evaluate("window.dispatchEvent(new Event('focus'))")

export async function signOut(page: Page) {
  await visit(page, 'Account')
  await button(page, 'Sign out').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await button(page, /new visitor/).waitFor()
}

/** Airplane mode for an installed app: its own files still load, and nothing else does. */
export async function cutOffApi(page: Page) {
  const isApi = (url: URL) => !url.pathname.startsWith('/app/')
  await page.route(isApi, (route) => route.abort('internetdisconnected'))
  return () => page.unroute(isApi)
}

export const storedOnPhone = (page: Page) => page.evaluate<string>('JSON.stringify(localStorage)')

/** Returns a way to ask whether a lock or the Paywall was ever drawn since the last load, however briefly. */
export async function watchForLocks(page: Page) {
  await page.addInitScript(`new MutationObserver(() => {
    window.sawLock ||= !!document.querySelector('[aria-label$=", locked"], [aria-label="See plans"], [aria-label="Subscribe"]')
  }).observe(document, { childList: true, subtree: true, attributes: true })`)
  return () => page.evaluate<boolean>('window.sawLock')
}
