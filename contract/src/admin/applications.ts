import { z } from 'zod'
import { Id, Instant, type Wire } from '../fields'
import { applicationStatuses } from '../jobs'
import { page } from '../pages'

/** Only she can withdraw. */
export const ApplicationStatusInput = z.object({ status: z.enum(applicationStatuses).exclude(['withdrawn']) })
export type ApplicationStatusInput = z.infer<typeof ApplicationStatusInput>

export const AdminApplication = z.object({
  id: Id,
  status: z.enum(applicationStatuses),
  createdAt: Instant,
  coverNote: z.string(),
  cvUrl: z.string().nullable(),
  portfolioUrl: z.string().nullable(),
  replyEmail: z.string().nullable(),
  /** Null once her account is erased. */
  profile: z
    .object({
      displayName: z.string(),
      country: z.string().nullable(),
      headline: z.string(),
      skills: z.array(z.string()),
    })
    .nullable(),
})
export type AdminApplication = Wire<typeof AdminApplication>

export const AdminApplicationPage = page(AdminApplication)
export type AdminApplicationPage = Wire<typeof AdminApplicationPage>
