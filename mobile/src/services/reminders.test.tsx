import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { HOUR, MINUTE } from '@wlj/contract/time'
import { beginLogin, endLogin } from '@/src/stores/login'
import { fakeServer } from '@/test/fake-server'
import { useRefreshLive } from './live'
import { createQueryClient } from './query-client'
import { useReminders, useReminderSetting } from './reminders'

// The phone's side of expo-notifications, under the library's own code.
const mockPhone = { scheduled: new Map(), granted: false, answer: true, prompts: 0 }
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (id, content, trigger) =>
    mockPhone.scheduled.set(id, { content, trigger }),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
}))
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  async requestPermissionsAsync() {
    mockPhone.prompts++
    return { granted: (mockPhone.granted = mockPhone.answer) }
  },
}))

const start = Date.now() + HOUR
const seat = (id, more = {}) => ({
  id,
  title: `Session ${id}`,
  startsAt: new Date(start).toISOString(),
  durationMin: 60,
  state: 'scheduled',
  ...more,
})
const expectScheduled = (ids) => waitFor(() => expect([...mockPhone.scheduled.keys()]).toEqual(ids))
let client

async function openApp(seats, phone = {}) {
  Object.assign(mockPhone, { granted: false, answer: true, prompts: 0 }, phone)
  fakeServer({ 'GET /me/registrations': () => ({ items: [...seats], nextCursor: null }) })
  await beginLogin({ userId: 'her', token: 'secret', role: 'member' })
  client = createQueryClient()
  client.setDefaultOptions({ mutations: { gcTime: Infinity }, queries: { gcTime: Infinity } })
  const { result } = renderHook(
    () => {
      useReminders()
      return { ...useReminderSetting(), refresh: useRefreshLive() }
    },
    { wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider> },
  )
  await waitFor(() => expect(result.current.on).toBeDefined())
  return result
}

afterEach(() => act(endLogin))

test('she is asked only after registering, and is then reminded when Join opens', async () => {
  const app = await openApp([
    seat('a'),
    seat('canceled', { state: 'canceled' }),
    seat('begun', { startsAt: new Date().toISOString() }),
  ])
  expect(mockPhone.prompts).toBe(0)

  act(() => void app.current.offerOnce())
  await expectScheduled(['a'])
  expect(mockPhone.scheduled.get('a')).toMatchObject({
    content: { title: 'Session a' },
    trigger: { type: 'date', timestamp: start - 10 * MINUTE },
  })
})

test('a no is respected at her next registration', async () => {
  const app = await openApp([seat('a')], { answer: false })
  act(() => void app.current.offerOnce())
  await waitFor(() => expect(app.current.blocked).toBe(true))
  await act(async () => void app.current.offerOnce())
  expect([mockPhone.prompts, mockPhone.scheduled.size]).toEqual([1, 0])
})

test('reminders follow her seats, her switch and her sign-out', async () => {
  const seats = [seat('a')]
  const app = await openApp(seats, { granted: true })
  await expectScheduled(['a'])

  seats[0] = seat('b')
  await act(() => app.current.refresh())
  await expectScheduled(['b'])
  act(() => app.current.choose(false))
  await expectScheduled([])
  act(() => app.current.choose(true))
  await expectScheduled(['b'])
  await act(endLogin)
  await expectScheduled([])
})
