import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, RawServerDefault } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { IncomingMessage, ServerResponse } from 'node:http'
import { z } from 'zod'
import type { Context } from '../core/context'
import { invalidField } from '../core/errors'

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** Adds one area's routes. Each declares its access level and schemas, and makes one call. */
export type Routes = (api: Api, ctx: Context) => void | Promise<void>

/** For `response`, with `reply.code(204).send()`. */
export const noContent = { 204: z.undefined() }

/** A full address for one of our paths, as the caller reaches us. */
export function addressOf(request: FastifyRequest, { settings }: Context, path: string) {
  const address = URL.parse(path, settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`)
  if (!address) throw invalidField('host', 'Not a host name')
  return address.href
}
