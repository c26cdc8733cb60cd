import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { dirname, join, resolve } from 'node:path'

type Options = { cwd?: string; env?: NodeJS.ProcessEnv; stdio?: StdioOptions }

const running = new Set<ChildProcess>()
let stopping = false

export function stopAll() {
  stopping = true
  for (const child of running) if (!child.killed) child.kill()
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll)

// npm passes a signal to the shell that it ran us in, and Debian's shell dies without passing it on.
const parent = process.ppid
setInterval(() => process.ppid !== parent && stopAll(), 200).unref()

/** Starts a Node program that stops when this one is told to. */
export function launch(args: string[], { cwd, env, stdio = 'inherit' }: Options = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio })
  running.add(child)
  return child.once('exit', () => running.delete(child))
}

/** Runs a Node program to its end. If it fails or is stopped, this one ends with it. */
export async function run(args: string[], options?: Options) {
  const [code] = await once(launch(args, options), 'exit')
  if (code !== 0 || stopping) process.exit(code ?? 1)
}

/** The file behind a package's command. Running it with Node needs no shell, on Windows either. */
export function tool(name: string, command = name) {
  const load = createRequire(resolve('package.json'))
  const manifest = load.resolve(`${name}/package.json`)
  const { bin } = load(manifest) as { bin: string | Record<string, string> }
  return join(dirname(manifest), typeof bin === 'string' ? bin : bin[command]!)
}

/** Keeps Expo from calling its own servers. */
export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
