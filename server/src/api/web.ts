import helmet from '@fastify/helmet'
import serveStatic from '@fastify/static'
import path from 'node:path'
import { paths } from '../core/paths'
import type { Api, Routes } from './routes'

const page = { config: { access: 'public' }, schema: { hide: true } } as const

/** Bundlers put a hash of the content in these folders' file names. */
const hashed = /^(_expo\/static|assets)\//

function servePages(api: Api, prefix: string, root: string) {
  api.get(prefix, page, (_request, reply) => reply.redirect(`${prefix}/`))
  api.get<{ Params: { '*': string } }>(`${prefix}/*`, page, (request, reply) => {
    // An address with no file ending is one of the program's own screens.
    const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html'
    reply.header('cache-control', hashed.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
    return reply.sendFile(file, root)
  })
}

/** The app's web build and the console. */
export const webRoutes: Routes = async (api) => {
  await api.register(serveStatic, { serve: false, cacheControl: false })
  await api.register(helmet, {
    // Under any policy, the sign-in window loses its opener on the way back from Google.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  })

  api.get('/', page, (_request, reply) => reply.redirect('/app/'))
  servePages(api, '/app', paths.app)
  servePages(api, '/console', paths.console)
}
