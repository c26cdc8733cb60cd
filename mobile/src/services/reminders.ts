import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { isClosed, sessionTimes, type Seat } from '@wlj/contract/live'
import { useEffect } from 'react'
import { t } from '@/src/i18n'
import { formatTime } from '@/src/lib/format'
import { notifications, type Reminder } from '@/src/platform/notifications'
import { currentLogin, onSignOut } from '@/src/stores/login'
import { useSeats } from './live'
import { itemsOf } from './pages'

/** iOS keeps 64. The rest follow as these pass. */
const mostScheduled = 60
const storageKey = 'reminders'

/** `wanted` is undefined until her first registration, or her first use of the switch. */
const settingQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: async () => ({
    wanted: await currentLogin().storage.get<boolean>(storageKey),
    allowed: await notifications.allowed(),
  }),
  // She may come back from the phone's settings.
  staleTime: 0,
  meta: { quiet: true },
})

export function useReminderSetting() {
  const client = useQueryClient()
  const { data } = useQuery(settingQuery)
  const { mutate: choose } = useMutation({
    async mutationFn(wanted: boolean) {
      await currentLogin().storage.set(storageKey, wanted)
      if (wanted) await notifications.askPermission()
    },
    onSettled: () => client.invalidateQueries({ queryKey: settingQuery.queryKey }),
  })
  return {
    on: data && data.wanted !== false && data.allowed,
    /** She wants them, and the phone's settings say no. */
    blocked: data?.wanted === true && !data.allowed,
    choose,
    offerOnce: () => data && data.wanted === undefined && choose(true),
  }
}

const remindersFor = (seats: Seat[]): Reminder[] =>
  seats
    .filter((seat) => !isClosed(seat.state))
    .map((seat) => ({
      id: seat.id,
      title: seat.title,
      body: t('live.reminderBody', { time: formatTime(seat.startsAt) }),
      at: sessionTimes(seat).opens,
    }))
    .filter(({ at }) => at > Date.now())
    .slice(0, mostScheduled)

let lastChange = Promise.resolve()

/** In turn, so that an older list cannot finish after a newer one. After a failure the next refresh tries again. */
function schedule(reminders: Reminder[]) {
  lastChange = lastChange.then(() => notifications.replaceAll(reminders)).catch(() => undefined)
}

onSignOut(() => schedule([]))

/** Keeps the phone's reminders equal to her seats, whichever phone she registered on. */
export function useReminders() {
  const { on } = useReminderSetting()
  const { data, dataUpdatedAt } = useSeats()
  useEffect(() => {
    if (on === false) schedule([])
    else if (on && data) schedule(remindersFor(itemsOf(data)))
  }, [on, data, dataUpdatedAt])
}
