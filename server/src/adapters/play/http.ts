import { StoreError } from '../../gate/store'

/** One exchange with Google. The body is undefined when it is empty or not JSON. */
export async function exchange(url: string, request: RequestInit) {
  try {
    const response = await fetch(url, request)
    const body: unknown = await response.json().catch(() => undefined)
    return { ok: response.ok, status: response.status, body }
  } catch {
    const timedOut = request.signal?.aborted
    throw new StoreError('unreachable', timedOut ? 'Play did not answer in time' : 'Play cannot be reached')
  }
}
