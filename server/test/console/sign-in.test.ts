import { HOUR } from '@wlj/contract/time'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { printAdminLink } from '../../src/commands/admin-link'
import { readSettings } from '../../src/core/settings'
import { signInLinks, users } from '../../src/db/schema/accounts'
import { appointAdmin } from '../../src/services/console/roles'
import { issueLink } from '../../src/services/console/sign-in-links'
import { ownApp, startApp, useApp } from '../support/app'
import { clientOf } from '../support/client'
import { createDatabase, onPostgres } from '../support/database'
import { operationsOf, withParams } from '../support/operations'

const app = useApp()

const tokenIn = (link) => new URL(link).hash.replace('#link=', '')
const redeem = (server, link) => server.stranger.post('/auth/link', { linkToken: tokenIn(link) })

async function linkFor(email) {
  const { userId, change } = await appointAdmin(app.db(), email, app.clock.now())
  return { userId, change, link: await issueLink(app.db(), userId, 'https://wlj.example', app.clock.now()) }
}

describe('a sign-in link', () => {
  test('works once, also when it is opened twice at the same moment, and is stored only as a hash', async () => {
    const { link } = await linkFor('first@wlj.example')
    expect(JSON.stringify(await app.db().select().from(signInLinks))).not.toContain(tokenIn(link))

    const answers = await Promise.all([1, 2, 3, 4].map(() => redeem(app, link)))
    expect(answers.map((answer) => answer.status).toSorted()).toEqual([200, 401, 401, 401])
    const admin = clientOf(app.send, answers.find((answer) => answer.status === 200).body.token)
    expect((await admin.get('/admin/gate')).status).toBe(200)
  })

  test('expires after an hour', async () => {
    const early = await linkFor('late@wlj.example')
    const late = await linkFor('late@wlj.example')
    app.clock.advance(HOUR - 1)
    expect((await redeem(app, early.link)).status).toBe(200)
    app.clock.advance(1)
    expect((await redeem(app, late.link)).body.code).toBe('unauthenticated')
  })

  test('stops working when she is no longer an admin', async () => {
    const { userId, link } = await linkFor('leaver@wlj.example')
    await (await app.signIn('admin')).put(`/admin/members/${userId}/role`, { role: 'member' })
    expect((await redeem(app, link)).status).toBe(401)
  })
})

describe('naming an admin by email', () => {
  test('promotes the account that has the address, in any letter case', async () => {
    const her = await app.signIn('amina')
    expect(await linkFor('Amina@Demo.example')).toMatchObject({ userId: her.id, change: 'promoted' })
    expect(await linkFor('amina@demo.example')).toMatchObject({ userId: her.id, change: 'none' })
  })

  test('does not guess between two accounts with one address', async () => {
    const twin = { email: 'twin@wlj.example', displayName: 'Twin', createdAt: app.clock.now() }
    await app
      .db()
      .insert(users)
      .values(['TWIN1', 'TWIN2'].map((supportCode) => ({ ...twin, supportCode })))
    await expect(linkFor('twin@wlj.example')).rejects.toThrow('2 accounts have the address')
  })
})

describe('admin-link', () => {
  afterEach(() => vi.restoreAllMocks())

  test('prints a link at PUBLIC_URL that signs her in', async () => {
    const database = await createDatabase()
    await (await startApp({ database })).close()
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {})
    await printAdminLink(
      readSettings({ ...database.env, PUBLIC_URL: 'https://wlj.example' }),
      'ada@wlj.example',
    )
    const [link] = printed.mock.calls.join('\n').match(/https:\/\/wlj\.example\/console\/#link=\S+/)

    const server = await startApp({ database })
    expect((await redeem(server, link)).body.role).toBe('admin')
    await server.close()
    await database.drop()
  })

  test('refuses what is no address, and a database that no server has set up', async () => {
    const settings = readSettings({ DATA_DIR: `${app.env.DATA_DIR}/nothing-here` })
    await expect(printAdminLink(settings, 'ada')).rejects.toThrow('not an email address')
    await expect(printAdminLink(settings, 'ada@wlj.example')).rejects.toThrow('Start the server once')
  })

  test.skipIf(onPostgres)('says what to do while the demo holds the embedded database', async () => {
    await expect(printAdminLink(readSettings(app.env), 'ada@wlj.example')).rejects.toThrow(
      /stop it, run this again/,
    )
  })
})

test('every /admin route refuses members and experts', async () => {
  const routes = (await operationsOf(app)).filter(({ path }) => path.startsWith('/admin'))
  expect(routes.length).toBeGreaterThan(5)
  for (const person of [await app.member(), await app.signIn('expert')]) {
    for (const { method, path } of routes) {
      const { status, body } = await person.call(method)(withParams(path, person.id))
      expect([status, body.code], `${method} ${path}`).toEqual([403, 'forbidden'])
    }
  }
})

describe('roles', () => {
  test('a promotion and a suspension take effect on her next request', async () => {
    const admin = await app.signIn('admin')
    const her = await app.signIn()
    await admin.put(`/admin/members/${her.id}/role`, { role: 'expert' })
    expect(await her.status()).toMatchObject({ access: true, reason: 'staff' })

    await admin.put(`/admin/members/${her.id}/suspension`)
    expect((await her.get('/jobs')).body.code).toBe('account_suspended')
    await admin.delete(`/admin/members/${her.id}/suspension`)
    expect(await her.isOpen()).toBe(true)
  })

  test('the last admin can be neither demoted nor suspended', async () => {
    const admin = await (await ownApp()).signIn('admin')
    expect((await admin.put(`/admin/members/${admin.id}/role`, { role: 'expert' })).status).toBe(409)
    expect((await admin.put(`/admin/members/${admin.id}/suspension`)).body.message).toContain('last admin')
    expect((await admin.get('/me')).body).toMatchObject({ role: 'admin', suspendedAt: null })
  })

  test('admins who all remove each other at once leave one', async () => {
    const server = await ownApp()
    const admins = [await server.signIn('admin')]
    for (let round = 0; round < 5; round++) {
      while (admins.length < 6) {
        admins.push(await server.signIn())
        await admins[0].put(`/admin/members/${admins.at(-1).id}/role`, { role: 'admin' })
      }
      await Promise.all(
        admins.map((admin, index) =>
          index % 2
            ? admin.put(`/admin/members/${admin.id}/role`, { role: 'member' })
            : admin.put(`/admin/members/${admin.id}/suspension`),
        ),
      )
      const answers = await Promise.all(admins.map((admin) => admin.get('/admin/members')))
      admins.splice(0, 6, ...admins.filter((_, index) => answers[index].status === 200))
      expect(admins).toHaveLength(1)
    }
  })
})
