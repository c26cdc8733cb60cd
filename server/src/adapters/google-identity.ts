import { text } from '@wlj/contract/fields'
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose'
import { z } from 'zod'
import type { Clock } from '../core/clock'
import { Refusal } from '../core/errors'
import type { Settings } from '../core/settings'
import type { IdentityProvider } from '../services/accounts/identity'

const Claims = z.object({
  sub: text(1, 255),
  email: text(1, 254).nullable().catch(null),
  email_verified: z.boolean().catch(false),
  name: text(1, 200).nullable().catch(null),
})

const notAccepted = () => new Refusal('unauthenticated', 'Google did not confirm this sign-in. Try again.')

export function createGoogleIdentity(settings: Settings, clock: Clock): IdentityProvider {
  const googleKeys = createRemoteJWKSet(new URL(settings.GOOGLE_JWKS_URL))

  /** Keys that cannot be fetched are our fault, not her token's. */
  const findKey: JWTVerifyGetKey = (header, token) =>
    googleKeys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error
      throw new Refusal('unavailable', 'Google cannot be reached to confirm your sign-in. Try again soon.')
    })

  return {
    async identify(idToken) {
      const { payload } = await jwtVerify(idToken, findKey, {
        algorithms: ['RS256'],
        issuer: ['accounts.google.com', 'https://accounts.google.com'],
        audience: settings.GOOGLE_CLIENT_IDS,
        requiredClaims: ['exp'],
        currentDate: clock.now(),
        clockTolerance: '30s',
      }).catch((error: unknown) => {
        throw error instanceof errors.JOSEError ? notAccepted() : error
      })

      const claims = Claims.safeParse(payload).data
      if (!claims) throw notAccepted()
      return { subject: claims.sub, email: claims.email_verified ? claims.email : null, name: claims.name }
    },
  }
}
