import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser'
import { askGoogleForIdToken } from './google-sign-in'

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone' },
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'com.example.app' } },
}))
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel' },
}))
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes: Uint8Array) => bytes.map(() => Math.random() * 256),
  digestStringAsync: async (_algorithm: string, text: string) => `hash-of-${text}`,
}))

const browser = jest.mocked(openAuthSessionAsync)
const tokenEndpoint = jest.fn()
globalThis.fetch = tokenEndpoint

const asked = () => new URL(browser.mock.lastCall?.[0] ?? '').searchParams

function googleRedirectsWith(query: string, state?: string) {
  browser.mockImplementation(async (_url, redirect) => ({
    type: 'success',
    url: `${redirect}?${query}&state=${state ?? asked().get('state')}`,
  }))
}

const tokenEndpointAnswers = (body: object) =>
  tokenEndpoint.mockResolvedValue({
    headers: { get: () => 'application/json' },
    json: async () => body,
    text: async () => JSON.stringify(body),
  })

test('trades the code for an ID token, proving that this app asked for it', async () => {
  googleRedirectsWith('code=the-code')
  tokenEndpointAnswers({ access_token: 'unused', id_token: 'her-id-token' })
  expect(await askGoogleForIdToken('our-client')).toBe('her-id-token')

  expect(Object.fromEntries(asked())).toMatchObject({
    client_id: 'our-client',
    response_type: 'code',
    scope: 'openid email profile',
    redirect_uri: 'com.example.app:/oauthredirect',
  })
  const sent = new URLSearchParams(tokenEndpoint.mock.lastCall[1].body)
  expect(sent.get('code')).toBe('the-code')
  expect(asked().get('code_challenge')).toBe(`hash-of-${sent.get('code_verifier')}`)
})

test('closing the browser or declining is not an error', async () => {
  browser.mockResolvedValue({ type: WebBrowserResultType.CANCEL })
  expect(await askGoogleForIdToken('our-client')).toBeNull()
  googleRedirectsWith('error=access_denied')
  expect(await askGoogleForIdToken('our-client')).toBeNull()
})

test('an answer to somebody else’s request is refused', async () => {
  googleRedirectsWith('code=the-code', 'not-our-state')
  await expect(askGoogleForIdToken('our-client')).rejects.toThrow()
  expect(tokenEndpoint).not.toHaveBeenCalled()
})

test('a failed trade rejects, so that Welcome can offer Retry', async () => {
  googleRedirectsWith('code=the-code')
  tokenEndpointAnswers({ error: 'invalid_grant' })
  await expect(askGoogleForIdToken('our-client')).rejects.toMatchObject({ code: 'invalid_grant' })
})
