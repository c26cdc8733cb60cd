import type { Page } from '@playwright/test'
import type { CourseOutline } from '@wlj/contract/learn'
import type { AdminLiveSession } from '@wlj/contract/live'
import { MINUTE } from '@wlj/contract/time'
import { signInAs, test } from './support'
import { atTheStore, button, firstItemIn, previews, roomNames, statusOf, visit } from './support/gate'
import { inspect } from './support/inspect'
import { cardOf, field, tap, unique } from './support/together'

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
      await tap(page, 'Sign out')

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
        ['lesson', 'Continue'],
        ['certificate', 'Finish lesson'],
      )

      await page.reload()
      await visit(page, 'Jobs')
      const job = await firstItemIn('Jobs', her)
      await walk(page, ['jobs'], ['job', job], ['apply', 'Apply'])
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
      await walk(page, ['session', title], ['live-player', 'Register', 'Join'])

      const question = unique('What should I charge?')
      await her.post('/questions', { title: question, topic: 'Work' })
      const expert = await anotherPhone({ colorScheme, reducedMotion: 'reduce' })
      await signInAs(expert, host)
      await expert.getByRole('tab', { name: 'More' }).click()
      await walk(
        expert,
        ['expert-more'],
        ['expert-sessions', 'My sessions'],
        ['expert-session', title],
        ['expert-inbox', 'Back', 'Back', 'Expert inbox'],
        ['expert-answer', question, 'Claim'],
      )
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
