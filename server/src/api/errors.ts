import { errorStatus, type ErrorBody } from '@wlj/contract/errors'
import { SECOND } from '@wlj/contract/time'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { Context } from '../core/context'
import { invalidField, Refusal } from '../core/errors'
import { isDatabaseFault } from '../db/database'

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error

  const [issue] = error.validation ?? []
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body')
    return invalidField(field, issue.message ?? 'Not valid')
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large', `body: Send at most ${request.routeOptions.bodyLimit} bytes`, {
      field: 'body',
    })
  }
  if (error.statusCode === 415) {
    return new Refusal('unsupported_type', 'content-type: This route does not take that type', {
      field: 'content-type',
    })
  }
  if (error.statusCode === 404 || error.statusCode === 403) return nothingHere()
  if (error.statusCode && error.statusCode < 500) {
    return error.code?.startsWith('FST_ERR_CTP')
      ? invalidField('body', error.message)
      : invalidField('url', 'Not valid')
  }
  if (error.code === 'ENOSPC') return new Refusal('storage_full', 'The server has no room for this file.')
  if (isDatabaseFault(error)) return new Refusal('unavailable', 'We cannot answer just now. Try again soon.')
  return new Refusal('internal', 'Something went wrong on our side.')
}

export const nothingHere = () => new Refusal('not_found', 'There is nothing at this address.')

/** Turns whatever was thrown into `{code, message}`. */
export const answerError =
  ({ clock, log }: Context) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const { code, message, details } = toRefusal(error, request)
    const status = errorStatus[code]
    // The route's pattern is logged and its URL is not: that can hold a pass, or what she searched for.
    if (status >= 500 && !(error instanceof Refusal)) {
      log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'A request failed')
    }
    if (details.resetAt) {
      reply.header('retry-after', Math.ceil((details.resetAt.getTime() - clock.now().getTime()) / SECOND))
    }
    const body: ErrorBody = { code, message, field: details.field, resetAt: details.resetAt?.toISOString() }
    // As text, so that it passes by the hooks and schemas that are meant for the route's own answer.
    return reply.code(status).type('application/json; charset=utf-8').send(JSON.stringify(body))
  }
