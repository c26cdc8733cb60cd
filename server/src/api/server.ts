import swagger from '@fastify/swagger'
import { ErrorBody } from '@wlj/contract/errors'
import { SECOND } from '@wlj/contract/time'
import Fastify, { errorCodes, LogController, type FastifyBaseLogger } from 'fastify'
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'
import { z } from 'zod'
import type { Context } from '../core/context'
import { enforceAccess } from './access'
import { answerError, nothingHere } from './errors'
import { cacheCataloguePages } from './page-cache'
import type { Api, Routes } from './routes'
import { serializerCompiler } from './serializer'
import { acceptSockets } from './sockets'

const bodyLimit = 64 * 1024

export async function createApi(ctx: Context, areas: Routes[]): Promise<Api> {
  const onError = answerError(ctx)
  const api = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // A URL can hold a pass, or what she searched for.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: ctx.settings.TRUSTED_PROXIES,
    bodyLimit,
    // A request that reaches us while we stop is answered, rather than refused in a shape that is not ours.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: (error, request, reply) => void onError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>()

  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)
  api.setErrorHandler(onError)
  api.setNotFoundHandler(() => Promise.reject(nothingHere()))
  acceptJson(api)
  closePromptly(api)

  api.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff')
    next()
  })
  await acceptSockets(api)
  enforceAccess(api, ctx)
  cacheCataloguePages(api, ctx)
  await publishOpenApi(api)

  // Each area has a scope of its own, so its body parsers and plugins reach no other.
  for (const routes of areas) await api.register(async (scope) => routes(scope as Api, ctx))
  return api
}

/** Left alone, a connection that was busy when we began to stop is kept alive for over a minute. */
function closePromptly(api: Api) {
  api.addHook('preClose', async () => {
    const { server } = api
    if (!server.listening) return
    const sweep = setInterval(() => server.closeIdleConnections(), 100)
    // A video or an upload can take longer than a supervisor will wait.
    const deadline = setTimeout(() => server.closeAllConnections(), 20 * SECOND)
    server.once('close', () => [sweep, deadline].forEach(clearTimeout))
  })
}

/** Many clients name a type on every call, also when they send no body. */
function acceptJson(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error')
  api.removeAllContentTypeParsers()
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  )
  api.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    done(body === '' || request.is404 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  )
}

async function publishOpenApi(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Women Learning Jobs', version: '1' },
      components: { securitySchemes: { login: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { access } = input.route.config ?? {}
      const security = access === 'public' || access === 'signed' ? [] : [{ login: [] }]
      const response = { ...(input.schema.response as object | undefined), default: ErrorBody }
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, security, response } })
    },
  })
  api.get('/openapi.json', { config: { access: 'public' }, schema: { response: { 200: z.unknown() } } }, () =>
    api.swagger(),
  )
}
