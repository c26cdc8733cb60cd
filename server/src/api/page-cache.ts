import { HOUR } from '@wlj/contract/time'
import type { FastifyRequest, onRequestHookHandler, onSendHookHandler } from 'fastify'
import { LRUCache } from 'lru-cache'
import type { Context } from '../core/context'
import type { Api } from './routes'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The answer holds nothing personal, and reads only tables that raise the catalogue's version. */
    cached?: boolean
  }

  interface FastifyRequest {
    /** Set while the answer is still to be cached. */
    cacheKey: string
  }
}

const capacityBytes = 40 * 1024 * 1024

/**
 * Keeps serialised catalogue pages. It sits behind the gate and is keyed by the verdict and by the
 * catalogue's version, both read for this request, so nothing ever has to tell it of a change.
 */
export function cacheCataloguePages(api: Api, { clock }: Context) {
  const pages = new LRUCache<string, Buffer>({
    maxSize: capacityBytes,
    sizeCalculation: (page, key) => page.length + key.length + 300,
  })

  // The hour is in the key because deadlines pass on the hour, with no change to any row.
  const keyOf = ({ viewer, locked, url }: FastifyRequest) =>
    `${viewer.catalogueVersion} ${Math.floor(clock.now().getTime() / HOUR)} ${locked} ${url}`

  const answerFromCache: onRequestHookHandler = (request, reply, next) => {
    const key = keyOf(request)
    const page = pages.get(key)
    if (page) return void reply.type('application/json; charset=utf-8').send(page)
    request.cacheKey = key
    next()
  }

  const keepAnswer: onSendHookHandler = (request, reply, payload, next) => {
    if (!request.cacheKey || reply.statusCode !== 200 || typeof payload !== 'string') return next()
    const page = Buffer.from(payload)
    pages.set(request.cacheKey, page)
    next(null, page)
  }

  api.decorateRequest('cacheKey', '')
  api.addHook('onRoute', (route) => {
    if (!route.config?.cached) return
    route.onRequest = [...[route.onRequest ?? []].flat(), answerFromCache]
    route.onSend = [keepAnswer, ...[route.onSend ?? []].flat()]
  })
}
