import { fileURLToPath } from 'node:url'

const bundled = !import.meta.url.endsWith('.ts')

/** The bundle runs from dist/server/, the source from server/src/core/. */
const locate = (fromBundle: string, fromSource: string) =>
  fileURLToPath(new URL(bundled ? fromBundle : fromSource, import.meta.url))

export const paths = {
  migrations: locate('../migrations', '../../migrations'),
  assets: locate('../assets', '../../assets'),
  app: locate('../app', '../../../dist/app'),
  console: locate('../console', '../../../dist/console'),
}
