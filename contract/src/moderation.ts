import { z } from 'zod'
import { PostImage } from './community'
import { Id, Instant, text, type Wire } from './fields'
import { page, PageQuery } from './pages'
import { Person } from './people'

export const reportTargets = ['post', 'comment', 'question'] as const
export type ReportTarget = (typeof reportTargets)[number]

/** A post that this many accounts have reported hides itself until an admin decides. */
export const reportsToHide = 3

export const ReportInput = z.object({ targetType: z.enum(reportTargets), targetId: Id, reason: text(1, 500) })
export type ReportInput = z.infer<typeof ReportInput>

export const Report = z.object({
  id: Id,
  targetType: z.enum(reportTargets),
  targetId: Id,
  reason: z.string(),
  createdAt: Instant,
})
export type Report = Wire<typeof Report>

export const ReportedQuery = PageQuery.extend({ targetType: z.enum(reportTargets).optional() })
export type ReportedQuery = z.infer<typeof ReportedQuery>

export const ReportedParams = z.object({ targetType: z.enum(reportTargets), id: Id })
export type ReportedParams = z.infer<typeof ReportedParams>

/** A post, comment or question that waits for an admin. `id` is its own. */
export const ReportedItem = z.object({
  id: Id,
  targetType: z.enum(reportTargets),
  /** A question's. */
  title: z.string().nullable(),
  text: z.string(),
  images: z.array(PostImage),
  author: Person,
  /** Whether members see it without her name. */
  anonymous: z.boolean(),
  hidden: z.boolean(),
  createdAt: Instant,
  firstReportedAt: Instant,
  reportCount: z.number(),
  /** The ten latest. */
  reasons: z.array(z.string()),
})
export type ReportedItem = Wire<typeof ReportedItem>

export const ReportedPage = page(ReportedItem)
export type ReportedPage = Wire<typeof ReportedPage>
