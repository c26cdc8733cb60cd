import { errors, jwtVerify, SignJWT } from 'jose'
import type { Context } from '../core/context'
import { Refusal } from '../core/errors'
import type { Right } from './admit'

/**
 * Players and encoders cannot send a bearer token, so their URL carries a pass. It names
 * her login rather than granting anything: her right is read again on every use.
 */
export interface Pass {
  loginHash: string
  right: Right
  /** The kind of route that takes it, such as `file`. */
  purpose: string
  /** The one thing that it opens, such as a media key. */
  subject: string
}

export function issuePass({ signingKey }: Context, { purpose, subject, ...holder }: Pass, expiresAt: Date) {
  return new SignJWT(holder)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .setSubject(subject)
    .setExpirationTime(expiresAt)
    .sign(signingKey)
}

export async function readPass({ signingKey, clock }: Context, text: string, purpose: string): Promise<Pass> {
  try {
    const { payload } = await jwtVerify<Pick<Pass, 'loginHash' | 'right'> & { sub: string }>(
      text,
      signingKey,
      {
        algorithms: ['HS256'],
        audience: purpose,
        currentDate: clock.now(),
      },
    )
    return { loginHash: payload.loginHash, right: payload.right, purpose, subject: payload.sub }
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new Refusal('unauthenticated', 'This link is not valid, or has expired.')
    throw error
  }
}
