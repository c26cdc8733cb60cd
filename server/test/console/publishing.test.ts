import { parse } from 'csv-parse/sync'
import { readdir } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { beforeAll, expect, test, vi } from 'vitest'
import { files } from '../../src/db/schema/files'
import { applications } from '../../src/db/schema/jobs'
import { titlesAt } from '../catalogue/rows'
import { useApp } from '../support/app'

const app = useApp()
let admin, member
beforeAll(async () => void ([admin, member] = [await app.signIn('admin'), await app.member()]))

const upload = (type, bytes = Buffer.from('some frames')) =>
  admin.post('/admin/uploads', bytes, { 'content-type': type })
const lesson = (title) => ({ title, kind: 'text', body: 'Words', minutes: 5 })
const course = { title: 'Sheets', summary: 'Tables', category: 'Data', level: 'beginner' }
const job = { title: 'Clerk', company: 'Acme', description: 'The work', mode: 'remote', type: 'gig' }

test.each([
  ['courses', { ...course, lessons: [lesson('One')] }, 'published'],
  ['jobs', job, 'open'],
  [
    'media-items',
    { kind: 'article', title: 'Rates', topic: 'Money', body: 'Words', minutes: 3 },
    'published',
  ],
])('members see one of the %s only while it is published, and as last edited', async (shelf, input, flag) => {
  const created = await admin.post(`/admin/${shelf}`, { ...input, [flag]: false })
  const address = `/admin/${shelf}/${created.body.id}`
  const edit = async (changes) => admin.put(address, { ...(await admin.get(address)).body, ...changes })
  expect(created.status).toBe(201)
  expect([
    await titlesAt(admin, `/admin/${shelf}?q=${input.title}`),
    await titlesAt(member, `/${shelf}`),
  ]).toEqual([[input.title], []])

  await edit({ [flag]: true, title: 'Edited' })
  expect(await titlesAt(member, `/${shelf}`)).toEqual(['Edited'])
  await edit({ [flag]: false })
  expect(await titlesAt(member, `/${shelf}`)).toEqual([])
  expect((await admin.get(address)).body).toMatchObject({ ...input, title: 'Edited' })
})

test("lessons keep their ids when reordered, and a course cannot be empty or take another's lesson", async () => {
  const { body: saved } = await admin.post('/admin/courses', {
    ...course,
    lessons: ['A', 'B', 'C'].map(lesson),
  })
  const [a, , c] = saved.lessons
  const { body: edited } = await admin.put(`/admin/courses/${saved.id}`, {
    ...saved,
    lessons: [c, lesson('New'), lesson('Newer'), a],
  })
  expect(edited).toMatchObject({ minutes: 20, lessons: [c, { title: 'New' }, { title: 'Newer' }, a] })

  const stale = await admin.put(`/admin/courses/${saved.id}`, { ...saved, lessons: [a] })
  expect(stale.status).toBe(409)
  expect((await admin.get(`/admin/courses/${saved.id}`)).body).toEqual(edited)

  const refusalOf = async (input) => (await admin.post('/admin/courses', { ...course, ...input })).body.field
  expect(await refusalOf({ published: true, lessons: [] })).toBe('lessons')
  expect(await refusalOf({ lessons: [a] })).toBe('lessons.0.id')
  expect(await refusalOf({ lessons: [{ ...lesson('V'), kind: 'video' }] })).toBe('lessons.0.mediaKey')
})

test('an uploaded file plays for members once published, and must be of the right kind', async () => {
  const { key: mediaKey } = (await upload('audio/mpeg')).body
  const item = { title: 'Talk', topic: 'Work', minutes: 3, mediaKey, published: true }
  expect((await admin.post('/admin/media-items', { ...item, kind: 'video' })).body.message).toContain(
    'not video',
  )
  expect((await member.get(`/media/${mediaKey}`)).status).toBe(404)

  await admin.post('/admin/media-items', { ...item, kind: 'podcast' })
  const { url } = (await member.get(`/media/${mediaKey}`)).body
  expect((await app.stranger.get(new URL(url).pathname)).text).toBe('some frames')
})

test('an upload that is empty, too large, of another type, or meets a full disk leaves nothing behind', async () => {
  const stored = async () => [
    await app.db().$count(files),
    await readdir(`${app.env.DATA_DIR}/media`, { recursive: true }),
  ]
  await upload('video/mp4')
  const before = await stored()

  expect((await upload('video/mp4', Buffer.alloc(0))).status).toBe(400)
  expect((await upload('text/html')).status).toBe(415)
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'video/mp4',
    'content-length': 3e9,
  }
  expect(
    (await app.send('POST', '/admin/uploads', { headers, payload: Readable.from(['start']) })).status,
  ).toBe(413)

  const { files: disk } = app.ctx()
  const save = disk.save
  vi.spyOn(disk, 'save').mockImplementationOnce((key, bytes) =>
    save(
      key,
      (async function* () {
        yield* bytes
        throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
      })(),
    ),
  )
  expect(await upload('video/mp4')).toMatchObject({ status: 507, body: { code: 'storage_full' } })
  expect(await stored()).toEqual(before)
})

test('applications take a status unless withdrawn, and export with no cell that can run as a formula', async () => {
  const { id: jobId } = (await admin.post('/admin/jobs', job)).body
  const notes = ['=1+1', '+1', '-1', '@SUM(A1)', 'a;=1+1', ...Array(40).fill('Zoë said "hi",\nand left')]
  const profile = { displayName: '=cmd', country: 'NG', headline: '', skills: ['Excel', 'Sales'] }
  const rows = notes.map((coverNote, index) => ({
    jobId,
    coverNote,
    profile,
    createdAt: app.clock.in(index),
  }))
  const [first, second] = await app
    .db()
    .insert(applications)
    .values(rows.with(1, { ...rows[1], status: 'withdrawn' }))
    .returning()

  const setStatus = async ({ id }, status) =>
    (await admin.put(`/admin/applications/${id}/status`, { status })).status
  expect([
    await setStatus(first, 'hired'),
    await setStatus(first, 'withdrawn'),
    await setStatus(second, 'viewed'),
  ]).toEqual([200, 400, 409])
  expect((await admin.get('/admin/jobs')).body.items.find(({ id }) => id === jobId).applicationCount).toBe(45)

  const exported = parse((await admin.get(`/admin/jobs/${jobId}/applications.csv`)).bytes, {
    bom: true,
    columns: true,
  })
  expect(exported[0]).toMatchObject({ status: 'hired', displayName: "'=cmd", skills: 'Excel, Sales' })
  expect(exported.map((row) => row.coverNote)).toEqual([
    "'=1+1",
    "'+1",
    "'-1",
    "'@SUM(A1)",
    'a; =1+1',
    ...notes.slice(5),
  ])
})
