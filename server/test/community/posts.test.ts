import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { comments, posts } from '../../src/db/schema/community'
import { useApp } from '../support/app'
import { aPost, ask, comment, idsIn, isOnDisk, members, ok, pathOf, post, refusalOf, upload } from './doings'

const app = useApp()

describe('posts', () => {
  test('twenty at once make ten, and deleting one frees no place', async () => {
    const her = await app.member()
    const tries = await Promise.all(Array.from({ length: 20 }, () => her.post('/posts', aPost())))
    const made = tries.filter(({ status }) => status === 200)
    expect(made).toHaveLength(10)
    await ok(her.delete(`/posts/${made[0].body.id}`))
    expect(refusalOf(await her.post('/posts', aPost()))).toEqual([429, 'daily_limit'])
  })

  test('a post whose answer was lost appears once after a retry, and a late retry does not bring it back', async () => {
    const her = await app.member()
    const draft = { clientId: randomUUID(), imageKeys: [await upload(her)] }
    const [first, second] = await Promise.all([post(her, draft), post(her, draft)])
    expect(second.id).toBe(first.id)
    expect(await idsIn(her, '/me/posts')).toEqual([first.id])

    await ok(her.delete(`/posts/${first.id}`))
    expect(await post(her, draft)).toMatchObject({ id: first.id, state: 'deleted' })
    expect(await idsIn(her, '/me/posts')).toEqual([])
  })

  test('deleting takes its words, comments and images, and a URL already issued stops working', async () => {
    const [her, reader] = await members(app, 2)
    const { id, imageKeys } = await post(her, { imageKeys: [await upload(her)] })
    await comment(reader, { id })
    const image = pathOf((await ok(reader.get(`/posts/${id}`))).images[0].url)
    expect([(await app.stranger.get(image)).status, await isOnDisk(app, imageKeys[0])]).toEqual([200, true])

    await ok(her.delete(`/posts/${id}`))
    expect([(await app.stranger.get(image)).status, await isOnDisk(app, imageKeys[0])]).toEqual([404, false])
    expect(await app.db().select().from(posts).where(eq(posts.id, id))).toMatchObject([
      { text: '', imageKeys: [] },
    ])
    expect(await app.db().$count(comments, eq(comments.postId, id))).toBe(0)
    expect((await her.put(`/posts/${id}`, { text: 'Back again' })).status).toBe(404)
  })

  test('nobody edits or deletes what is not hers, not even the post’s author', async () => {
    const [author, reader] = await members(app, 2)
    const posted = await post(author)
    const commented = await comment(reader, posted)
    for (const [her, path] of [
      [reader, `/posts/${posted.id}`],
      [author, `/comments/${commented.id}`],
    ]) {
      expect((await her.put(path, { text: 'Changed' })).status).toBe(404)
      expect((await her.delete(path)).status).toBe(404)
    }
    expect((await ok(author.get(`/posts/${posted.id}/comments`))).items).toMatchObject([
      { text: 'Well done', mine: false },
    ])
  })

  test('a lapse closes other women’s pictures, and leaves her own posts and comments hers to delete', async () => {
    const [her, another] = await members(app, 2)
    const others = await post(another, { imageKeys: [await upload(another)] })
    const hers = await post(her, { imageKeys: [await upload(her)] })
    const commented = await comment(her, others)
    const issued = pathOf((await ok(her.get(`/posts/${others.id}`))).images[0].url)
    await her.manage('expire')

    expect(refusalOf(await app.stranger.get(issued))).toEqual([403, 'subscription_required'])
    const [own] = (await ok(her.get('/me/posts'))).items
    expect((await app.stranger.get(pathOf(own.images[0].url))).status).toBe(200)
    expect(await idsIn(her, '/me/comments')).toEqual([commented.id])
    await ok(her.delete(`/posts/${hers.id}`))
    await ok(her.delete(`/comments/${commented.id}`))
    expect([await idsIn(her, '/me/posts'), await idsIn(her, '/me/comments')]).toEqual([[], []])
  })
})

test('counts stay right when likes, comments and their retries arrive at once', async () => {
  const [author, ...readers] = await members(app, 7)
  const { id } = await post(author)
  const twice = (call) => Promise.all([call(), call()])
  const counts = () => ok(readers[0].get(`/posts/${id}`))

  const written = await Promise.all(
    readers.map(async (her) => {
      const body = { text: 'Lovely', clientId: randomUUID() }
      await twice(() => ok(her.put(`/posts/${id}/like`)))
      return (await twice(() => ok(her.post(`/posts/${id}/comments`, body))))[0]
    }),
  )
  expect(await counts()).toMatchObject({ likeCount: 6, commentCount: 6, liked: true })

  await Promise.all(
    readers.slice(0, 4).map(async (her, index) => {
      await twice(() => ok(her.delete(`/posts/${id}/like`)))
      await twice(() => her.delete(`/comments/${written[index].id}`))
    }),
  )
  expect(await counts()).toMatchObject({ likeCount: 2, commentCount: 2, liked: false })
  expect(await idsIn(author, `/posts/${id}/comments`)).toHaveLength(2)
})

describe('blocking', () => {
  test('hides each from the other, until she lifts it', async () => {
    const [her, pest, bystander] = await members(app, 3)
    const [hers, pests, neutral] = [await post(her), await post(pest), await post(bystander)]
    await comment(pest, neutral)
    await ok(her.put(`/me/blocks/${pest.id}`))
    await ok(her.put(`/me/blocks/${pest.id}`))

    expect(await idsIn(her, '/posts')).not.toContain(pests.id)
    expect(await idsIn(her, `/posts/${neutral.id}/comments`)).toEqual([])
    expect((await pest.post(`/posts/${hers.id}/comments`, { text: 'Still here' })).status).toBe(404)
    expect(await idsIn(bystander, '/posts')).toEqual(expect.arrayContaining([hers.id, pests.id]))
    expect([await idsIn(her, '/me/blocks'), await idsIn(pest, '/me/blocks')]).toEqual([[pest.id], []])

    await ok(pest.delete(`/me/blocks/${her.id}`))
    expect((await pest.get(`/posts/${hers.id}`)).status).toBe(404)
    await ok(her.delete(`/me/blocks/${pest.id}`))
    await ok(her.get(`/posts/${pests.id}`))
  })

  test('never reveals who asked an anonymous question', async () => {
    const [asker, snoop] = await members(app, 2)
    const [anonymous, named] = [await ask(asker), await ask(asker, { anonymous: false })]
    const before = await snoop.get(`/questions/${anonymous.id}`)
    await ok(snoop.put(`/me/blocks/${asker.id}`))

    expect((await snoop.get(`/questions/${anonymous.id}`)).text).toBe(before.text)
    expect(await idsIn(snoop, '/questions')).toEqual([anonymous.id])
    expect((await snoop.get(`/questions/${named.id}`)).status).toBe(404)
  })

  test('refuses herself, and nobody', async () => {
    const her = await app.member()
    expect((await her.put(`/me/blocks/${her.id}`)).status).toBe(409)
    expect((await her.put(`/me/blocks/${randomUUID()}`)).status).toBe(404)
  })
})
