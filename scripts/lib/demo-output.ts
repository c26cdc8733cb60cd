import type { ChildProcess } from 'node:child_process'
import { setTimeout as pause } from 'node:timers/promises'

/** Records what a demo prints on whichever of its streams are piped. */
export function followDemo(demo: ChildProcess) {
  let output = ''
  let ended = false
  for (const stream of [demo.stdout, demo.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (output += text))
  demo.once('close', () => (ended = true))

  /** The address that follows `label`, once it is printed. */
  async function link(label: 'App' | 'Console') {
    for (;;) {
      const address = output.match(new RegExp(`${label}: +(http\\S+)\\s`))?.[1]
      if (address) return new URL(address)
      if (ended) throw new Error(`The demo ended without printing "${label}:".\n${output}`)
      await pause(50)
    }
  }

  return { link, output: () => output }
}
