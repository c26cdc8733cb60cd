import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createLog } from '../../src/core/log'
import { openEmbedded } from '../../src/db/embedded'

/** Creating an embedded database takes seconds and copying one does not, so tests copy this one. */
export default async function setUp(project) {
  const folder = await mkdtemp(path.join(tmpdir(), 'wlj-test-'))
  project.provide('scratch', folder)
  if (!process.env.TEST_DATABASE_URL) {
    const connection = await openEmbedded(path.join(folder, 'template'), createLog('silent'))
    await connection.migrate(async () => {})
    await connection.close()
  }
  return () => rm(folder, { recursive: true, force: true })
}
