import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { realpath, rm } from 'node:fs/promises'
import net from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { SetupError } from '../core/errors'

export class FolderInUse extends SetupError {}

const succeeds = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  )

async function lockAddress(name: string) {
  if (process.platform === 'linux') return `\0${name}`
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`

  // Elsewhere the socket is a file, which a crash leaves behind with nobody listening.
  const file = path.join(tmpdir(), name)
  const probe = net.connect(file)
  if (!(await succeeds(once(probe, 'connect')))) await rm(file, { force: true })
  probe.destroy()
  return file
}

/** Claims a folder by listening on a socket named after it, which the system frees however we end. */
export async function lockFolder(folder: string) {
  const digest = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex')
  const lock = net.createServer((socket) => socket.destroy()).unref()
  lock.listen(await lockAddress(`wlj-${digest.slice(0, 24)}`))
  if (!(await succeeds(once(lock, 'listening')))) {
    throw new FolderInUse(
      `Another process is using the database in ${folder}. Stop it, or set another DATA_DIR.`,
    )
  }
  return () => new Promise<void>((released) => lock.close(() => released()))
}
