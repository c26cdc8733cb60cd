import { beforeAll, expect, test } from 'vitest'
import { ownApp, useApp } from '../support/app'
import { ask, comment, idsIn, isOnDisk, members, ok, pathOf, post, refusalOf, report, upload } from './doings'

const app = useApp()
let admin
beforeAll(async () => void (admin = await app.signIn('admin')))

const queued = async (id) => (await ok(admin.get('/admin/reports'))).items.find((item) => item.id === id)

async function hiddenPost() {
  const [author, ...reporters] = await members(app, 4)
  const posted = await post(author, { imageKeys: [await upload(author)] })
  await Promise.all(reporters.map((her) => ok(report(her, 'post', posted))))
  return { author, reporters, posted }
}

test('one account reporting three times at once hides nothing, and the author cannot help it along', async () => {
  const [author, first, second] = await members(app, 3)
  const posted = await post(author)
  const repeats = await Promise.all([1, 2, 3].map(() => ok(report(first, 'post', posted))))
  await ok(report(second, 'post', posted))

  expect(new Set(repeats.map(({ id }) => id)).size).toBe(1)
  expect(refusalOf(await report(author, 'post', posted))).toEqual([409, 'conflict'])
  expect(await idsIn(second, '/posts')).toContain(posted.id)
  expect(await queued(posted.id)).toMatchObject({ reportCount: 2, hidden: false })
})

test('three accounts hide a post from all but its author, and editing does not bring it back', async () => {
  const { author, reporters, posted } = await hiddenPost()
  const [reader] = reporters
  const path = `/posts/${posted.id}`
  expect(await ok(author.put(path, { text: 'Nicer now' }))).toMatchObject({ state: 'hidden' })

  expect(await idsIn(author, '/posts')).toContain(posted.id)
  expect(await idsIn(reader, '/posts')).not.toContain(posted.id)
  expect(await idsIn(await app.signIn(), '/posts')).not.toContain(posted.id)
  for (const call of [
    reader.get(path),
    reader.get(`${path}/comments`),
    reader.put(`${path}/like`),
    reader.post(`${path}/comments`, { text: 'Hello' }),
    reader.get(`/media/${posted.imageKeys[0]}`),
  ]) {
    expect(refusalOf(await call)).toEqual([404, 'not_found'])
  }
})

test('restoring shows a post again and clears its reports', async () => {
  const { reporters, posted } = await hiddenPost()
  const item = await queued(posted.id)
  expect(item).toMatchObject({ targetType: 'post', hidden: true, reasons: ['Spam', 'Spam', 'Spam'] })
  expect((await app.stranger.get(pathOf(item.images[0].url))).status).toBe(200)

  await ok(admin.post(`/admin/reports/post/${posted.id}/restore`))
  expect(await queued(posted.id)).toBeUndefined()
  await ok(report(reporters[0], 'post', posted))
  expect(await idsIn(reporters[0], '/posts')).toContain(posted.id)
})

test('removing a post takes its images, and it cannot be restored', async () => {
  const { author, posted } = await hiddenPost()
  await ok(admin.post(`/admin/reports/post/${posted.id}/remove`))

  expect(await idsIn(author, '/me/posts')).toEqual([])
  expect(await isOnDisk(app, posted.imageKeys[0])).toBe(false)
  expect(await queued(posted.id)).toBeUndefined()
  expect((await admin.post(`/admin/reports/post/${posted.id}/restore`)).status).toBe(404)
})

test('comments and questions wait for an admin however many report them', async () => {
  const [author, ...reporters] = await members(app, 4)
  const posted = await post(author)
  const commented = await comment(author, posted, 'Buy my coins')
  const asked = await ask(author)
  for (const her of reporters) {
    await ok(report(her, 'comment', commented))
    await ok(report(her, 'question', asked))
  }
  expect(await idsIn(reporters[0], `/posts/${posted.id}/comments`)).toEqual([commented.id])
  expect(await idsIn(reporters[0], '/questions')).toContain(asked.id)
  expect(await queued(commented.id)).toMatchObject({ text: 'Buy my coins', title: null, reportCount: 3 })
  expect(await queued(asked.id)).toMatchObject({
    title: asked.title,
    anonymous: true,
    author: { id: author.id },
  })
  expect(await idsIn(admin, '/admin/reports?targetType=question')).toEqual([asked.id])

  await ok(admin.post(`/admin/reports/comment/${commented.id}/remove`))
  await ok(admin.post(`/admin/reports/question/${asked.id}/remove`))
  expect(await ok(author.get(`/posts/${posted.id}`))).toMatchObject({ commentCount: 0 })
  expect(await idsIn(author, '/me/questions')).toEqual([])
  expect([await queued(commented.id), await queued(asked.id)]).toEqual([undefined, undefined])
})

test('a report must name something of that type which still stands', async () => {
  const [author, reader] = await members(app, 2)
  const posted = await post(author)
  expect(refusalOf(await report(reader, 'question', posted))).toEqual([404, 'not_found'])
  await ok(author.delete(`/posts/${posted.id}`))
  expect(refusalOf(await report(reader, 'post', posted))).toEqual([404, 'not_found'])
})

test('the queue pages through each thing once, longest waiting first', async () => {
  const own = await ownApp()
  const [author, first, second] = await members(own, 3)
  const posted = await post(author)
  const reported = []
  for (let count = 0; count < 25; count++) {
    reported.push(await comment(author, posted))
    await ok(report(first, 'comment', reported.at(-1)))
    own.clock.advance(1)
  }
  for (const one of reported.toReversed()) await ok(report(second, 'comment', one))

  const moderator = await own.signIn('admin')
  const { items, nextCursor } = await ok(moderator.get('/admin/reports'))
  const rest = await idsIn(moderator, `/admin/reports?cursor=${nextCursor}`)
  expect([...items.map(({ id }) => id), ...rest]).toEqual(reported.map(({ id }) => id))
})
