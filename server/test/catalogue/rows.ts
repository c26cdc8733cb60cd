import { jobs } from '../../src/db/schema/jobs'
import { courses, lessons } from '../../src/db/schema/learn'
import { mediaItems } from '../../src/db/schema/media'
import { saveFile } from '../../src/services/files/files'

async function insert(app, table, values) {
  const [row] = await app
    .db()
    .insert(table)
    .values({ createdAt: app.clock.now(), ...values })
    .returning()
  return row
}

export const courseFields = {
  title: 'Course',
  summary: 'About it',
  category: 'Data',
  level: 'beginner',
  minutes: 20,
  published: true,
}

export const addLesson = (app, course, values = {}) =>
  insert(app, lessons, {
    courseId: course.id,
    order: 99,
    title: 'Lesson',
    kind: 'text',
    body: 'Words',
    minutes: 5,
    ...values,
  })

export async function addCourse(app, { lessonCount = 0, ...values } = {}) {
  const course = await insert(app, courses, { ...courseFields, ...values })
  const outline = []
  for (let order = 0; order < lessonCount; order++) outline.push(await addLesson(app, course, { order }))
  return { ...course, lessons: outline }
}

export const addJob = (app, values = {}) =>
  insert(app, jobs, {
    title: 'Job',
    company: 'Acme',
    description: 'The work',
    mode: 'remote',
    type: 'gig',
    flexible: true,
    currency: 'USD',
    ...values,
  })

export const addMediaItem = (app, values = {}) =>
  insert(app, mediaItems, {
    kind: 'article',
    title: 'Item',
    topic: 'Money',
    body: 'Words',
    minutes: 5,
    publishedAt: app.clock.now(),
    ...values,
  })

export const addFile = (app, bytes = [Buffer.from('0123456789')]) =>
  saveFile(app.ctx(), { contentType: 'video/mp4', purpose: 'catalogue', uploaderId: null }, bytes)

export const titlesAt = async (person, url) => (await person.get(url)).body.items.map((item) => item.title)

export const anApplication = (fields = {}) => ({
  coverNote: 'I can start on Monday',
  replyEmail: 'her@example.test',
  ...fields,
})
