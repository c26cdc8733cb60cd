import type { AddressInfo } from 'node:net'
import { openApp, type App } from '../app'
import { describeError, SetupError } from '../core/errors'
import type { Settings } from '../core/settings'
import type { Mode } from '../db/schema/operations'
import { demoConsoleLink } from '../demo/console-link'

const loopback = ['127.0.0.1', '::1', 'localhost']

/** `demo` and `serve`: listens until told to stop. */
export async function runServer(mode: Mode, settings: Settings) {
  const app = await openApp({ mode, settings })
  stopOnSignal(app)
  // pg-boss does not wait for its own bookkeeping, so a database restart can reject a promise that nobody holds.
  process.on('unhandledRejection', (err) => app.ctx.log.error({ err }, 'A background step failed'))

  const origin = await listen(app, settings)
  if (mode === 'demo') {
    console.log(
      'Women Learning Jobs is running as a demo: stand-in sign-in, sample content, no real payments.',
    )
    if (!loopback.includes(settings.HOST))
      console.log('Anyone who can reach it on this network can sign in as an admin.')
  }
  console.log(`App: ${origin}/app/`)
  if (mode === 'demo') console.log(`Console: ${await demoConsoleLink(app.ctx, origin)}`)
}

async function listen(app: App, { HOST, PORT }: Settings) {
  try {
    await app.api.listen({ host: HOST, port: PORT })
  } catch (error) {
    await app.close()
    throw new SetupError(
      `Cannot listen on ${HOST}:${PORT} (${describeError(error)}). Set another PORT or HOST.`,
    )
  }
  const { port } = app.api.server.address() as AddressInfo
  const host = HOST === '0.0.0.0' || HOST === '::' ? '127.0.0.1' : HOST
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`
}

function stopOnSignal(app: App) {
  let stopping: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= app.close().then(() => process.exit(0))))
  }
}
