import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { Me } from '@wlj/contract/account'
import * as SecureStore from 'expo-secure-store'
import { Linking } from 'react-native'
import { askGoogleForIdToken } from '@/src/platform/google-sign-in'
import { beginLogin, endLogin } from '@/src/stores/login'
import { fakeServer } from '@/test/fake-server'
import { statusOf, type Row } from '@/test/statuses'
import { App } from './App'

jest.mock('@/src/platform/google-sign-in', () => ({ askGoogleForIdToken: jest.fn() }))
jest.mock('@/src/platform/settings', () => ({ apiUrl: 'https://api.test', googleClientId: 'our-client' }))
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))

const login = { token: 'her-token', role: 'member', userId: 'her' } as const
const me: Me = {
  id: 'her',
  email: null,
  role: 'member',
  displayName: 'Amara',
  country: 'KE',
  headline: '',
  skills: [],
  womanConfirmed: true,
  supportCode: 'ABCD2345',
  createdAt: '2027-01-01T00:00:00.000Z',
  suspendedAt: null,
  deletionRequestedAt: null,
}
const course = {
  id: 'c',
  title: 'Bookkeeping',
  summary: '',
  category: 'Money',
  level: 'beginner',
  minutes: 30,
  skills: [],
}

function serve(row: Row, changes: Partial<Me> = {}) {
  const status = () => statusOf(row)
  return fakeServer({
    'GET /app-settings': () => ({ demo: false, localStore: false, termsUrl: null, privacyUrl: null }),
    'GET /me': () => ({ ...me, ...changes }),
    'GET /me/subscription': status,
    'POST /subscriptions/refresh': status,
    'GET /courses': () => ({ items: [course], nextCursor: null, locked: !status().access }),
  })
}

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 10_000 }))

beforeEach(() => jest.useFakeTimers())
afterEach(() => act(endLogin))

test('on a phone, Google’s token becomes a login in the secure store, and Learn opens', async () => {
  jest.mocked(askGoogleForIdToken).mockResolvedValue('google-token')
  serve('renewing').routes['POST /auth/google'] = ({ body }) => body.idToken === 'google-token' && login
  render(<App />)
  await press('Continue with Google')

  expect(await screen.findByRole('button', { name: 'Bookkeeping' })).toBeOnTheScreen()
  expect(await SecureStore.getItemAsync('login')).toContain('her-token')
})

test.each([
  ['never_subscribed', 'You are not subscribed', 'See plans'],
  ['payment_pending', 'Waiting for your payment', 'Check again'],
  ['renewing', /^Renews on .*2027/, 'Manage subscription'],
  ['ending', /^Ends on .*2027/, 'Manage subscription'],
  ['grace', 'Your last payment failed', 'Fix payment'],
  ['on_hold', 'Your subscription is on hold', 'Fix payment'],
  ['paused', 'Your subscription is paused', 'Resume'],
  ['ended', 'Your subscription has ended', 'See plans'],
] as const)('Account explains %s', async (row, title, action) => {
  serve(row)
  await beginLogin(login)
  render(<App />)
  await press('More', 'tab')
  await press('Account')

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen()
})

test('a suspended account sees only that, and can still reach the store to cancel', async () => {
  serve('renewing', { suspendedAt: me.createdAt })
  await beginLogin(login)
  render(<App />)
  await press('Manage subscription')

  expect(screen.getByText(/ABCD2345/)).toBeOnTheScreen()
  expect(screen.queryByRole('tab')).toBeNull()
  expect(Linking.openURL).toHaveBeenCalledWith('https://store.test/manage')
})
