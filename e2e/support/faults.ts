import type { BrowserContext } from '@playwright/test'
import { demoHost } from './demo'

/** Adds to `faults` each uncaught error, and each call to a host that is not ours. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  function checkHost(call: { url(): string }) {
    // data: and blob: addresses have no host.
    const { hostname, href } = new URL(call.url())
    if (hostname && hostname !== demoHost) faults.push(`Called another host: ${href}`)
  }

  context.on('request', checkHost)
  context.on('page', (page) => page.on('websocket', checkHost))
  context.on('weberror', (thrown) =>
    faults.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`),
  )
}
