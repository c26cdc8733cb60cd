import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import sharp from 'sharp'
import { expect } from 'vitest'

export async function ok(call) {
  const { status, body, text } = await call
  expect(status, text).toBeLessThan(300)
  return body
}

export const refusalOf = ({ status, body }) => [status, body?.code]

export const idsIn = async (person, path) => (await ok(person.get(path))).items.map(({ id }) => id)

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })

export const sendImage = (her, bytes) => her.post('/uploads', bytes, { 'content-type': 'image/jpeg' })

export const upload = async (her) => (await ok(sendImage(her, await picture().jpeg().toBuffer()))).key

export const aPost = (fields = {}) => ({ kind: 'idea', text: 'I sell honey by the jar', ...fields })
export const post = (her, fields = {}) => ok(her.post('/posts', aPost(fields)))

export const comment = (her, { id }, text = 'Well done') => ok(her.post(`/posts/${id}/comments`, { text }))

export const aQuestion = (fields = {}) => ({
  title: 'How do I ask for a raise?',
  body: 'It has been two years.',
  topic: 'Money',
  ...fields,
})
export const ask = (her, fields = {}) => ok(her.post('/questions', aQuestion(fields)))

export async function answer(expert, { id }, body = 'Name a figure.') {
  await ok(expert.put(`/expert/questions/${id}/claim`))
  return ok(expert.put(`/expert/questions/${id}/answer`, { body }))
}

export const report = (her, targetType, { id }, reason = 'Spam') =>
  her.post('/reports', { targetType, targetId: id, reason })

export const members = (app, count) => Promise.all(Array.from({ length: count }, () => app.member()))

export async function staff(app, role) {
  const person = await app.signIn(randomUUID())
  await app.db().execute(`update users set role = '${role}' where id = '${person.id}'`)
  return person
}

export const isOnDisk = async (app, key) =>
  (await readdir(app.env.DATA_DIR, { recursive: true })).some((file) => file.endsWith(key))

export const pathOf = (url) => new URL(url).pathname
