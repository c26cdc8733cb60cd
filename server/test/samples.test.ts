import { DAY } from '@wlj/contract/time'
import { desc, eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { comments, posts } from '../src/db/schema/community'
import { jobs } from '../src/db/schema/jobs'
import { courses, lessons } from '../src/db/schema/learn'
import { liveSessions, registrations } from '../src/db/schema/live'
import { useApp } from './support/app'

const app = useApp({ samples: true })

async function listed(room) {
  const member = await app.member()
  return (await member.get(room)).body.items
}

test.each(['/courses', '/live-sessions', '/jobs', '/media-items', '/questions', '/posts'])(
  'the demo lists a dozen or more at %s',
  async (room) => expect((await listed(room)).length).toBeGreaterThanOrEqual(12),
)

test('the counts on sample rows match the rows they count', async () => {
  const db = app.db()
  for (const { id, seatsTaken } of await db.select().from(liveSessions))
    expect(await db.$count(registrations, eq(registrations.sessionId, id))).toBe(seatsTaken)
  for (const { id, commentCount } of await db.select().from(posts))
    expect(await db.$count(comments, eq(comments.postId, id))).toBe(commentCount)

  const [newest] = await db.select().from(courses).orderBy(desc(courses.createdAt))
  const outline = await db.select().from(lessons).where(eq(lessons.courseId, newest.id))
  expect(outline).toHaveLength(4)
  expect(outline.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(newest.minutes)
})

test('a demo opened weeks later moves its samples on, and nothing else', async () => {
  const [{ id: _sampleId, ...sample }] = await app.db().select().from(jobs).orderBy(jobs.deadline)
  const [own] = await app.db().insert(jobs).values(sample).returning()

  app.clock.advance(60 * DAY)
  await app.restart()

  const now = app.clock.now()
  const upcoming = (await listed('/live-sessions')).filter(({ startsAt }) => new Date(startsAt) > now)
  expect(upcoming).toHaveLength(12)
  const passed = (await app.db().select().from(jobs)).filter(
    ({ deadline }) => deadline && new Date(deadline) < now,
  )
  expect(passed).toEqual([own])
})
