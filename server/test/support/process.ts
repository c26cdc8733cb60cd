import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { onTestFinished } from 'vitest'
import { overHttp, peopleOf } from './client'

const cli = fileURLToPath(new URL('../../src/cli.ts', import.meta.url))

function launch(words, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', cli, ...words], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const ended = once(child, 'close').then(([code]) => ({ code, output }))
  const stop = (signal) => (child.kill(signal), ended)
  onTestFinished(() => stop('SIGKILL'))
  return { child, ended, stop, output: () => output }
}

/** Runs a command to its end, and returns `{code, output}`. */
export const runCommand = (words, env = {}) => launch(words, env).ended

/** The server as a process of its own, with real time and real background tasks. */
export async function startProcess(command, env) {
  const running = launch([command], env)
  const origin = await new Promise((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /App: (\S+)\/app\//.exec(running.output())?.[1]
      if (address) resolve(address)
    })
    running.ended.then(({ output }) => reject(new Error(`The server ended:\n${output}`)))
  })
  return { ...running, ...peopleOf(overHttp(origin)), origin }
}
