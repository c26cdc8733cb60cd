import { jobs } from '../../src/db/schema/jobs'
import { courses, lessons } from '../../src/db/schema/learn'
import { mediaItems } from '../../src/db/schema/media'

export async function plantCatalogue({ insert, marker, now }) {
  const shown = { title: 'Shown', minutes: 5, createdAt: now }
  const course = await insert(courses, {
    ...shown,
    summary: 'Shown',
    category: 'Data',
    level: 'beginner',
    published: true,
  })
  await insert(lessons, {
    ...shown,
    courseId: course.id,
    order: 0,
    kind: 'video',
    body: marker,
    mediaKey: marker,
  })
  const terms = { mode: 'remote', type: 'gig', flexible: true, currency: 'USD' }
  await insert(jobs, { ...shown, ...terms, company: marker, description: marker })
  await insert(mediaItems, {
    ...shown,
    kind: 'podcast',
    topic: 'Money',
    body: marker,
    mediaKey: marker,
    publishedAt: now,
  })
}
