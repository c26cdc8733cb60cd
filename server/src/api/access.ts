import type { FastifyRequest, RouteOptions } from 'fastify'
import { z } from 'zod'
import type { Context } from '../core/context'
import { admit, notSignedIn, type Right } from '../gate/admit'
import { readPass } from '../gate/passes'
import type { Viewer } from '../gate/viewers'
import { hashToken } from '../services/accounts/logins'
import { spend, type RateLimit } from '../services/rate-limits'
import type { Api } from './routes'

export type AccessLevel = 'public' | 'signed' | Right

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route declares one, or the server does not start. */
    access: AccessLevel
    /** For `signed`: the purpose that the pass in the route's `:pass` must have been issued for. */
    purpose?: string
    /** Also admits a suspended account, or one that awaits erasure. */
    evenIfClosed?: boolean
    /** Per account, since many women share a carrier's address; per address on a public route. */
    limit?: RateLimit
  }

  interface FastifyRequest {
    /** Set on all but public routes. */
    viewer: Viewer
    /** On a `preview` route, whether she gets the preview. */
    locked: boolean
    /** On a `signed` route, what the pass opens. */
    passSubject: string
  }
}

/** A browser cannot set a header on a WebSocket, so there the token is the subprotocol after "bearer". */
function bearerToken({ headers }: FastifyRequest) {
  const offered = headers.authorization ?? headers['sec-websocket-protocol'] ?? ''
  const token = /^bearer[ ,]+(\S+)$/i.exec(offered)?.[1]
  if (!token) throw notSignedIn()
  return token
}

function guard(
  ctx: Context,
  { access, purpose = '', evenIfClosed, limit }: NonNullable<RouteOptions['config']>,
) {
  async function admitPassHolder(request: FastifyRequest) {
    const pass = await readPass(ctx, (request.params as { pass: string }).pass, purpose)
    request.passSubject = pass.subject
    return admit(ctx, pass.loginHash, pass.right)
  }

  return async (request: FastifyRequest) => {
    if (access !== 'public') {
      const { viewer, locked } = await (access === 'signed'
        ? admitPassHolder(request)
        : admit(ctx, hashToken(bearerToken(request)), access, evenIfClosed))
      request.viewer = viewer
      request.locked = locked
    }
    if (limit) await spend(ctx, limit, access === 'public' ? request.ip : request.viewer.userId)
  }
}

/** Whatever a preview's handler returns, the verdict picks which half of the schema lets it out. */
async function stampLock(request: FastifyRequest, _reply: unknown, payload: unknown) {
  return { ...(payload as object), locked: request.locked }
}

function declaredAccess({ method, url, config, schema }: RouteOptions) {
  const fault = (problem: string) => new Error(`${method} ${url} ${problem}`)
  if (!config?.access) throw fault('declares no access level')
  if (config.access === 'signed' && !(config.purpose && url.includes(':pass'))) {
    throw fault('is signed, so it needs a purpose and a :pass parameter')
  }
  const answer = (schema?.response as Record<number, unknown> | undefined)?.[200]
  if (
    config.access === 'preview' &&
    !(answer instanceof z.ZodDiscriminatedUnion && answer.def.discriminator === 'locked')
  ) {
    throw fault('is a preview, so its answer must be a gated() schema')
  }
  return config
}

/** Puts the gate in front of every route added from here on, before any input is parsed. */
export function enforceAccess(api: Api, ctx: Context) {
  api.decorateRequest('viewer')
  api.decorateRequest('locked', true)
  api.decorateRequest('passSubject', '')

  api.addHook('onRoute', (route) => {
    const config = declaredAccess(route)
    route.schema = { ...route.schema, 'x-access': config.access } as RouteOptions['schema']
    route.onRequest = [guard(ctx, config), ...[route.onRequest ?? []].flat()]
    if (config.access === 'preview')
      route.preSerialization = [...[route.preSerialization ?? []].flat(), stampLock]
  })
}
