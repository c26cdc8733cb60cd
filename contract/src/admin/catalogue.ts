import { z } from 'zod'
import { Id, Instant, tags, text, type Wire } from '../fields'
import { FileKey } from '../files'
import { jobModes, jobTypes, payPeriods } from '../jobs'
import { lessonKinds, levels } from '../learn'
import { mediaKinds } from '../media'
import { page } from '../pages'

export const uploadLimits = {
  bytes: 2 * 1024 ** 3,
  types: ['video/mp4', 'video/webm', 'audio/mpeg', 'audio/mp4', 'audio/x-m4a', 'audio/aac'],
}
export const UploadedFile = z.object({ key: z.string() })
export type UploadedFile = Wire<typeof UploadedFile>

const title = text(1, 150)
const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null)

/** What a lesson and a media item share: written ones need a body, and the others a file. */
const content = {
  body: optional(text(0, 50_000)),
  mediaKey: optional(FileKey),
  minutes: z.int('Use a whole number').min(1, 'Use at least 1').max(1440, 'Use at most 1440'),
}

function needsContent(
  { kind, body, mediaKey }: { kind: string; body: string | null; mediaKey: string | null },
  check: z.RefinementCtx,
) {
  const written = kind === 'text' || kind === 'article'
  if (written && !body) check.addIssue({ code: 'custom', path: ['body'], message: 'Required' })
  if (!written && !mediaKey) check.addIssue({ code: 'custom', path: ['mediaKey'], message: 'Upload a file' })
}

/** A lesson that comes back with its `id` keeps members' progress. */
const lessonFields = { id: Id.optional(), title, kind: z.enum(lessonKinds), ...content }

const courseFields = {
  title,
  summary: text(1, 300),
  category: text(1, 40),
  level: z.enum(levels),
  skills: tags(10).default([]),
  /** The one that was opened. Saving over a later one would delete the lessons added since. */
  revision: z.int().min(0).max(1e9).default(0),
  published: z.boolean().default(false),
}

export const CourseInput = z
  .object({ ...courseFields, lessons: z.array(z.object(lessonFields).superRefine(needsContent)).max(100) })
  .refine(({ published, lessons }) => !published || lessons.length > 0, {
    path: ['lessons'],
    message: 'Add a lesson before publishing',
  })
export type CourseInput = z.infer<typeof CourseInput>

const pay = optional(z.int('Use a whole number').min(0, 'Use 0 or more').max(2_000_000_000, 'Too large'))

const jobFields = {
  title,
  company: text(1, 100),
  description: text(1, 10_000),
  mode: z.enum(jobModes),
  type: z.enum(jobTypes),
  flexible: z.boolean().default(false),
  skills: tags(15).default([]),
  payMin: pay,
  payMax: pay,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{3})?$/, 'Use a three-letter code, such as USD')
    .default(''),
  payPeriod: optional(z.enum(payPeriods)),
  deadline: optional(z.iso.date('Use a real date').regex(/^2/, 'Use a year from 2000 on')),
}

function needsSoundPay(
  { payMin, payMax, currency }: { payMin: number | null; payMax: number | null; currency: string },
  check: z.RefinementCtx,
) {
  if ((payMin ?? 0) > (payMax ?? Infinity)) {
    check.addIssue({ code: 'custom', path: ['payMax'], message: 'Is below the lowest pay' })
  }
  if (!currency && (payMin ?? payMax) !== null) {
    check.addIssue({ code: 'custom', path: ['currency'], message: 'Required when there is pay' })
  }
}

export const JobInput = z.object({ ...jobFields, open: z.boolean().default(true) }).superRefine(needsSoundPay)
export type JobInput = z.infer<typeof JobInput>

export const ImportedJob = z.object({ externalId: text(1, 100), ...jobFields }).superRefine(needsSoundPay)
export type ImportedJob = z.infer<typeof ImportedJob>

const mediaFields = {
  kind: z.enum(mediaKinds),
  title,
  topic: text(1, 40),
  published: z.boolean().default(false),
}

export const MediaItemInput = z.object({ ...mediaFields, ...content }).superRefine(needsContent)
export type MediaItemInput = z.infer<typeof MediaItemInput>

const record = { id: Id, createdAt: Instant }

const CourseRow = z.object({ ...record, ...courseFields, minutes: z.number() })
export const AdminCourse = CourseRow.extend({ lessons: z.array(z.object({ ...lessonFields, id: Id })) })
export type AdminCourse = Wire<typeof AdminCourse>
export const AdminCoursePage = page(CourseRow)
export type AdminCoursePage = Wire<typeof AdminCoursePage>

export const AdminJob = z.object({
  ...record,
  ...jobFields,
  open: z.boolean(),
  externalId: z.string().nullable(),
})
export type AdminJob = Wire<typeof AdminJob>
export const AdminJobPage = page(
  AdminJob.omit({ description: true }).extend({ applicationCount: z.number() }),
)
export type AdminJobPage = Wire<typeof AdminJobPage>

export const AdminMediaItem = z.object({ ...record, ...mediaFields, ...content })
export type AdminMediaItem = Wire<typeof AdminMediaItem>
export const AdminMediaItemPage = page(AdminMediaItem.omit({ body: true }))
export type AdminMediaItemPage = Wire<typeof AdminMediaItemPage>
