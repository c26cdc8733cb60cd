import websocket from '@fastify/websocket'
import { SECOND } from '@wlj/contract/time'
import type { Api } from './routes'

const goingAway = 1001

const options = {
  maxPayload: 8 * 1024,
  // A client that never answers a close must not hold up a shutdown, or outstay a lapse.
  closeTimeout: 2 * SECOND,
  // The other subprotocol on offer is her token, which is not to be echoed.
  handleProtocols: (offered: Set<string>) => offered.has('bearer') && 'bearer',
}

/** For the whole server: an upgrade can be asked of any route, and only this plugin's hooks hang up after refusing one. */
export const acceptSockets = (api: Api) =>
  api.register(websocket, {
    options,
    errorHandler: (_error, socket) => socket.close(),
    preClose() {
      api.websocketServer.close()
      for (const socket of api.websocketServer.clients) socket.close(goingAway)
      return Promise.resolve()
    },
  })
