import { z } from 'zod'
import { Id, Instant, type Wire } from '../fields'
import { Account, Standing } from './members'

/** Failures that say something about the store or our set-up, rather than about one token. */
export const storeProblems = ['misconfigured', 'over_quota', 'unreachable', 'unknown_state'] as const

/** Null until the task has run. */
export const TaskRun = z
  .object({ ranAt: Instant, succeededAt: Instant.nullable(), failure: z.string().nullable() })
  .nullable()
export type TaskRun = Wire<typeof TaskRun>

export const GateOverview = z.object({
  asOf: Instant,
  /** Members only: no staff, and nobody who is being deleted. */
  standings: z.array(Standing.extend({ count: z.number() })),
  /** When `standings` was counted. A large membership is counted in the background. */
  countedAt: Instant,
  dailyCheck: TaskRun,
  refundCheck: TaskRun,
  /** Purchases whose check has been due for more than an hour. */
  lateChecks: z.number(),
  waitingTokens: z.number(),
  unacknowledged: z.object({
    count: z.number(),
    /** Those tried most often, which have waited longest. */
    items: z.array(
      z.object({ id: Id, owner: Account, tokenTail: z.string(), attempts: z.number(), retryAt: Instant }),
    ),
  }),
  /** Of the last 24 hours. */
  storeErrors: z.array(
    z.object({ problem: z.enum(storeProblems), message: z.string(), count: z.number(), lastAt: Instant }),
  ),
  storeLastAnsweredAt: Instant.nullable(),
})
export type GateOverview = Wire<typeof GateOverview>
