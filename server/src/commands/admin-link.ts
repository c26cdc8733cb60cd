import { linkLifeMinutes } from '@wlj/contract/admin/sign-in'
import { Email } from '@wlj/contract/fields'
import { existsSync } from 'node:fs'
import { systemClock } from '../core/clock'
import { Refusal, SetupError } from '../core/errors'
import { createLog } from '../core/log'
import type { Settings } from '../core/settings'
import { connect } from '../db/connect'
import { FolderInUse } from '../db/folder-lock'
import { readStamp } from '../db/installation'
import { appointAdmin } from '../services/console/roles'
import { issueLink } from '../services/console/sign-in-links'

const changes = { created: 'is a new admin', promoted: 'is now an admin', none: 'is already an admin' }

const notSetUp = () =>
  new SetupError(
    'This database has not been set up. Start the server once, then run this with the same DATABASE_URL or DATA_DIR.',
  )

async function openDatabase(settings: Settings) {
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) throw notSetUp()
  try {
    return await connect(settings, createLog('warn'))
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error
    throw new SetupError(
      `The running demo holds the embedded database in ${settings.DATA_DIR}, and only one process can. ` +
        'Use the "Console:" link that it printed. Or stop it, run this again, start it, and then open the link.',
    )
  }
}

/** `admin-link EMAIL`: the only way to the first admin, since there is no default password. */
export async function printAdminLink(settings: Settings, address: string) {
  const { data: email } = Email.safeParse(address)
  if (!email) throw new SetupError(`"${address}" is not an email address.`)

  const { db, close } = await openDatabase(settings)
  try {
    if (!(await readStamp(db))) throw notSetUp()
    const now = systemClock.now()
    const { userId, change } = await appointAdmin(db, email, now)
    const origin = settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`

    console.log(`${email} ${changes[change]}. This link works once, within ${linkLifeMinutes} minutes.`)
    console.log(`Console: ${await issueLink(db, userId, origin, now)}`)
    if (!settings.PUBLIC_URL) console.log('Set PUBLIC_URL for a link that works from another computer.')
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(error.message) : error
  } finally {
    await close()
  }
}
