import { joinWindow, type Timing } from '@wlj/contract/live'
import { SECOND } from '@wlj/contract/time'
import { useSyncExternalStore } from 'react'

/** Polled, since a timer set for the moment itself would miss a change of the phone's clock. */
function everySecond(tick: () => void) {
  const timer = setInterval(tick, SECOND)
  return () => clearInterval(timer)
}

/** Something that depends on the device's clock. It draws again only when the answer changes. */
export const useByClock = <Answer>(read: (now: Date) => Answer) =>
  useSyncExternalStore(everySecond, () => read(new Date()))

export const useJoinWindow = (session: Timing & { inside?: boolean }) =>
  useByClock((now) => joinWindow(session, now, session.inside))
