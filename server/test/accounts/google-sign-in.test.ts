import { generateKeyPair, UnsecuredJWT } from 'jose'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { createGoogleIdentity } from '../../src/adapters/google-identity'
import { readSettings } from '../../src/core/settings'
import { useApp } from '../support/app'
import { startMockGoogle } from '../support/mock-google'

const app = useApp()
let google

// `serve` needs PostgreSQL, so the real verifier is put into a demo here. starting.test.ts tries it in `serve`.
const trust = ({ env }) => (app.ctx().identity = createGoogleIdentity(readSettings(env), app.clock))

beforeAll(async () => trust((google = await startMockGoogle())))
afterAll(() => google.close())

const signIn = async (idToken) => app.stranger.post('/auth/google', { idToken: await idToken })

test('her subject identifies her, on any of our clients, and her email does not', async () => {
  const email = { email: 'her@example.test', email_verified: true }
  const her = await app.signIn(await google.idToken({ ...email, name: 'Zoë Ọláolúwa' }))
  const onTheWeb = await signIn(google.idToken({ aud: 'web-client', iss: 'accounts.google.com' }))
  const sameEmail = await signIn(google.idToken({ ...email, sub: '2002', role: 'admin' }))

  expect(onTheWeb.body.userId).toBe(her.id)
  expect(sameEmail.body.userId).not.toBe(her.id)
  expect(sameEmail.body.role).toBe('member')
  expect((await her.get('/me')).body).toMatchObject({
    email: email.email,
    displayName: 'Zoë Ọláolúwa',
    womanConfirmed: false,
  })
})

test('an email that Google has not verified is not kept', async () => {
  const her = await app.signIn(
    await google.idToken({ sub: '3003', email: 'admin@example.test', email_verified: false }),
  )
  expect((await her.get('/me')).body.email).toBeNull()
})

test.each([
  ['for another app', () => google.idToken({ aud: 'their-client' })],
  ['from another issuer', () => google.idToken({ iss: 'https://accounts.example.test' })],
  ['that has expired', () => google.idToken({ exp: Math.floor(app.clock.now() / 1000) - 120 })],
  ['with no expiry', () => google.idToken({ exp: undefined })],
  ['with no subject', () => google.idToken({ sub: undefined })],
  [
    'signed with another key',
    async () => google.idToken({}, { key: (await generateKeyPair('RS256')).privateKey }),
  ],
  ['that names an unknown key', () => google.idToken({}, { header: { kid: 'other' } })],
  [
    'signed with a shared secret',
    () => google.idToken({}, { key: new Uint8Array(32), header: { alg: 'HS256' } }),
  ],
  [
    'with no signature',
    () => new UnsecuredJWT({ iss: 'accounts.google.com', aud: 'web-client', sub: '1' }).encode(),
  ],
  ['that is only a word', () => 'admin'],
])('a token %s is refused', async (_, idToken) => {
  expect(await signIn(idToken())).toMatchObject({ status: 401, body: { code: 'unauthenticated' } })
})

test("when Google's keys cannot be fetched, the fault is ours and not hers", async () => {
  const down = await startMockGoogle()
  down.close()
  trust(down)
  expect((await signIn(down.idToken())).status).toBe(503)
})
