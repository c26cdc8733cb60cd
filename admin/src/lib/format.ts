import { DAY, HOUR, MINUTE } from '@wlj/contract/time'

/** The console is in English. Months are named, so that no date can be read two ways. */
const locale = 'en-GB'

export const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

export const formatDate = (moment: string) =>
  new Date(moment).toLocaleDateString(locale, { dateStyle: 'medium' })

export const formatMoment = (moment: string) =>
  new Date(moment).toLocaleString(locale, { dateStyle: 'medium', timeStyle: 'short' })

/** A `YYYY-MM-DD` date, which is the same day in every zone. */
export const formatDay = (day: string) =>
  new Date(day).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' })

const relative = new Intl.RelativeTimeFormat(locale)

/** "3 hours ago", "in 2 days". */
export function fromNow(moment: string) {
  const gap = Date.parse(moment) - Date.now()
  if (Math.abs(gap) < MINUTE) return gap > 0 ? 'within a minute' : 'just now'
  if (Math.abs(gap) < HOUR) return relative.format(Math.trunc(gap / MINUTE), 'minute')
  if (Math.abs(gap) < 2 * DAY) return relative.format(Math.trunc(gap / HOUR), 'hour')
  return relative.format(Math.round(gap / DAY), 'day')
}

export const formatNumber = (value: number) => value.toLocaleString(locale)

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`

/** `part_time` as "Part time". */
export const labelOf = (value: string) => value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ')

export const nameOf = (person: { displayName: string }) => person.displayName || 'No name yet'
