import { erasureDelay } from '@wlj/contract/deletion'
import { DAY } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { expect, test, vi } from 'vitest'
import { users } from '../../src/db/schema/accounts'
import { applications } from '../../src/db/schema/jobs'
import { chatMessages } from '../../src/db/schema/live'
import { saveFile } from '../../src/services/files/files'
import { addCourse, addJob, addMediaItem } from '../catalogue/rows'
import {
  answer,
  aPost,
  aQuestion,
  ask,
  comment,
  idsIn,
  isOnDisk,
  members,
  ok,
  post,
  refusalOf,
  report,
  staff,
  upload,
} from '../community/doings'
import { schedule } from '../live/support'
import { ownApp } from '../support/app'

const marker = 'zanzibarite'

/** The tables, of any schema, in which some row holds one of these. */
async function tablesHolding(app, secrets) {
  const { rows } = await app
    .db()
    .execute(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    )
  const holding = []
  for (const { name } of rows) {
    const content = JSON.stringify((await app.db().execute(`select whole::text from ${name} as whole`)).rows)
    if (secrets.some((secret) => content.includes(secret))) holding.push(name)
  }
  return { holding, walked: rows.map(({ name }) => name) }
}

async function filesOnDisk(app) {
  const entries = await readdir(path.join(app.env.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  })
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name)
}

async function eraseAfter(app, wait = erasureDelay) {
  app.clock.advance(wait)
  await app.runTask('erasure')
}

/** A member who has used every room, with the marker in all that she wrote. */
async function busyMember(app) {
  const her = await app.member({ displayName: marker, headline: marker, skills: [marker] })
  const friend = await app.member()
  const friends = await post(friend, { imageKeys: [await upload(friend)] })
  const hers = await post(her, { text: marker, imageKeys: [await upload(her)] })
  await upload(her)
  await comment(friend, hers, `Well done, ${marker}`)
  await comment(friend, friends)
  await ok(report(friend, 'comment', await comment(her, friends, marker), marker))
  await comment(her, friends, marker)
  for (const person of [her, friend]) await ok(person.put(`/posts/${friends.id}/like`))
  await ok(report(her, 'post', friends, marker))
  await ok(her.put(`/me/blocks/${(await app.member()).id}`))

  const session = await schedule(app)
  await answer(session.host, await ask(her, { title: marker, body: marker, topic: marker }), `Dear ${marker}`)
  await ok(her.put(`${session.url}/registration`))
  await app
    .db()
    .insert(chatMessages)
    .values({ sessionId: session.id, position: 1, userId: her.id, text: marker, createdAt: app.clock.now() })

  const link = `https://example.test/${marker}`
  const application = {
    coverNote: marker,
    cvUrl: link,
    portfolioUrl: link,
    replyEmail: `${marker}@example.test`,
  }
  await ok(her.post(`/jobs/${(await addJob(app)).id}/applications`, application))
  await ok(her.put(`/lessons/${(await addCourse(app, { lessonCount: 1 })).lessons[0].id}/completion`))
  await ok(her.put(`/media-items/${(await addMediaItem(app)).id}/saved`))
  return { her, friend, friends, session }
}

test('asking ends her logins, takes her words and frees her seat at once', async () => {
  const app = await ownApp()
  const { her, friend, friends, session } = await busyMember(app)
  const otherPhone = await app.signIn(her.idToken)
  const { deletionRequestedAt } = await ok(her.post('/me/deletion'))

  for (const phone of [her, otherPhone]) expect((await phone.get('/me')).status).toBe(401)
  expect((await ok(friend.get('/posts'))).items).toMatchObject([
    { id: friends.id, commentCount: 1, likeCount: 1 },
  ])
  expect((await friend.get(`/posts/${friends.id}/comments`)).text).not.toContain(marker)
  expect(await idsIn(friend, '/questions')).toEqual([])
  expect(await ok(friend.get(session.url))).toMatchObject({ seatsTaken: 0 })

  app.clock.advance(DAY)
  const again = await app.signIn(her.idToken)
  expect(await ok(again.get('/me'))).toMatchObject({ id: her.id, deletionRequestedAt })
  expect(refusalOf(await again.get('/posts'))).toEqual([403, 'deletion_pending'])
  expect(await ok(again.post('/me/deletion'))).toMatchObject({ deletionRequestedAt })
})

test('on day 7 no table and no file holds anything of her', async () => {
  const app = await ownApp({ background: true })
  const { her, friend, friends } = await busyMember(app)
  const [{ email, googleSub, supportCode, storeAccountId }] = await app
    .db()
    .select()
    .from(users)
    .where(eq(users.id, her.id))
  const secrets = [marker, her.id, email, googleSub, supportCode, storeAccountId]
  await ok(her.post('/me/deletion'))
  await app.signIn(her.idToken)

  await eraseAfter(app, erasureDelay - 1)
  expect((await tablesHolding(app, secrets)).holding).toEqual(
    expect.arrayContaining([
      'public.users',
      'public.applications',
      'public.enrollments',
      'public.saved_items',
    ]),
  )
  await eraseAfter(app, 1)

  const { holding, walked } = await tablesHolding(app, secrets)
  expect(walked).toContain('pgboss.job')
  expect(holding).toEqual([])
  expect(await filesOnDisk(app)).toEqual(friends.imageKeys)
  expect(secrets.filter((secret) => app.logged.join().includes(secret))).toEqual([])
  expect(await app.db().select().from(applications)).toMatchObject([{ userId: null, status: 'submitted' }])
  expect(await ok(friend.get(`/posts/${friends.id}`))).toMatchObject({ commentCount: 1, likeCount: 1 })
  expect(await idsIn(await app.signIn('admin'), '/admin/reports')).toEqual([friends.id])
})

test('erasure frees her purchase, and she can start again as someone new', async () => {
  const app = await ownApp()
  const her = await app.member()
  await ok(her.post('/me/deletion'))
  await app.runTask('stop-renewals')
  expect(refusalOf(await (await app.signIn()).verify(her.purchaseToken))).toEqual([409, 'purchase_taken'])

  await eraseAfter(app)
  // The demo's stand-in for Google's own records.
  expect((await tablesHolding(app, [her.purchaseToken])).holding).toEqual(['public.local_purchases'])
  const anew = await app.signIn(her.idToken)
  expect(anew.id).not.toBe(her.id)
  expect(await ok(anew.verify(her.purchaseToken))).toMatchObject({ access: true, reason: 'ending' })
})

test('a disk that fails delays only her erasure, and the next run finishes it', async () => {
  const app = await ownApp()
  const [her, another] = await members(app, 2)
  const { imageKeys } = await post(her, { imageKeys: [await upload(her)] })
  const broken = vi.spyOn(app.ctx().files, 'remove').mockRejectedValue(new Error('The disk is read-only'))
  await ok(her.post('/me/deletion'))
  await ok(another.post('/me/deletion'))

  await expect(eraseAfter(app)).rejects.toThrow('read-only')
  expect(await app.db().select().from(users)).toMatchObject([{ id: her.id }])
  broken.mockRestore()
  await eraseAfter(app, 0)
  expect([await app.db().$count(users), await isOnDisk(app, imageKeys[0])]).toEqual([0, false])
})

test('what she sends while she asks does not outlive the request, and two who leave at once both can', async () => {
  const app = await ownApp()
  const [reader, ...leavers] = await members(app, 5)
  const readers = await post(reader)
  const posted = [readers, ...(await Promise.all(leavers.map((her) => post(her))))]
  for (const her of leavers) for (const one of posted) await comment(her, one)

  const answers = await Promise.all(
    leavers.flatMap((her) => [
      her.post('/posts', aPost()),
      her.post('/me/deletion'),
      her.post('/questions', aQuestion()),
      ...posted.map(({ id }) => her.post(`/posts/${id}/comments`, { text: 'Last words' })),
    ]),
  )
  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  expect((await ok(reader.get('/posts'))).items).toMatchObject([{ id: readers.id, commentCount: 0 }])
  expect(await idsIn(reader, '/questions')).toEqual([])
})

test('the last admin cannot leave, also when two try at once', async () => {
  const app = await ownApp()
  const admins = [await staff(app, 'admin'), await staff(app, 'admin')]
  const tries = await Promise.all(admins.map((admin) => admin.post('/me/deletion')))
  expect(tries.map(({ status }) => status).toSorted()).toEqual([200, 409])
  await ok(admins[tries.findIndex(({ status }) => status === 409)].get('/admin/reports'))
})

test('a suspended member can still ask', async () => {
  const app = await ownApp()
  const her = await app.member()
  await app.db().update(users).set({ suspendedAt: app.clock.now() })
  expect((await ok(her.post('/me/deletion'))).deletionRequestedAt).not.toBeNull()
})

test('an expert’s claims reopen, and her answers and catalogue files stay without her name', async () => {
  const app = await ownApp()
  const [asker, expert] = [await app.member(), await staff(app, 'expert')]
  await ok(expert.put('/me/profile', { displayName: marker, country: 'IN', womanConfirmed: true }))
  const [answered, claimed] = [await ask(asker), await ask(asker)]
  await answer(expert, answered)
  await ok(expert.put(`/expert/questions/${claimed.id}/claim`))
  const { key } = await saveFile(
    app.ctx(),
    { contentType: 'video/mp4', purpose: 'catalogue', uploaderId: expert.id },
    [Buffer.from('film')],
  )

  await ok(expert.post('/me/deletion'))
  expect((await asker.get('/me/questions')).text).not.toContain(marker)
  expect(await ok(asker.get(`/me/questions/${claimed.id}`))).toMatchObject({ state: 'open' })
  await eraseAfter(app)
  expect((await ok(asker.get(`/me/questions/${answered.id}`))).answer).toMatchObject({
    body: 'Name a figure.',
    expertName: null,
  })
  expect(await isOnDisk(app, key)).toBe(true)
})
