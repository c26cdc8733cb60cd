import { DAY, MINUTE } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { logins } from '../../src/db/schema/accounts'
import { useApp } from '../support/app'

const app = useApp()
const profile = { displayName: 'Amara', country: 'NG', headline: '', skills: [], womanConfirmed: true }

test('the stand-in maps each string to a fixed user, and only two of them to staff', async () => {
  const answers = []
  for (const idToken of ['a', 'a', 'A', 'member', 'expert', 'admin']) {
    answers.push((await app.stranger.post('/auth/google', { idToken })).body)
  }
  expect(new Set(answers.map(({ userId }) => userId)).size).toBe(5)
  expect(answers.map(({ role }) => role)).toEqual(['member', 'member', 'member', 'member', 'expert', 'admin'])
})

test('a login is stored hashed, and signing out ends that one only', async () => {
  const onePhone = await app.signIn()
  const another = await app.signIn(onePhone.idToken)
  expect(JSON.stringify(await app.db().select().from(logins))).not.toContain(onePhone.token)

  expect((await onePhone.delete('/auth/login')).status).toBe(204)
  expect([(await onePhone.get('/me')).status, (await another.get('/me')).status]).toEqual([401, 200])
})

test('a login lasts 30 days from its last use', async () => {
  const [busy, idle] = [await app.signIn(), await app.signIn()]
  app.clock.advance(29 * DAY)
  await busy.get('/me')
  app.clock.advance(DAY)

  await expect.poll(async () => (await busy.get('/me')).status, { timeout: 10_000 }).toBe(200)
  expect((await idle.get('/me')).status).toBe(401)
})

test('a profile is trimmed, counts code points, merges tags by case, and cannot set her role', async () => {
  const her = await app.signIn()
  const displayName = '👩'.repeat(40)
  const typed = {
    displayName: ` ${displayName} `,
    country: 'in',
    skills: ['Excel', ' excel', 'हिन्दी'],
    role: 'admin',
  }
  const { body } = await her.put('/me/profile', { ...profile, ...typed })

  expect(body).toMatchObject({
    displayName,
    country: 'IN',
    skills: ['Excel', 'हिन्दी'],
    role: 'member',
    womanConfirmed: true,
  })
  expect((await her.get('/me')).body).toEqual(body)
})

test.each([
  ['displayName', ' A '],
  ['displayName', 'a'.repeat(41)],
  ['displayName', 'Ama\0ra'],
  ['displayName', 'half a pair \ud83d'],
  ['country', 'ZZ'],
  ['country', 'constructor'],
  ['headline', 'a'.repeat(121)],
  ['skills', Array.from({ length: 16 }, (_, index) => `skill ${index}`)],
  ['skills', [7]],
  ['womanConfirmed', false],
])('a bad %s is refused by name: %j', async (field, value) => {
  const { status, body } = await (await app.signIn()).put('/me/profile', { ...profile, [field]: value })
  expect([status, body.code]).toEqual([400, 'invalid_input'])
  expect(body.message).toMatch(new RegExp(`^${field}`))
})

test('sign-in allows 300 a minute for each address, as our proxy reports it', async () => {
  const signInFrom = async (address) =>
    (await app.stranger.post('/auth/google', { idToken: 'a' }, { 'x-forwarded-for': address })).status
  for (let count = 0; count < 300; count++) expect(await signInFrom('192.0.2.1')).toBe(200)

  expect([await signInFrom('192.0.2.1'), await signInFrom('192.0.2.9, 192.0.2.1')]).toEqual([429, 429])
  expect(await signInFrom('192.0.2.2')).toBe(200)
  app.clock.advance(MINUTE)
  expect(await signInFrom('192.0.2.1')).toBe(200)
})
