import { percentOf } from '@wlj/contract/learn'
import { MINUTE } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { courses, lessons } from '../../src/db/schema/learn'
import { ok, refusalOf } from '../community/doings'
import { ownApp, useApp } from '../support/app'
import { onPostgres } from '../support/database'
import { addCourse, addLesson, titlesAt } from './rows'

const app = useApp()

const finish = (her, lesson) => ok(her.put(`/lessons/${lesson.id}/completion`))
const standing = async (her, course) => (await ok(her.get(`/courses/${course.id}/enrollment`))).enrollment
const coursesIn = async (her, state) =>
  (await ok(her.get(`/me/enrollments?state=${state}`))).items.map(({ courseId }) => courseId)
const unpublish = (course) =>
  app.db().update(courses).set({ published: false }).where(eq(courses.id, course.id))
const remove = (lesson) => app.db().delete(lessons).where(eq(lessons.id, lesson.id))

test('progress is lessons done over lessons, and repeating a call changes nothing', async () => {
  const [her, another] = [await app.member(), await app.member()]
  const course = await addCourse(app, { lessonCount: 4 })
  expect(await standing(her, course)).toBeNull()
  const enrolled = await ok(her.put(`/courses/${course.id}/enrollment`))
  expect(enrolled).toMatchObject({ progress: 0, lessonCount: 4, completedAt: null })

  for (const position of [2, 0, 2]) await finish(her, course.lessons[position])
  expect(await ok(her.put(`/courses/${course.id}/enrollment`))).toMatchObject({
    id: enrolled.id,
    progress: 0.5,
    completedLessonIds: [course.lessons[0].id, course.lessons[2].id],
    completedAt: null,
  })
  expect(await coursesIn(her, 'in_progress')).toEqual([course.id])
  expect(await coursesIn(another, 'in_progress')).toEqual([])
  expect(await standing(another, course)).toBeNull()
})

test('the course that she last worked on comes first', async () => {
  const her = await app.member()
  const [one, two] = [await addCourse(app, { lessonCount: 3 }), await addCourse(app, { lessonCount: 3 })]
  for (const lesson of [one.lessons[0], two.lessons[0], one.lessons[1]]) {
    app.clock.advance(MINUTE)
    await finish(her, lesson)
  }
  expect(await coursesIn(her, 'in_progress')).toEqual([one.id, two.id])
})

test('a certificate outlasts added lessons, unpublishing and her lapse', async () => {
  const her = await app.member()
  const course = await addCourse(app, { lessonCount: 1 })
  const completedAt = app.clock.now().toISOString()
  expect(await finish(her, course.lessons[0])).toMatchObject({ progress: 1, completedAt })

  app.clock.advance(MINUTE)
  const added = await addLesson(app, course)
  expect(await standing(her, course)).toMatchObject({ progress: 0.5, completedAt })
  expect(await finish(her, added)).toMatchObject({ progress: 1, completedAt })

  await unpublish(course)
  await her.manage('expire')
  expect(await standing(her, course)).toMatchObject({ completedAt, course: { title: course.title } })
  expect(await coursesIn(her, 'completed')).toEqual([course.id])
  expect(await coursesIn(her, 'in_progress')).toEqual([])
})

test('a removed lesson counts on neither side, and removing her last one finishes the course', async () => {
  const her = await app.member()
  const course = await addCourse(app, { lessonCount: 3 })
  for (const lesson of course.lessons.slice(0, 2)) await finish(her, lesson)
  await remove(course.lessons[0])
  expect(await standing(her, course)).toMatchObject({ progress: 0.5, completedAt: null })
  await remove(course.lessons[2])
  expect(await coursesIn(her, 'completed')).toEqual([course.id])
})

test('a course with no lessons earns nothing', async () => {
  const course = await addCourse(app)
  expect(await ok((await app.member()).put(`/courses/${course.id}/enrollment`))).toMatchObject({
    progress: 0,
    completedAt: null,
  })
})

test('an unpublished course and its lessons are not there', async () => {
  const her = await app.member()
  const course = await addCourse(app, { lessonCount: 2 })
  const lesson = `/lessons/${course.lessons[0].id}`
  await finish(her, course.lessons[0])
  expect(await ok(her.get(lesson))).toMatchObject({ body: 'Words' })

  await unpublish(course)
  const answers = [
    her.get(`/courses/${course.id}`),
    her.put(`/courses/${course.id}/enrollment`),
    her.get(lesson),
    her.put(`${lesson}/completion`),
  ]
  for (const answer of answers) expect(refusalOf(await answer)).toEqual([404, 'not_found'])
  expect(await coursesIn(her, 'in_progress')).toEqual([])
})

test('a visitor sees only the titles of the lessons, in order', async () => {
  const course = await addCourse(app)
  const second = await addLesson(app, course, { order: 1, title: 'Second' })
  const first = await addLesson(app, course, { order: 0, title: 'First' })
  expect((await ok((await app.signIn()).get(`/courses/${course.id}`))).lessons).toEqual([
    { id: first.id, title: 'First' },
    { id: second.id, title: 'Second' },
  ])
})

test('each published category is offered once, and filters whatever its case', async () => {
  const own = await ownApp()
  const her = await own.signIn()
  expect(await ok(her.get('/course-categories'))).toEqual({ categories: [] })
  await addCourse(own, { title: 'A', category: 'Money' })
  await addCourse(own, { title: 'B', category: 'money', level: 'advanced' })
  await addCourse(own, { title: 'C', category: 'Data', level: 'advanced' })
  await addCourse(own, { title: 'D', category: 'Draft', published: false })

  expect(await ok(her.get('/course-categories'))).toEqual({ categories: ['Data', 'Money'] })
  expect((await titlesAt(her, '/courses?category=Money')).toSorted()).toEqual(['A', 'B'])
  expect(await titlesAt(her, '/courses?category=Money&level=advanced')).toEqual(['B'])
})

test.each([
  [0, 0],
  [1 / 3, 33],
  [2 / 3, 67],
  [0.999, 99],
  [1, 100],
])('progress %d shows as %d%%', (progress, percent) => expect(percentOf(progress)).toBe(percent))

test.runIf(onPostgres)('lessons finished at once from two devices all count', async () => {
  const her = await app.member()
  const devices = [her, await (await app.sibling()).signIn(her.idToken)]
  const course = await addCourse(app, { lessonCount: 20 })
  const answers = await Promise.all(
    course.lessons.map((lesson, position) => finish(devices[position % 2], lesson)),
  )
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1)
  expect(answers).toContainEqual(expect.objectContaining({ progress: 1, completedAt: expect.any(String) }))
})
