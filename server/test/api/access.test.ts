import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { createApi } from '../../src/api/server'
import { users } from '../../src/db/schema/accounts'
import { jobs } from '../../src/db/schema/jobs'
import { useApp } from '../support/app'
import { onPostgres } from '../support/database'
import { operationsOf } from '../support/operations'

const app = useApp()

test.each([
  [{}, 'declares no access level'],
  [{ config: { access: 'signed' } }, 'needs a purpose'],
  [{ config: { access: 'preview' }, schema: { response: { 200: z.object({}) } } }, 'gated() schema'],
])('the server does not start with a route like %j', async (options, problem) => {
  await expect(createApi(app.ctx(), [(api) => void api.get('/new', options, () => ({}))])).rejects.toThrow(
    problem,
  )
})

test('only these operations are open to strangers, and only staff reach the staff paths', async () => {
  const operations = await operationsOf(app)
  const open = operations.filter(
    ({ access, path }) => access === 'public' && !path.startsWith('/local-store/'),
  )
  expect(open.map(({ method, path }) => `${method} ${path}`).toSorted()).toEqual([
    'GET /app-settings',
    'GET /health',
    'GET /openapi.json',
    'POST /auth/google',
    'POST /auth/link',
  ])
  for (const { path, access } of operations) {
    expect(access, path).toEqual(/^\/(admin|expert)\//.exec(path)?.[1] ?? expect.any(String))
  }
})

test('access is checked before input is read', async () => {
  const { status } = await app.stranger.put('/me/profile', '{', { 'content-type': 'application/json' })
  expect(status).toBe(401)
  expect((await app.stranger.call('HEAD')('/jobs')).status).toBe(401)
})

test('a change of role or standing counts from her next request', async () => {
  const her = await app.signIn()
  const set = (fields) => app.db().update(users).set(fields).where(eq(users.id, her.id))

  await set({ role: 'expert' })
  expect(await her.isOpen()).toBe(true)
  await set({ role: 'member' })
  expect(await her.isOpen()).toBe(false)
  await set({ suspendedAt: app.clock.now() })
  expect([(await her.get('/jobs')).body.code, (await her.get('/me')).status]).toEqual([
    'account_suspended',
    200,
  ])
})

test('requests that share a read of the gate each get their own verdict', async () => {
  const people = [await app.member(), await app.signIn(), await app.member(), await app.signIn()]
  const verdicts = await Promise.all([...people, ...people].map((her) => her.isOpen()))
  expect(verdicts).toEqual([true, false, true, false, true, false, true, false])
})

test('a cached page gives way to any change of the catalogue, at the next request', async () => {
  const her = await app.member()
  const titles = async () => (await her.get('/jobs')).body.items.map(({ title }) => title)
  const job = { company: 'C', description: 'D', mode: 'remote', type: 'gig', flexible: true, currency: 'USD' }

  expect(await titles()).toEqual([])
  await app
    .db()
    .insert(jobs)
    .values({ ...job, title: 'First', createdAt: app.clock.now() })
  expect(await titles()).toEqual(['First'])
  await app.db().update(jobs).set({ title: 'Renamed' })
  expect([await titles(), await titles()]).toEqual([['Renamed'], ['Renamed']])
})

test.runIf(onPostgres)('a refund stored through one server locks her next request on another', async () => {
  const her = await app.member()
  const herElsewhere = await (await app.sibling()).signIn(her.idToken)
  expect([await herElsewhere.isOpen(), await herElsewhere.isOpen()]).toEqual([true, true])

  await her.manage('refund')
  expect(await herElsewhere.isOpen()).toBe(false)
})
