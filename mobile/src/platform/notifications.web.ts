import { DAY } from '@wlj/contract/time'
import { showToast } from '@/src/stores/toast'
import type { notifications as onPhone } from './notifications'

let timers: ReturnType<typeof setTimeout>[] = []

/** A page cannot schedule anything for when it is closed, so a reminder is a toast while it is open. */
export const notifications: typeof onPhone = {
  allowed: async () => true,
  askPermission: async () => undefined,

  async replaceAll(reminders) {
    timers.forEach(clearTimeout)
    timers = reminders
      // A timer set for more than 24 days fires at once.
      .filter(({ at }) => at - Date.now() < 24 * DAY)
      .map(({ title, body, at }) => setTimeout(() => showToast(`${title}: ${body}`), at - Date.now()))
  },
}
