import { randomUUID } from 'node:crypto'
import type { Login, ProfileInput } from '@wlj/contract/account'
import type { Purchase } from '@wlj/contract/subscription'

/** Calls to the API with one bearer token. */
function client(serverUrl: string, token?: string) {
  /** The raw response, whatever its status. */
  const send = (method: string, path: string, body?: unknown) =>
    fetch(new URL(path, serverUrl), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    })

  /** The parsed answer. A refusal throws. */
  const call =
    (method: string) =>
    async <Answer = Record<string, unknown>>(path: string, body?: unknown) => {
      const response = await send(method, path, body)
      const text = await response.text()
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
      return (text ? JSON.parse(text) : undefined) as Answer
    }

  return {
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  }
}

export function peopleOf(serverUrl: string) {
  /** `demoIdTokens` are the ready-made people. By default, someone new with no profile. */
  async function signIn(idToken = `visitor-${randomUUID()}`) {
    const login = await client(serverUrl).post<Login>('/auth/google', { idToken })
    return { ...login, idToken, ...client(serverUrl, login.token) }
  }

  /** Someone new who has finished Profile setup and bought nothing. */
  async function visitor(profile: Partial<ProfileInput> = {}) {
    const person = await signIn()
    await person.put('/me/profile', {
      displayName: 'Test member',
      country: 'KE',
      womanConfirmed: true,
      ...profile,
    })
    return person
  }

  /** Someone new with a monthly subscription. */
  async function member(profile?: Partial<ProfileInput>) {
    const person = await visitor(profile)
    const { purchaseToken } = await person.post<Purchase>('/local-store/purchases', { productId: 'monthly' })
    await person.post('/subscriptions/verify', { purchaseToken })
    return { ...person, purchaseToken }
  }

  return { signIn, visitor, member }
}
export type People = ReturnType<typeof peopleOf>
export type Person = Awaited<ReturnType<People['signIn']>>
