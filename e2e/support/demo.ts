import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { followDemo } from '../../scripts/lib/demo-output'

export const demoHost = '127.0.0.1'

const builtCommand = fileURLToPath(new URL('../../dist/server/cli.mjs', import.meta.url))

async function launchDemo(settings: NodeJS.ProcessEnv) {
  // The shell's own settings are left out: its DATABASE_URL could be a database that matters.
  const child = spawn(process.execPath, [builtCommand, 'demo'], {
    env: { PATH: process.env.PATH, ...settings },
  })
  const exited = once(child, 'exit')
  const printed = followDemo(child)
  return {
    ...printed,
    address: await printed.link('App'),
    async stop(signal?: NodeJS.Signals) {
      child.kill(signal)
      await exited
    },
  }
}

/** Starts the built demo on a free port, with data of its own. */
export async function startDemo(extraSettings: NodeJS.ProcessEnv = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'wlj-e2e-'))
  const settings = { HOST: demoHost, DATA_DIR: dataDir, ...extraSettings }
  let current = await launchDemo({ ...settings, PORT: '0' })
  const { origin, port } = current.address

  return {
    url: origin,
    dataDir,
    output: () => current.output(),
    /** The sign-in link that it printed, which works once. */
    consoleLink: async () => (await current.link('Console')).href,
    /** Comes back at the same address with the same data. */
    async restart(signal?: NodeJS.Signals) {
      await current.stop(signal)
      current = await launchDemo({ ...settings, PORT: port })
    },
    async dispose() {
      await current.stop()
      await rm(dataDir, { recursive: true })
    },
  }
}
export type Demo = Awaited<ReturnType<typeof startDemo>>
