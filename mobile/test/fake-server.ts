import type { InternalAxiosRequestConfig } from 'axios'
import { errorStatus, type ErrorCode } from '@wlj/contract/errors'
import { client } from '@/src/services/http'

type Handler = (request: { body: Record<string, unknown>; authorization: unknown }) => unknown

class Refusal {
  constructor(readonly code: ErrorCode) {}
}

export const refuse = (code: ErrorCode) => () => new Refusal(code)
export const unreachable = () => Promise.reject(new Error('Network Error'))

/** Answers the app's calls from `routes`, keyed as `GET /me`, which a test may change as it goes. */
export function fakeServer(routes: Record<string, Handler>) {
  const calls: string[] = []
  client.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`
    calls.push(route)
    const handler = routes[route] ?? refuse('not_found')
    const answer = await handler({
      body: JSON.parse(config.data ?? '{}'),
      authorization: config.headers.Authorization,
    })
    const refused = answer instanceof Refusal
    const data = refused ? { code: answer.code, message: `Refused: ${answer.code}` } : answer
    return { status: refused ? errorStatus[answer.code] : 200, data, statusText: '', headers: {}, config }
  }
  return { routes, calls }
}
