import { z } from 'zod'
import { Email, httpsLink, Id, Instant, maxTagLength, text, type Wire } from './fields'
import { gated, gatedPage, SearchQuery } from './pages'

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

const Skill = text(0, maxTagLength)

export const JobQuery = SearchQuery.extend({
  mode: z.enum(jobModes).optional(),
  type: z.enum(jobTypes).optional(),
  flexible: z.stringbool().optional(),
  /** Repeat it for jobs that use any of several skills. */
  skill: z.union([Skill, z.array(Skill).max(30)], 'Name up to 30 skills').optional(),
})
export type JobQuery = z.infer<typeof JobQuery>

export const JobSkills = z.object({ skills: z.array(z.string()) })
export type JobSkills = Wire<typeof JobSkills>

export const JobDetail = gated(
  JobPreview,
  Job.extend({
    description: z.string(),
    /** It is open, and its deadline has not passed. */
    accepting: z.boolean(),
  }),
)
export type JobDetail = Wire<typeof JobDetail>

export const maxCoverNoteLength = 2000

/** A field that she left empty is no link. */
const optionalLink = text(0, 2000)
  .nullish()
  .transform((link) => link || undefined)
  .pipe(httpsLink.optional())

export const ApplicationInput = z.object({
  coverNote: text(1, maxCoverNoteLength),
  /** Without one, she applies with her profile. */
  cvUrl: optionalLink,
  portfolioUrl: optionalLink,
  replyEmail: Email,
})
export type ApplicationInput = z.infer<typeof ApplicationInput>

export type ApplicationStatus = (typeof applicationStatuses)[number]

/** Until the employer has decided, she can withdraw. */
export const undecidedStatuses: ApplicationStatus[] = ['submitted', 'viewed', 'shortlisted']

/** All that she wrote, which stays hers when she lapses. The company's name is paid, so it is not here. */
export const Application = z.object({
  id: Id,
  jobId: Id,
  jobTitle: z.string(),
  coverNote: z.string(),
  cvUrl: z.string().nullable(),
  portfolioUrl: z.string().nullable(),
  replyEmail: z.string().nullable(),
  status: z.enum(applicationStatuses),
  createdAt: Instant,
})
export type Application = Wire<typeof Application>

export const OwnApplication = z.object({ application: Application.nullable() })
export type OwnApplication = Wire<typeof OwnApplication>

export const ApplicationPage = gatedPage(Application, Application.extend({ company: z.string() }))
export type ApplicationPage = Wire<typeof ApplicationPage>
