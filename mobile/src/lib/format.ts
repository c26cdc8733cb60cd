import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { locale, t } from '@/src/i18n'

/** Formats a moment in her language and zone. */
export const formatMoment = (moment: string | Date, options: Intl.DateTimeFormatOptions) =>
  new Date(moment).toLocaleString(locale, options)

export const formatDate = (moment: string | Date) =>
  formatMoment(moment, { day: 'numeric', month: 'long', year: 'numeric' })

export const formatTime = (moment: string | Date) =>
  formatMoment(moment, { hour: 'numeric', minute: '2-digit' })

/** A `YYYY-MM-DD` date, which is the same day in every zone. */
export const formatCalendarDay = (day: string) =>
  formatMoment(day, { day: 'numeric', month: 'short', timeZone: 'UTC' })

export function formatAge(moment: string) {
  const age = Date.now() - Date.parse(moment)
  if (age < MINUTE) return t('common.justNow')
  if (age < HOUR) return t('common.minutesAgo', { count: Math.floor(age / MINUTE) })
  if (age < DAY) return t('common.hoursAgo', { count: Math.floor(age / HOUR) })
  if (age < 30 * DAY) return t('common.daysAgo', { count: Math.floor(age / DAY) })
  return formatDate(moment)
}

export function formatMinutes(total: number) {
  const hours = Math.floor(total / 60)
  const minutes = total % 60
  if (hours === 0) return t('common.minutes', { minutes })
  return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursAndMinutes', { hours, minutes })
}

/** A place in a recording, as `m:ss`. */
export const formatClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`

export function formatMoney(amount: number, currency: string) {
  const digits = Number.isInteger(amount) ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {}
  return amount.toLocaleString(locale, { style: 'currency', currency, ...digits })
}
