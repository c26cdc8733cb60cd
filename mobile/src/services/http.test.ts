import * as SecureStore from 'expo-secure-store'
import { beginLogin, currentLogin, endLogin, loadLogin, useLogin } from '@/src/stores/login'
import { fakeServer, refuse } from '@/test/fake-server'
import { client, http } from './http'

const signIn = (userId: string) => beginLogin({ token: `${userId}-token`, role: 'member', userId })

beforeEach(() => signIn('her'))

test('her login is read back from the secure store at launch, and sent as a bearer token', async () => {
  useLogin.setState({ login: null })
  await loadLogin()
  fakeServer({ 'GET /echo': ({ authorization }) => authorization })
  expect(await http.get('/echo')).toBe('Bearer her-token')
})

test('a secure store that cannot be read opens Welcome rather than hanging', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'))
  await loadLogin()
  expect(useLogin.getState()).toEqual({ loaded: true, login: null })
})

test('a 401 clears the token and her storage, and a late write is dropped', async () => {
  const { storage } = currentLogin()
  await storage.set('draft', 'her words')
  fakeServer({ 'GET /me': refuse('unauthenticated') })
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' })
  await storage.set('late', 'more of her words')

  expect(await SecureStore.getItemAsync('login')).toBeNull()
  expect([await storage.get('draft'), await storage.get('late')]).toEqual([undefined, undefined])
})

test('a late 401 for her does not sign out the next person', async () => {
  fakeServer({
    async 'GET /me'() {
      await endLogin()
      await signIn('another')
      return refuse('unauthenticated')()
    },
  })
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'abandoned' })
  expect(currentLogin().userId).toBe('another')
})

test.each([200, 401, 403])(
  'a Wi-Fi portal’s page with status %i is a failure, and signs nobody out',
  async (status) => {
    client.defaults.adapter = async (config) => ({
      status,
      data: '<html>Log in to continue</html>',
      statusText: '',
      headers: { 'content-type': 'text/html' },
      config,
    })
    await expect(http.get('/me')).rejects.toMatchObject({ code: 'unavailable' })
    expect(currentLogin().userId).toBe('her')
  },
)
