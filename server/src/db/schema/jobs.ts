import { applicationStatuses, jobModes, jobTypes, payPeriods } from '@wlj/contract/jobs'
import { sql } from 'drizzle-orm'
import { boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { searchColumn, searchIndex } from '../search'
import { users, type User } from './accounts'

export const jobs = pgTable(
  'jobs',
  {
    id: id(),
    /** The id in the spreadsheet that it was imported from. */
    externalId: text().unique(),
    title: text().notNull(),
    company: text().notNull(),
    description: text().notNull(),
    mode: text({ enum: jobModes }).notNull(),
    type: text({ enum: jobTypes }).notNull(),
    flexible: boolean().notNull(),
    skills: textList(),
    payMin: integer(),
    payMax: integer(),
    currency: text().notNull(),
    payPeriod: text({ enum: payPeriods }),
    deadline: date(),
    /** The deadline, once it has passed. A new deadline differs from it, and lists the job again. */
    passedDeadline: date(),
    open: boolean().notNull().default(true),
    createdAt: moment().notNull(),
    /** Members' lists page by this, so that they never walk past closed or expired jobs. */
    listedAt: moment().generatedAlwaysAs(
      sql`case when open and (passed_deadline = deadline) is not true then created_at end`,
    ),
    /** Visitors search it too, so it leaves out the company and the description. */
    search: searchColumn({
      words: sql`array[title] || skills`,
      facets: {
        mode: sql`array[mode]`,
        type: sql`array[type]`,
        flexible: sql`array[flexible::text]`,
        skill: sql`skills`,
      },
    }),
  },
  (job) => [
    index().on(job.listedAt, job.id),
    index()
      .on(job.deadline)
      .where(sql`listed_at is not null`),
    searchIndex('jobs_by_prefix'),
    index().on(job.createdAt, job.id),
  ],
)

export type ProfileCopy = Pick<User, 'displayName' | 'country' | 'headline' | 'skills'>

export const applications = pgTable(
  'applications',
  {
    id: id(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    /** Null once she is erased; the emptied record stays, since the employer has seen it. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    coverNote: text().notNull(),
    cvUrl: text(),
    portfolioUrl: text(),
    replyEmail: text(),
    /** Her profile as it stood when she applied. */
    profile: jsonb().$type<ProfileCopy>(),
    status: text({ enum: applicationStatuses }).notNull().default('submitted'),
    createdAt: moment().notNull(),
  },
  (application) => [
    unique().on(application.jobId, application.userId),
    index().on(application.jobId, application.createdAt, application.id),
    index().on(application.userId, application.createdAt, application.id),
  ],
)
