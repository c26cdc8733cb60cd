import { z } from 'zod'

/** The one rule for lengths: code points, after trimming. */
export const textLength = (value: string) => [...value.trim()].length

/** PostgreSQL cannot store a NUL, and UTF-8 cannot carry half of a surrogate pair. */
const unstorable = /[\0\p{Surrogate}]/u

export const text = (min: number, max: number) =>
  z
    .string()
    .trim()
    .refine((value) => !unstorable.test(value), 'Contains a character that cannot be stored')
    .refine((value) => textLength(value) >= min, min === 1 ? 'Required' : `Use at least ${min} characters`)
    .refine((value) => textLength(value) <= max, `Use at most ${max} characters`)

export const maxTagLength = 40

/** Tags that differ only by letter case are one tag; the first spelling stays. */
export const tags = (max: number) =>
  z
    .array(text(1, maxTagLength))
    .max(max, { message: `Choose at most ${max}`, abort: true })
    .overwrite((all) => {
      const folded = all.map((tag) => tag.toLowerCase())
      return all.filter((tag, index) => folded.indexOf(tag.toLowerCase()) === index)
    })

export const httpsLink = text(1, 2000).pipe(
  z.url({ protocol: /^https$/, message: 'Use a link that starts with https://' }),
)

export const Email = text(1, 254).pipe(z.email('Use an email address'))

export const Id = z.guid('Not an id')
export const IdParams = z.object({ id: Id })

/** A moment in an answer. The server hands in a `Date`; ISO text in UTC travels. */
export const Instant = z.codec(z.iso.datetime(), z.date(), {
  decode: (iso) => new Date(iso),
  encode: (date) => date.toISOString(),
})

/** An answer's type as it travels, which is how the phone and the console see it. */
export type Wire<Schema extends z.ZodType> = z.input<Schema>
