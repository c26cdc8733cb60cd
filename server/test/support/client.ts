import { randomUUID } from 'node:crypto'

/** `send(method, url, {headers, payload})` answers `{status, headers, text}`. */
export function clientOf(send, token?) {
  const call =
    (method) =>
    async (url, body?, headers = {}) => {
      const isJson = body !== undefined && typeof body !== 'string' && !Buffer.isBuffer(body)
      const answer = await send(method, url, {
        payload: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      })
      const answersJson = answer.headers['content-type']?.includes('json') && answer.text
      return { ...answer, body: answersJson ? JSON.parse(answer.text) : undefined }
    }
  return { token, call, get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') }
}

/** People who talk to the server through `send`. */
export function peopleOf(send) {
  const stranger = clientOf(send)

  /** `expert` and `admin` are staff; any other string is a visitor of her own. */
  async function signIn(idToken = randomUUID()) {
    const { status, body, text } = await stranger.post('/auth/google', { idToken })
    if (status !== 200) throw new Error(`Sign-in failed: ${text}`)
    const client = clientOf(send, body.token)
    return {
      ...client,
      id: body.userId,
      idToken,
      status: async () => (await client.get('/me/subscription')).body,
      verify: (purchaseToken) => client.post('/subscriptions/verify', { purchaseToken }),
      refresh: () => client.post('/subscriptions/refresh'),
      /** Whether a room gives her its full cards. */
      isOpen: async () => (await client.get('/jobs')).body.locked === false,
      /** Presses a button on the local store's Manage page, and returns to the app. */
      async manage(action) {
        const { storeAccountId } = (await client.get('/me/subscription')).body
        const pressed = await stranger.post(`/local-store/manage/${action}?account=${storeAccountId}`)
        if (pressed.status !== 303) throw new Error(`Manage failed: ${pressed.text}`)
        return (await client.post('/subscriptions/refresh')).body
      },
    }
  }

  /** A new member with a profile, who bought the monthly plan at the local store. */
  async function member(profile = {}) {
    const her = await signIn()
    await her.put('/me/profile', {
      displayName: 'Test member',
      country: 'NG',
      womanConfirmed: true,
      ...profile,
    })
    const { purchaseToken } = (await her.post('/local-store/purchases', { productId: 'monthly' })).body
    await her.verify(purchaseToken)
    return { ...her, purchaseToken }
  }

  return { stranger, signIn, member }
}

export const overHttp =
  (origin) =>
  async (method, url, { headers, payload }) => {
    const response = await fetch(new URL(url, origin), { method, headers, body: payload, redirect: 'manual' })
    const bytes = Buffer.from(await response.arrayBuffer())
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: bytes.toString(),
      bytes,
    }
  }
