import { after, HOUR, MINUTE, SECOND } from '@wlj/contract/time'
import { SignJWT } from 'jose'
import { createPrivateKey } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { z } from 'zod'
import type { Clock } from '../../core/clock'
import { SetupError } from '../../core/errors'
import { StoreError } from '../../gate/store'
import { exchange } from './http'

const KeyFile = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
})

const Grant = z.object({ access_token: z.string(), expires_in: z.number().default(3600) })

async function readKeyFile(file: string) {
  try {
    return KeyFile.parse(JSON.parse(await readFile(file, 'utf8')))
  } catch (error) {
    // A parser's own message could quote the key.
    const problem = (error as NodeJS.ErrnoException).syscall
      ? 'cannot be read'
      : "is not a service account's JSON key"
    throw new SetupError(
      `PLAY_SERVICE_ACCOUNT_FILE (${file}) ${problem}. Download a JSON key for the service account from Google Cloud.`,
    )
  }
}

/** Trades the service account's key for access tokens, and keeps one until shortly before it expires. */
export async function loadServiceAccount(file: string, clock: Clock) {
  const key = await readKeyFile(file)
  let held: { token: string; renewAt: Date } | undefined
  let renewal: Promise<string> | undefined

  async function renew(signal: AbortSignal) {
    const now = clock.now()
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(key.client_email)
      .setAudience(key.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(after(now, HOUR))
      .sign(key.private_key)
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion })
    const answer = await exchange(key.token_uri, { method: 'POST', body, signal })

    const grant = Grant.safeParse(answer.body).data
    if (!grant) {
      throw [400, 401, 403].includes(answer.status)
        ? new StoreError('misconfigured', "Google refuses our service account's key")
        : new StoreError('unreachable', `Google's token service answered with status ${answer.status}`)
    }
    held = { token: grant.access_token, renewAt: after(now, grant.expires_in * SECOND - 5 * MINUTE) }
    return held.token
  }

  return {
    /** `refused` is a token that Play has just turned down, and is not handed out again. */
    async accessToken(signal: AbortSignal, refused?: string) {
      if (held && held.token !== refused && clock.now() < held.renewAt) return held.token
      return (renewal ??= renew(signal).finally(() => (renewal = undefined)))
    },
  }
}
