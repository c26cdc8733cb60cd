import { readFile, writeFile } from 'node:fs/promises'
import { generateKeyPairSync } from 'node:crypto'
import path from 'node:path'
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest'
import { ownApp } from '../support/app'
import { createDatabase, onPostgres, scratchFolder } from '../support/database'
import { startMockGoogle } from '../support/mock-google'
import { googleError, startMockPlay } from '../support/mock-play'
import { runCommand } from '../support/process'

let play, google, DATA_DIR
beforeEach(
  async () =>
    void ([play, google, DATA_DIR] = [await startMockPlay(), await startMockGoogle(), await scratchFolder()]),
)
afterEach(() => (google.close(), play.close()))

const doctor = (env = {}) => runCommand(['doctor'], { ...play.env, ...google.env, DATA_DIR, ...env })

test.runIf(onPostgres)("passes a sound set-up, and refuses the demo's database", async () => {
  const database = await createDatabase()
  onTestFinished(database.drop)
  const { code, output } = await doctor(database.env)
  expect([code, output.match(/^ok /gm).length]).toEqual([0, 4])

  expect((await doctor((await ownApp()).env)).output).toMatch(/FAIL {2}Database: .* belongs to the demo/)
})

test('names each missing setting', async () => {
  const { code, output } = await doctor({ GOOGLE_CLIENT_IDS: '', PLAY_PRODUCT_IDS: '' })
  expect(code).toBe(1)
  for (const name of ['DATABASE_URL', 'GOOGLE_CLIENT_IDS', 'PLAY_PRODUCT_IDS'])
    expect(output).toContain(`${name} is missing`)
})

test('names the fix for each thing that is down, and prints no password', async () => {
  google.close()
  const closedPort = new URL(google.env.GOOGLE_JWKS_URL).port
  const { output } = await doctor({
    DATABASE_URL: `postgres://app:hunter2@127.0.0.1:${closedPort}/app`,
    DATA_DIR: path.join(play.env.PLAY_SERVICE_ACCOUNT_FILE, 'inside-a-file'),
    PLAY_PACKAGE_NAME: 'example.other',
  })
  expect(output).toMatch(/FAIL {2}Database: .*Check that PostgreSQL is running/)
  expect(output).toMatch(/FAIL {2}Media folder: .*Set DATA_DIR/)
  expect(output).toMatch(/FAIL {2}Google sign-in: .*Let this server reach/)
  expect(output).toMatch(/FAIL {2}Google Play: .*Set PLAY_PACKAGE_NAME/)
  expect(output).not.toContain('hunter2')
})

test('finds a service account that can read purchases but not refunds', async () => {
  play.intercept = (call) => (call.kind === 'refunds' ? googleError(401, 'permissionDenied') : undefined)
  expect((await doctor()).output).toMatch(/Play refuses our service account\. .*view financial data/)
})

test('tells a revoked key from a file that is no key', async () => {
  const file = play.env.PLAY_SERVICE_ACCOUNT_FILE
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const key = {
    ...JSON.parse(await readFile(file, 'utf8')),
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }
  await writeFile(file, JSON.stringify(key))
  expect((await doctor()).output).toContain('Make a new JSON key')

  await writeFile(file, 'secret words')
  const { output } = await doctor()
  expect(output).toContain("is not a service account's JSON key")
  expect(output).not.toContain('secret')
})
