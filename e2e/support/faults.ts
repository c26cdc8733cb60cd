import type { BrowserContext } from '@playwright/test'
import { demoHost } from './demo'

/** Adds to `faults` each uncaught error, and each call to a host that is not ours. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  function checkHost(address: string) {
    // data: and blob: addresses have no host.
    const { hostname } = new URL(address)
    if (hostname && hostname !== demoHost) faults.push(`Called another host: ${address}`)
  }

  context.on('request', (request) => checkHost(request.url()))
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())))
  // A call that the page's security policy stops never becomes a request, yet a phone would make it.
  context.on('console', (message) => {
    const stopped = message.text().match(/'((?:http|ws)s?:[^']+)'.*Content Security Policy/)?.[1]
    if (stopped) checkHost(stopped)
  })
  context.on('weberror', (thrown) =>
    faults.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`),
  )
}
