import type { Page } from '@playwright/test'
import type { AdminLiveSession, Attendance } from '@wlj/contract/live'
import { MINUTE } from '@wlj/contract/time'
import { spawn } from 'node:child_process'
import { expect, signInAs, test } from './support'
import { atTheStore, button, visit, words } from './support/gate'
import type { People, Person } from './support/people'
import { field, tap, unique } from './support/together'

async function schedule(people: People, { startsIn = 5 * MINUTE, capacity = 10 } = {}) {
  const [admin, host] = [await people.signIn('admin'), await people.signIn('expert')]
  const session = await admin.post<AdminLiveSession>('/admin/live-sessions', {
    title: unique('Pricing clinic'),
    topic: 'Self-employment',
    hostId: host.userId,
    startsAt: new Date(Date.now() + startsIn).toISOString(),
    durationMin: 60,
    capacity,
  })
  return { ...session, admin, url: `/live-sessions/${session.id}` }
}

async function openSession(page: Page, person: Person, { title }: { title: string }) {
  await signInAs(page, person)
  await visit(page, 'Live')
  await tap(page, title)
}

async function enter(page: Page, person: Person, session: { title: string }) {
  await openSession(page, person, session)
  await tap(page, 'Register', 'Join')
  await expect(words(page, 'Waiting for the host')).toBeVisible()
}

const chatBox = (page: Page) => field(page, 'Ask or say something')

async function say(page: Page, text: string) {
  await chatBox(page).fill(text)
  await tap(page, 'Send')
  await expect(chatBox(page)).toHaveValue('')
}

const framesShown = (page: Page) =>
  page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames)

test('check 4: a full session says "Session full", and its count stays', async ({ page, people }) => {
  const session = await schedule(people, { capacity: 1 })
  await (await people.member()).put(`${session.url}/registration`)
  await openSession(page, await people.member(), session)

  await tap(page, 'Register')
  await expect(page.getByRole('alert')).toContainText('Session full')
  await expect(words(page, '1 of 1 seats taken')).toBeVisible()
  expect(await session.admin.get(`/admin${session.url}`)).toMatchObject({ seatsTaken: 1 })
})

test('check 5: Join is disabled 11 minutes before the start, and enabled at 9', async ({ page, people }) => {
  const session = await schedule(people, { startsIn: 180 * MINUTE })
  await page.clock.install()
  await openSession(page, await people.member(), session)
  await tap(page, 'Register')
  await button(page, 'Join').waitFor()

  for (const [minutes, enabled] of [
    [-11, false],
    [-9, true],
    [61, false],
  ] as const) {
    await page.clock.setSystemTime(Date.parse(session.startsAt) + minutes * MINUTE)
    await page.clock.runFor(2000)
    await expect(button(page, 'Join')).toBeEnabled({ enabled })
  }
})

test('her seat reminds her in the app, unless she turns that off', async ({ page, people }) => {
  const her = await people.member()
  const [first, second] = [
    await schedule(people, { startsIn: 20 * MINUTE }),
    await schedule(people, { startsIn: 40 * MINUTE }),
  ]
  for (const { url } of [first, second]) await her.put(`${url}/registration`)
  await page.clock.install()
  await signInAs(page, her)
  await visit(page, 'Live')
  await expect(button(page, 'Your next session')).toContainText(first.title)
  await page.clock.fastForward(11 * MINUTE)
  await expect(page.getByRole('alert')).toContainText(first.title)

  await visit(page, 'Account')
  const reminders = page.getByRole('switch', { name: 'Session reminders' })
  await reminders.click()
  await expect(reminders).not.toBeChecked()
  await page.clock.fastForward(20 * MINUTE)
  await visit(page, 'Live')
  expect(await page.getByRole('alert').filter({ hasText: second.title }).count()).toBe(0)
})

test('a dropped chat says Reconnecting, keeps her words and comes back', async ({ page, people, demo }) => {
  await enter(page, await people.member(), await schedule(people))
  await say(page, 'Before the drop')
  await chatBox(page).fill('After the drop')

  await page.route('**/attendance', (route) => route.fulfill({ status: 503 }))
  await demo.restart()
  await expect(words(page, 'Reconnecting')).toBeVisible()
  await expect(button(page, 'Send')).toBeDisabled()

  await page.unroute('**/attendance')
  await button(page, 'Send').click({ timeout: 45_000 })
  await expect(chatBox(page)).toHaveValue('')
  await expect(page.getByRole('log')).toHaveText(/After the drop.*Before the drop$/)
})

test('scenario 7: a refund turns her out of the chat, and she can still give up her seat', async ({
  page,
  people,
}) => {
  const [her, session] = [await people.member(), await schedule(people)]
  await enter(page, her, session)
  await say(page, 'Paid words')
  await atTheStore(her, 'refund')
  await her.post('/subscriptions/refresh')

  await tap(page, 'Close')
  await expect(page.getByText('Paid words')).toHaveCount(0)
  await tap(page, 'Back')
  await tap(page, 'Back', 'My seats', session.title, 'Give up my seat')
  await button(page.getByRole('dialog'), 'Give up my seat').click()
  await expect(words(page, '0 of 10 seats taken')).toBeVisible()
  await tap(page, 'Back')
  await expect(words(page, 'No seats yet')).toBeVisible()
})

const testPicture = `-loglevel error -re -f lavfi -i testsrc=size=320x180:rate=15 -f lavfi -i sine
  -c:v libx264 -preset ultrafast -pix_fmt yuv420p -g 15 -c:a aac
  -f hls -hls_time 1 -hls_start_number_source epoch -method PUT`.split(/\s+/)

test('ffmpeg broadcasts, a member sees it play while two chat, and a visitor gets none of it', async ({
  page,
  people,
  anotherPhone,
}) => {
  test.slow()
  const session = await schedule(people)
  const [second, host] = [await anotherPhone(), await anotherPhone()]
  await enter(page, await people.member({ displayName: 'Amina' }), session)
  await enter(second, await people.member({ displayName: 'Zoë' }), session)

  await signInAs(host, 'expert')
  await host.getByRole('tab', { name: 'More' }).click()
  await tap(host, 'My sessions', session.title, 'Go live')
  const address = await words(host, /\/broadcasts\//).innerText()
  const ffmpeg = spawn('ffmpeg', [...testPicture, address], { stdio: ['ignore', 'ignore', 'inherit'] })

  try {
    await say(page, 'How do I price a <b>first</b> project?')
    await expect(words(second, 'How do I price a <b>first</b> project?')).toBeVisible()
    await say(second, 'I wonder that too')
    await expect(page.getByRole('log')).toContainText(/Zoë.*I wonder that too/)
    // More than the first playlist holds, so later segments are arriving too.
    await expect.poll(() => framesShown(page), { timeout: 60_000 }).toBeGreaterThan(120)

    // She holds a seat and a stream address from when she paid, which is more than any visitor has.
    const lapsed = await people.member()
    await lapsed.put(`${session.url}/registration`)
    const { streamUrl } = await lapsed.post<Attendance>(`${session.url}/attendance`)
    const playlist = await (await fetch(streamUrl)).text()
    const segmentUrl = new URL(playlist.trim().split('\n').at(-1) ?? '', streamUrl).href
    expect((await fetch(segmentUrl)).status).toBe(200)
    await atTheStore(lapsed, 'refund')
    await lapsed.post('/subscriptions/refresh')
    for (const url of [streamUrl, segmentUrl]) expect((await fetch(url)).status).toBe(403)

    const visitor = await people.visitor()
    expect((await visitor.send('POST', `${session.url}/attendance`)).status).toBe(403)
    for (const url of [streamUrl, segmentUrl]) {
      const withoutPass = url.replace(/streams\/[^/]+/, `streams/${session.id}`)
      expect((await visitor.send('GET', withoutPass)).status).toBe(401)
    }
    const socketOpens = ([room, token]: string[]) =>
      new Promise((resolve) => {
        const socket = new WebSocket(`ws://${location.host}/ws/live/${room}`, ['bearer', `${token}`])
        socket.onopen = () => resolve(true)
        socket.onerror = () => resolve(false)
      })
    for (const { token } of [visitor, lapsed])
      expect(await second.evaluate(socketOpens, [session.chatRoomId, token])).toBe(false)

    await tap(host, 'Close')
    await tap(host, 'End')
    await button(host.getByRole('dialog'), 'End').click()
    await expect(words(page, 'This session has ended')).toBeVisible()
  } finally {
    ffmpeg.kill()
  }

  await session.admin.put(`/admin${session.url}/recording`, { recordingKey: 'sample-video.mp4' })
  await tap(page, 'Back', 'Back', 'Past', session.title)
  await expect.poll(() => framesShown(page)).toBeGreaterThan(10)
})
