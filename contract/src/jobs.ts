import { z } from 'zod'
import { Id, type Wire } from './fields'
import { gatedPage } from './pages'

export const jobModes = ['remote', 'hybrid', 'onsite'] as const
export const jobTypes = ['full_time', 'part_time', 'contract', 'gig'] as const
export const payPeriods = ['hour', 'month', 'year', 'project'] as const
export const applicationStatuses = [
  'submitted',
  'viewed',
  'shortlisted',
  'rejected',
  'hired',
  'withdrawn',
] as const

export const JobPreview = z.object({
  id: Id,
  title: z.string(),
  mode: z.enum(jobModes),
  type: z.enum(jobTypes),
  flexible: z.boolean(),
  skills: z.array(z.string()),
  payMin: z.number().nullable(),
  payMax: z.number().nullable(),
  currency: z.string(),
  payPeriod: z.enum(payPeriods).nullable(),
  /** A calendar date, `YYYY-MM-DD`. */
  deadline: z.string().nullable(),
})
export type JobPreview = Wire<typeof JobPreview>

export const Job = JobPreview.extend({ company: z.string() })
export type Job = Wire<typeof Job>

export const JobPage = gatedPage(JobPreview, Job)
export type JobPage = Wire<typeof JobPage>
