import { createDiskFiles } from './adapters/disk-files'
import { createGoogleIdentity } from './adapters/google-identity'
import { createPlayStore } from './adapters/play/play-store'
import { areas } from './api'
import { createApi } from './api/server'
import { systemClock, type Clock } from './core/clock'
import type { Context } from './core/context'
import { SetupError } from './core/errors'
import { createLog, type Log } from './core/log'
import { missingSettings, type Settings } from './core/settings'
import { connect } from './db/connect'
import { refuseOtherKind, stamp } from './db/installation'
import type { Mode } from './db/schema/operations'
import { createLocalStore } from './demo/local-store/local-store'
import { createLocalRecords } from './demo/local-store/records'
import { localStoreRoutes } from './demo/local-store/routes'
import { prepareDemo } from './demo/prepare'
import { standInIdentity } from './demo/stand-in-identity'
import { createViewerReader } from './gate/viewers'
import { tasks } from './tasks'
import { createRunner } from './tasks/runner'

export interface AppOptions {
  /** The command decides it; no setting can. */
  mode: Mode
  settings: Settings
  clock?: Clock
  log?: Log
  /** Whether this process runs the background tasks. */
  background?: boolean
  /** Whether a demo gets its ready-made people and content. */
  samples?: boolean
}

export type App = Awaited<ReturnType<typeof openApp>>

/** Wires the program together, ready to listen. This is the only place that picks adapters. */
export async function openApp({
  mode,
  settings,
  clock = systemClock,
  log = createLog(settings.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info')),
  background = true,
  samples = true,
}: AppOptions) {
  const missing = missingSettings(settings, mode)
  if (missing.length > 0) throw new SetupError(missing.join('\n'))
  const play = settings.PLAY_PACKAGE_NAME ? await createPlayStore(settings, clock) : undefined

  const connection = await connect(settings, log)
  const { db } = connection
  const runner = createRunner(connection, tasks, log)
  const localRecords = createLocalRecords(db, clock)

  try {
    await refuseOtherKind(db, mode)
    const ctx = await connection.migrate(async () => {
      const { signingKey } = await stamp(db, mode)
      const ctx: Context = {
        mode,
        settings,
        db,
        listen: connection.listen,
        clock,
        log,
        store: play ?? createLocalStore(localRecords),
        files: createDiskFiles(settings.DATA_DIR),
        identity: mode === 'demo' ? standInIdentity : createGoogleIdentity(settings, clock),
        readViewer: createViewerReader(db),
        signingKey: Buffer.from(signingKey, 'hex'),
        wake: runner.wake,
      }
      if (mode === 'demo' && samples) await prepareDemo(ctx)
      if (background) await runner.install()
      return ctx
    })

    const api = await createApi(ctx, play ? areas : [...areas, localStoreRoutes(localRecords)])
    await api.ready()
    if (background) await runner.start(ctx)

    return {
      ctx,
      api,
      /** Finishes the requests and tasks in flight first. */
      async close() {
        await api.close()
        await runner.stop()
        await connection.close()
      },
    }
  } catch (error) {
    await runner.stop()
    await connection.close()
    throw error
  }
}
