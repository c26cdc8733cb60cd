import type { Context } from '../core/context'
import { Refusal } from '../core/errors'
import { keepLoginAlive } from '../services/accounts/logins'
import { currentVerdict } from './status'
import type { Viewer } from './viewers'

/** What a signed-in person must have. */
export type Right = 'account' | 'preview' | 'paid' | 'expert' | 'admin'

export interface Admission {
  viewer: Viewer
  /** Whether paid content is withheld. Asked only for `preview` and `paid`, and otherwise true. */
  locked: boolean
}

export const notSignedIn = () => new Refusal('unauthenticated', 'Sign in to continue.')

/**
 * Lets a login through or refuses it. Requests, signed URLs and open sockets all come here.
 * `evenIfClosed` admits a suspended account, or one that awaits erasure.
 */
export async function admit(
  ctx: Context,
  loginHash: string,
  right: Right,
  evenIfClosed = false,
): Promise<Admission> {
  const viewer = await ctx.readViewer(loginHash)
  if (!viewer || viewer.loginExpiresAt.getTime() <= ctx.clock.now().getTime()) throw notSignedIn()
  keepLoginAlive(ctx, viewer)

  if (viewer.deletionRequestedAt && !evenIfClosed)
    throw new Refusal('deletion_pending', 'This account is being deleted.')
  if (viewer.suspendedAt && !evenIfClosed)
    throw new Refusal('account_suspended', 'This account is suspended.')

  if (right === 'account') return { viewer, locked: true }
  if (right === 'expert' || right === 'admin') {
    if (viewer.role !== right) throw new Refusal('forbidden', `Only ${right}s can do this.`)
    return { viewer, locked: true }
  }

  const { access } = await currentVerdict(ctx, viewer)
  if (right === 'paid' && !access) throw new Refusal('subscription_required', 'This needs a subscription.')
  return { viewer, locked: !access }
}
