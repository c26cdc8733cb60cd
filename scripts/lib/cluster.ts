import { execFile, execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { chmod, mkdtemp, rm } from 'node:fs/promises'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  probe.close()
  return port
}

export const postgresBinaries = () =>
  process.env.PG_BIN ?? execFileSync('pg_config', ['--bindir']).toString().trim()

/** A throwaway PostgreSQL on loopback, from the programs in `binaries`. `flags` go to the server. */
export async function startCluster(binaries: string, flags = '') {
  const folder = await mkdtemp(join(tmpdir(), 'wlj-cluster-'))
  // PostgreSQL refuses to run as root, so its own user must be able to write here.
  const asRoot = process.getuid?.() === 0
  if (asRoot) await chmod(folder, 0o777)

  function run(program: string, ...words: string[]) {
    const [file, args] = [join(binaries, program), ['-D', join(folder, 'data'), ...words]]
    const options = { cwd: folder }
    return asRoot
      ? promisify(execFile)('runuser', ['-u', 'postgres', '--', file, ...args], options)
      : promisify(execFile)(file, args, options)
  }

  const port = await freePort()
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', `-p ${port} -k ${folder} ${flags}`)
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-m', mode)
  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync')
  await start()

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    start,
    stop,
    dispose: () => stop('immediate').finally(() => rm(folder, { recursive: true })),
  }
}
