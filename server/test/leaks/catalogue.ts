import { jobs } from '../../src/db/schema/jobs'
import { courses, lessons } from '../../src/db/schema/learn'
import { mediaItems } from '../../src/db/schema/media'
import { anApplication } from '../catalogue/rows'
import { ok } from '../community/doings'

export async function plantCatalogue({ insert, marker, now, lapsed, askFor }) {
  const shown = { title: 'Shown', minutes: 5, createdAt: now }
  const course = await insert(courses, {
    ...shown,
    summary: 'Shown',
    category: 'Data',
    level: 'beginner',
    published: true,
  })
  const lesson = await insert(lessons, {
    ...shown,
    courseId: course.id,
    order: 0,
    kind: 'video',
    body: marker,
    mediaKey: marker,
  })
  const terms = { mode: 'remote', type: 'gig', flexible: true, currency: 'USD' }
  const job = await insert(jobs, { ...shown, ...terms, company: marker, description: marker })
  const item = await insert(mediaItems, {
    ...shown,
    kind: 'podcast',
    topic: 'Money',
    body: marker,
    mediaKey: marker,
    publishedAt: now,
  })

  // What stays hers must not carry the paid fields of what it points to.
  await ok(lapsed.put(`/lessons/${lesson.id}/completion`))
  await ok(lapsed.put(`/media-items/${item.id}/saved`))
  askFor((await ok(lapsed.post(`/jobs/${job.id}/applications`, anApplication()))).id)
}
