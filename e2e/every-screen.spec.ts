import type { Page } from '@playwright/test'
import type { CourseOutline } from '@wlj/contract/learn'
import type { AdminLiveSession } from '@wlj/contract/live'
import { MINUTE } from '@wlj/contract/time'
import { signInAs, test } from './support'
import {
  atTheStore,
  button,
  firstItemIn,
  previews,
  returnToApp,
  roomNames,
  statusOf,
  visit,
  words,
} from './support/gate'
import { inspect } from './support/inspect'
import { cardOf, choosePhotos, draftCard, field, tap, unique } from './support/together'

test.describe.configure({ mode: 'parallel', timeout: 180_000 })
test.use({ contextOptions: { reducedMotion: 'reduce' } })

/** Each step names a screen, then the buttons that lead to it from the one before. */
async function walk(page: Page, ...steps: [screen: string, ...taps: (string | RegExp)[]][]) {
  for (const [screen, ...taps] of steps) {
    await tap(page, ...taps)
    await inspect(page, screen)
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`accessible and within 320 points, in ${colorScheme} mode`, () => {
    test.use({ colorScheme })

    test('a visitor’s screens', async ({ page, people }) => {
      await page.goto('/app/')
      await button(page, /new visitor/).waitFor()
      await inspect(page, 'welcome')
      await signInAs(page, await people.signIn())
      await walk(page, ['profile-setup', 'Save and continue'])
      await walk(page, ['country', 'Country'])
      await tap(page, 'Close', 'Sign out')

      await signInAs(page, await people.visitor())
      for (const room of roomNames) {
        await visit(page, room)
        await previews(page).first().waitFor()
        await inspect(page, `locked-${room}`)
      }
      await tap(page, 'See plans')
      await button(page, 'Subscribe').waitFor()
      await inspect(page, 'paywall')
    })

    test('a member’s Learn, Jobs and Media', async ({ page, people }) => {
      const her = await people.member()
      const course = 'Win your first freelance client'
      const { items } = await her.get<{ items: { id: string }[] }>(`/courses?q=${course}`)
      const { lessons } = await her.get<CourseOutline>(`/courses/${items[0]?.id}`)
      for (const { id } of lessons.slice(0, -1)) await her.put(`/lessons/${id}/completion`)
      await signInAs(page, her)
      await page.getByRole('group', { name: 'In progress' }).waitFor()
      await walk(
        page,
        ['learn'],
        ['my-courses', 'My courses'],
        ['course', course],
        ['video-lesson', /A proposal in five lines/],
        ['lesson', 'Back', 'Continue'],
        ['certificate', 'Finish lesson'],
      )

      await page.reload()
      await visit(page, 'Jobs')
      const job = await firstItemIn('Jobs', her)
      await walk(page, ['jobs'], ['job-filter', 'Skill'], ['job', 'Close', job], ['apply', 'Apply'])
      await field(page, 'Cover note').fill('I have done this work for three years.')
      await walk(page, ['my-applications', 'Submit'], ['application', `${job}, Submitted`])

      await page.reload()
      await visit(page, 'Media')
      await inspect(page, 'media')
      for (const [kind, shelf] of Object.entries({
        article: 'Articles',
        podcast: 'Podcasts',
        video: 'Videos',
      })) {
        const shelved = await her.get<{ items: [{ title: string }] }>(`/media-items?kind=${kind}`)
        await walk(page, [kind, shelf, shelved.items[0].title])
        // The video is last, and fills the screen.
        if (kind !== 'video') await tap(page, 'Back')
      }
    })

    test('a member’s Questions, Community and Account', async ({ page, people }) => {
      const her = await people.member({ displayName: 'Amina Yusuf' })
      const question = await firstItemIn('Questions', her)
      await signInAs(page, her)
      await page.getByRole('tab', { name: 'More' }).click()
      await walk(page, ['more'], ['questions', 'Questions'], ['question', question], ['ask', 'Back', 'Ask'])
      const title = unique('How do I ask for a raise?')
      await field(page, 'Title').fill(title)
      await tap(page, 'Health', 'Send question')
      await walk(page, ['own-question', title])

      await page.reload()
      await visit(page, 'Community')
      await walk(page, ['community'], ['compose', 'New post'])
      const text = unique('My shop opens on Monday')
      await field(page, 'Your post').fill(text)
      await tap(page, 'Business', 'Publish')
      await button(cardOf(page, text), '0 comments').click()
      await field(page, 'Add a comment').fill('Come and say hello')
      await tap(page, 'Send comment')
      await button(page, 'Comment options').waitFor()
      await walk(page, ['post'], ['edit-comment', 'Comment options', 'Edit'])
      await walk(page, ['menu', 'Back', 'Post options'], ['edit-post', 'Edit'])

      await page.reload()
      await visit(page, 'Account')
      await walk(
        page,
        ['account'],
        ['edit-profile', 'Edit profile'],
        ['blocked', 'Back', 'Blocked people'],
        ['deletion', 'Back', 'Request data deletion'],
      )
    })

    test('Live and the expert’s screens', async ({ page, people, anotherPhone }) => {
      const [her, host] = [await people.member(), await people.signIn('expert')]
      await signInAs(page, her)
      await visit(page, 'Live')
      await inspect(page, 'live')
      const { title } = await (
        await people.signIn('admin')
      ).post<AdminLiveSession>('/admin/live-sessions', {
        title: unique('Pricing clinic'),
        topic: 'Self-employment',
        hostId: host.userId,
        startsAt: new Date(Date.now() + 5 * MINUTE).toISOString(),
        durationMin: 60,
        capacity: 10,
      })
      await page.reload()
      await visit(page, 'Live')
      await walk(page, ['session', title], ['session-seat', 'Register'], ['live-player', 'Join'])

      const question = unique('What should I charge?')
      await her.post('/questions', { title: question, topic: 'Work' })
      const expert = await anotherPhone({ colorScheme, reducedMotion: 'reduce' })
      await signInAs(expert, host)
      await expert.getByRole('tab', { name: 'More' }).click()
      await walk(expert, ['expert-more'], ['expert-sessions', 'My sessions'], ['expert-session', title])
      await tap(expert, 'Go live')
      await expert.getByRole('dialog').waitFor()
      await walk(
        expert,
        ['expert-address'],
        ['expert-on-air', 'Close'],
        ['expert-inbox', 'Back', 'Back', 'Expert inbox'],
        ['expert-answer', question, 'Claim'],
      )
    })

    test('a payment that fails, is held or is pending', async ({ page, people }) => {
      const her = await people.member()
      await signInAs(page, her)
      const states = { decline: 'Your last payment failed', hold: 'Your subscription is on hold' }
      for (const [event, says] of Object.entries(states)) {
        await visit(page, 'Learn')
        await atTheStore(her, event)
        await returnToApp(page)
        await words(page, says).waitFor()
        await inspect(page, `${event}-learn`)
        await visit(page, 'Account')
        await inspect(page, `${event}-account`)
      }
      await visit(page, 'Learn')
      await walk(page, ['hold-paywall', /, locked$/])

      await atTheStore(her, 'expire')
      await atTheStore(her, 'next-pending')
      await returnToApp(page)
      await tap(page, 'Subscribe')
      await words(page, 'Waiting for your payment').waitFor()
      await inspect(page, 'pending-paywall')
    })

    test('with nothing found, and with no connection', async ({ page, context, people }) => {
      const her = await people.member()
      const { items } = await her.get<{ items: [{ title: string }] }>('/media-items?kind=video')
      await signInAs(page, her)
      await page.getByPlaceholder('Search courses').fill('zebra')
      await button(page, 'Clear filters').waitFor()
      await inspect(page, 'no-matches')
      await visit(page, 'Media')
      await button(page, items[0].title).waitFor()
      await visit(page, 'Community')
      await walk(page, ['report', 'Post options', 'Report'])
      await tap(page, 'Close')

      await context.setOffline(true)
      await tap(page, 'New post')
      await field(page, 'Your post').fill('Written on the bus')
      await choosePhotos(page, 2)
      await button(page, 'Remove Photo 2').waitFor()
      await inspect(page, 'offline-compose')
      await tap(page, 'Publish')
      await draftCard(page).waitFor()
      await inspect(page, 'offline-draft')
      await visit(page, 'Jobs')
      await inspect(page, 'offline-never-loaded')
      await visit(page, 'Media')
      await walk(page, ['offline-list'], ['offline-video', items[0].title])
    })

    test('a lapsed member’s screens and the local store', async ({ page, people }) => {
      const her = await people.member()
      await atTheStore(her, 'expire')
      await her.post('/subscriptions/refresh')
      await signInAs(page, her)
      await previews(page).first().waitFor()
      await walk(page, ['lapsed-learn'], ['lapsed-paywall', /, locked$/])
      await tap(page, 'Close')
      await visit(page, 'Account')
      await walk(page, ['lapsed-account'], ['confirm', 'Sign out'])

      await page.reload()
      await visit(page, 'Account')
      await tap(page, 'Request data deletion')
      await page.getByRole('heading', { name: 'Delete your data' }).waitFor()
      await tap(page, 'Request data deletion', 'Delete my data')
      await signInAs(page, her)
      await page.getByRole('heading', { name: 'Deletion pending' }).waitFor()
      await inspect(page, 'deletion-pending')

      const { storeAccountId } = await statusOf(await people.member())
      await page.goto(`/local-store/manage?account=${storeAccountId}`)
      await inspect(page, 'local-store')
    })
  })
}
