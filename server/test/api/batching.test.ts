import { expect, test } from 'vitest'
import { batched } from '../../src/db/batching'
import { courses } from '../../src/db/schema/learn'
import { writeCursor } from '../../src/db/paging'
import { courseFields } from '../catalogue/rows'
import { ownApp } from '../support/app'

test('in a rush, each woman gets her own verdict and the page that she asked for', async () => {
  const app = await ownApp()
  const course = (_, age) => ({ ...courseFields, title: `Course ${age}`, createdAt: app.clock.in(-age) })
  const rows = await app
    .db()
    .insert(courses)
    .values(Array.from({ length: 70 }, course))
    .returning()
  const [member, visitor] = [await app.member(), await app.signIn()]

  const answers = await Promise.all(
    rows.map(({ createdAt, id }, age) =>
      [member, visitor, app.stranger][age % 3].get(`/courses?cursor=${writeCursor(createdAt, id)}`),
    ),
  )
  for (const [age, { status, body }] of answers.entries()) {
    if (age % 3 === 2) {
      expect(status).toBe(401)
      continue
    }
    expect(body.locked).toBe(age % 3 === 1)
    expect(body.items.map(({ id }) => id)).toEqual(rows.slice(age + 1, age + 21).map(({ id }) => id))
  }
})

test('queries that hang or fail hold up no later call', async () => {
  const started = []
  const read = batched(10, async ([key]) => {
    started.push(key)
    if (key === 'hangs') await new Promise(() => {})
    if (key === 'fails') throw new Error('Lost')
    return [key]
  })
  for (const count of [1, 2, 3]) {
    void read('hangs')
    await expect.poll(() => started).toHaveLength(count)
  }
  await expect(read('fails')).rejects.toThrow('Lost')
  expect(await read('answers')).toBe('answers')
})
