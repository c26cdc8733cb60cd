import { after, MINUTE } from '@wlj/contract/time'
import type { FastifyRequest } from 'fastify'
import type { Context } from '../core/context'
import type { Right } from '../gate/admit'
import { issuePass } from '../gate/passes'
import { addressOf } from './routes'

export const filePurpose = 'file'

const spareMinutes = 15

/** A URL for the caller alone, which needs her `right` on every use. The caller decides that she may see the file. */
export async function issueFileLink(
  request: FastifyRequest,
  ctx: Context,
  key: string,
  { minutes = 0, right = 'paid' }: { minutes?: number; right?: Right } = {},
) {
  const expiresAt = after(ctx.clock.now(), (minutes + spareMinutes) * MINUTE)
  const { loginHash } = request.viewer
  const pass = await issuePass(ctx, { loginHash, right, purpose: filePurpose, subject: key }, expiresAt)
  return { url: addressOf(request, ctx, `/files/${pass}`), expiresAt }
}
