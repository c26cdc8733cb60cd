import type { Context } from '../core/context'
import { describeError } from '../core/errors'
import { taskRuns } from '../db/schema/operations'

/**
 * Background work. What is to be done lives in rows with a due time, not in the queue, so a
 * task may run at any time, twice, or on two servers at once, and a lost run loses nothing.
 */
export interface Task {
  name: string
  cron: string
  /** May return when it next has work. `signal` aborts when the run should wind up. */
  run(ctx: Context, signal: AbortSignal): Promise<Date | null | void>
}

/** Runs a task once, and notes the result for the console. */
export async function runTask(ctx: Context, task: Task, signal: AbortSignal) {
  const note = async (result: { failure: string | null; succeededAt?: Date }) => {
    const run = { ranAt: ctx.clock.now(), ...result }
    await ctx.db
      .insert(taskRuns)
      .values({ name: task.name, ...run })
      .onConflictDoUpdate({ target: taskRuns.name, set: run })
  }

  try {
    const next = await task.run(ctx, signal)
    await note({ failure: null, succeededAt: ctx.clock.now() })
    return next
  } catch (err) {
    ctx.log.error({ err, task: task.name }, 'A task failed')
    await note({ failure: describeError(err) })
    // pg-boss stores what is thrown, and a query's error holds its parameters.
    throw new Error(describeError(err))
  }
}
