import { after, MINUTE, SECOND } from '@wlj/contract/time'
import { sql } from 'drizzle-orm'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import path from 'node:path'
import { createRemoteJWKSet } from 'jose'
import { createPlayStore } from '../adapters/play/play-store'
import { systemClock } from '../core/clock'
import { describeError, SetupError } from '../core/errors'
import { createLog } from '../core/log'
import { missingSettings, type Settings } from '../core/settings'
import { connect } from '../db/connect'
import { only } from '../db/database'
import { refuseOtherKind } from '../db/installation'
import { isFinal, orFault, StoreError } from '../gate/store'

/** Says what works, or throws a `SetupError` that names the fix. */
type Examination = (settings: Settings) => Promise<string>

function needs(settings: Settings, prefix: string) {
  const missing = missingSettings(settings, 'real').filter((line) => line.startsWith(prefix))
  if (missing.length > 0) throw new SetupError(missing.join('\n'))
}

const database: Examination = async (settings) => {
  needs(settings, 'DATABASE')
  const connection = await connect(settings, createLog('silent'))
  try {
    const { version, encoding, mayCreate } = only(
      await connection.db
        .select({
          version: sql`current_setting('server_version_num')::int / 10000`.mapWith(Number),
          encoding: sql<string>`current_setting('server_encoding')`,
          mayCreate: sql<boolean>`has_database_privilege(current_database(), 'create')`,
        })
        .from(sql`(select) as one`),
    )
    if (version < 15) throw new SetupError(`This is PostgreSQL ${version}. Upgrade to 15 or newer.`)
    if (encoding !== 'UTF8')
      throw new SetupError(`Its encoding is ${encoding}. Create it with ENCODING 'UTF8'.`)
    if (!mayCreate) throw new SetupError('This user cannot create tables. Make it the owner of the database.')
    await refuseOtherKind(connection.db, 'real')
    return `PostgreSQL ${version} answers`
  } finally {
    await connection.close()
  }
}

const mediaFolder: Examination = async ({ DATA_DIR }) => {
  try {
    await mkdir(DATA_DIR, { recursive: true })
    await rm(await mkdtemp(path.join(DATA_DIR, 'doctor-')), { recursive: true })
    return `${DATA_DIR} can be written`
  } catch (error) {
    throw new SetupError(`${describeError(error)}. Set DATA_DIR to a folder that this user can write.`)
  }
}

const googleKeys: Examination = async (settings) => {
  needs(settings, 'GOOGLE')
  const address = new URL(settings.GOOGLE_JWKS_URL)
  const keys = createRemoteJWKSet(address, { timeoutDuration: 8 * SECOND })
  try {
    await keys.reload()
    return `its keys were fetched (${keys.jwks()?.keys.length})`
  } catch (error) {
    throw new SetupError(
      `Its keys cannot be fetched (${describeError(error)}). Let this server reach ${address.host}.`,
    )
  }
}

const playFixes: [symptom: RegExp, fix: string][] = [
  [/key/, 'Make a new JSON key for it in Google Cloud, and check that the clock of this server is right.'],
  [
    /service account/,
    'Enable the Google Play Android Developer API in its Cloud project, and invite its email in Play Console with the rights to view financial data and to manage orders.',
  ],
  [/package name/, 'Set PLAY_PACKAGE_NAME to an app that has a release in Play Console.'],
  [/quota/, 'Wait a minute, and see what else uses this Cloud project.'],
  [/./, "Let this server reach Google's APIs over HTTPS, and try again."],
]

const googlePlay: Examination = async (settings) => {
  needs(settings, 'PLAY')
  const play = await createPlayStore(settings, systemClock)
  // With working credentials, Play gets as far as saying that it does not know the token.
  const read = await orFault(play.read('doctor'))
  const answer =
    read instanceof StoreError && !isFinal(read.fault)
      ? read
      : await orFault(play.listRefunds(after(systemClock.now(), -MINUTE)))
  if (answer instanceof StoreError) {
    throw new SetupError(
      `${answer.message}. ${playFixes.find(([symptom]) => symptom.test(answer.message))?.[1]}`,
    )
  }
  return 'purchases and refunds can be read'
}

const examinations = {
  Database: database,
  'Media folder': mediaFolder,
  'Google sign-in': googleKeys,
  'Google Play': googlePlay,
}

/** Tries each thing that `serve` depends on. It changes nothing in the database or at Google. */
export async function doctor(settings: Settings) {
  for (const [name, examine] of Object.entries(examinations)) {
    try {
      console.log(`ok    ${name}: ${await examine(settings)}`)
    } catch (error) {
      console.log(`FAIL  ${name}: ${describeError(error).replaceAll('\n', '\n      ')}`)
      process.exitCode = 1
    }
  }
}
