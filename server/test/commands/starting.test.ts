import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { ownApp, startApp } from '../support/app'
import { createDatabase, onPostgres, scratchFolder } from '../support/database'
import { startMockGoogle } from '../support/mock-google'
import { startMockPlay } from '../support/mock-play'
import { runCommand, startProcess } from '../support/process'

async function productionSettings() {
  const [database, play, google] = [await createDatabase(), await startMockPlay(), await startMockGoogle()]
  onTestFinished(() => Promise.all([database.drop(), play.close(), google.close()]))
  return { database, google, env: { ...database.env, ...play.env, ...google.env } }
}

test('serve exits at once, naming each missing setting', async () => {
  const { code, output } = await runCommand(['serve'])
  expect(code).toBe(1)
  expect(output.match(/^\w+(?= is missing)/gm)).toEqual([
    'DATABASE_URL',
    'GOOGLE_CLIENT_IDS',
    'PLAY_PACKAGE_NAME',
    'PLAY_PRODUCT_IDS',
    'PLAY_SERVICE_ACCOUNT_FILE',
  ])
})

test('a bad setting or an unknown command gets a message and no stack', async () => {
  expect(await runCommand(['demo'], { PORT: 'eighty' })).toEqual({
    code: 1,
    output: 'PORT must be a number from 0 to 65535\n',
  })
  expect(await runCommand(['dance'])).toMatchObject({ code: 1, output: expect.stringMatching(/^Usage/) })
})

test('the embedded database survives a killed first start, refuses a second process, and keeps her data through SIGKILL', async () => {
  const DATA_DIR = await scratchFolder()
  await mkdir(path.join(DATA_DIR, 'database.unfinished'))
  await writeFile(path.join(DATA_DIR, 'database.unfinished', 'PG_VERSION'), 'torn')

  const first = await startProcess('demo', { DATA_DIR })
  const her = await first.member({ displayName: 'Kept' })
  for (const room of ['courses', 'live-sessions', 'jobs', 'media-items', 'questions', 'posts']) {
    expect((await her.get(`/${room}`)).body.items.length, room).toBeGreaterThanOrEqual(12)
  }
  expect(await runCommand(['demo'], { DATA_DIR })).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another process'),
  })

  await first.stop('SIGKILL')
  const herAgain = await (await startProcess('demo', { DATA_DIR })).signIn(her.idToken)
  expect([(await herAgain.get('/me')).body.displayName, await herAgain.isOpen()]).toEqual(['Kept', true])
})

test.runIf(onPostgres)(
  'four servers can start at once on an empty database, and none has a stand-in',
  async () => {
    const { env, google } = await productionSettings()
    const servers = await Promise.all([1, 2, 3, 4].map(() => startProcess('serve', env)))

    for (const server of servers) {
      expect((await server.stranger.post('/auth/google', { idToken: 'admin' })).status).toBe(401)
      const her = await server.signIn(await google.idToken())
      expect((await her.post('/local-store/purchases', { productId: 'monthly' })).status).toBe(404)
      expect((await her.get('/courses')).body.items).toEqual([])
      expect((await server.stop('SIGTERM')).code).toBe(0)
    }
  },
)

test.runIf(onPostgres)("each command refuses the other's database", async () => {
  const { env, database } = await productionSettings()
  await (await startApp({ mode: 'real', env, database })).close()
  await expect(startApp({ database })).rejects.toThrow('holds real members')

  const demo = await ownApp()
  await expect(startApp({ mode: 'real', env: { ...env, ...demo.env }, database })).rejects.toThrow(
    'belongs to the demo',
  )
})
