import { z } from 'zod'
import { Id, type Wire } from './fields'

/** All that one member learns of another. */
export const Person = z.object({
  id: Id,
  displayName: z.string(),
  headline: z.string(),
  country: z.string().nullable(),
})
export type Person = Wire<typeof Person>
