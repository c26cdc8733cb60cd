import type { ImportedJob } from '@wlj/contract/admin/catalogue'
import { jobModes, jobTypes, payPeriods } from '@wlj/contract/jobs'

/** A cell that cannot be read for certain. The message names the value and the fix. */
export class Unreadable extends Error {}

/** Drops case, spaces and punctuation, so that "Part time" is `part_time` and "Pay Min" is `payMin`. */
const bare = (words: string) => words.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

const quoted = (cell: string) => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`

const oneOf = (choices: readonly string[]) => (cell: string) => {
  const choice = choices.find((one) => bare(one) === bare(cell))
  if (!choice) throw new Unreadable(`${quoted(cell)} is not one of ${choices.join(', ')}`)
  return choice
}

function yesOrNo(cell: string) {
  if (/^(yes|y|true|1)$/i.test(cell)) return true
  if (/^(no|n|false|0)$/i.test(cell)) return false
  throw new Unreadable(`${quoted(cell)} is neither Yes nor No`)
}

function wholeAmount(cell: string) {
  const amount = cell.replace(/^\p{Sc}\s*|\s*\p{Sc}$/gu, '')
  if (/^\d{1,3}\.\d{3}$/.test(amount)) {
    throw new Unreadable(
      `The dot in ${quoted(cell)} could mark thousands or decimals. Write it without the dot`,
    )
  }
  // Groups of three digits, or of two as in 1,20,000, and then decimals that are only zeros.
  const digits = /^(\d+|[1-9]\d{0,2}([,.'’\s])(?:\d{2,3}\2)*\d{3})(?:[.,]00?)?$/.exec(amount)?.[1]
  if (!digits) throw new Unreadable(`${quoted(cell)} is not a whole amount, such as 45000`)
  return Number(digits.replace(/\D/g, ''))
}

const months = Array.from({ length: 12 }, (_, month) =>
  new Date(2000, month).toLocaleString('en', { month: 'long' }).toLowerCase(),
)

function calendarDate(cell: string) {
  const date = cell.replace(/[T ]\d{1,2}:\d\d.*$/, '').replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
  if (/^\d{5}$/.test(date)) {
    throw new Unreadable(
      `${quoted(cell)} looks like a spreadsheet's day number. Format the column as YYYY-MM-DD`,
    )
  }
  const parts = date.split(/[\s,./-]+/).filter(Boolean)
  const name = parts.find((part) => /^\p{L}{3,}$/u.test(part))?.toLowerCase()
  const [a = NaN, b = NaN, c = NaN] = parts.filter((part) => /^\d+$/.test(part)).map(Number)
  const named = name && months.findIndex((month) => month.startsWith(name)) + 1

  let [year, month, day] = [a, b, c]
  if (named) [year, month, day] = a > 999 ? [a, named, b] : [b < 100 ? b + 2000 : b, named, a]
  else if (c > 999) {
    if (a !== b && a <= 12 && b <= 12) {
      throw new Unreadable(`${quoted(cell)} could be day first or month first. Write it as YYYY-MM-DD`)
    }
    ;[year, month, day] = a > 12 ? [c, b, a] : [c, a, b]
  }
  if (parts.length !== 3 || !(year > 999 && month && day)) {
    throw new Unreadable(`${quoted(cell)} is not a date that we can read. Write it as YYYY-MM-DD`)
  }
  return [year, month, day].map((number) => String(number).padStart(2, '0')).join('-')
}

const plain = (cell: string) => cell.replace(/\r\n?/g, '\n')

/** How each column's text becomes its value. Empty cells do not come here. In the template's order. */
export const cellReaders = {
  externalId: plain,
  title: plain,
  company: plain,
  description: plain,
  mode: oneOf(jobModes),
  type: oneOf(jobTypes),
  flexible: yesOrNo,
  skills: (cell: string) => cell.split(/[,;|\r\n]/).filter((skill) => skill.trim()),
  payMin: wholeAmount,
  payMax: wholeAmount,
  currency: plain,
  deadline: calendarDate,
  payPeriod: oneOf(payPeriods),
} satisfies Record<keyof ImportedJob, (cell: string) => unknown>

export type Column = keyof typeof cellReaders
export const columns = Object.keys(cellReaders) as Column[]

export const columnNamed = (heading: string) => columns.find((column) => bare(column) === bare(heading))
