import { MINUTE, SECOND } from '@wlj/contract/time'
import PgBoss from 'pg-boss'
import type { Context } from '../core/context'
import type { Log } from '../core/log'
import type { Connection } from '../db/database'
import { runTask, type Task } from './task'

/** A run that still has work then winds up, well before pg-boss would count it as lost. */
const longestRun = 5 * MINUTE

/** Runs tasks on pg-boss: on their cron, when woken, and when they say that they next have work. */
export function createRunner(connection: Connection, tasks: Task[], log: Log) {
  const boss = new PgBoss({
    db: connection as PgBoss.Db,
    // With the default of 30 seconds, a check can fall just past a tick's minute and miss it.
    cronMonitorIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  })
  const report = (err: unknown) => log.warn({ err }, 'The task queue met an error')
  boss.on('error', report)

  const workers = new Map<string, string>()
  const runs = new Set<AbortController>()

  // A "short" queue holds one waiting job per key, so a burst of wakes makes one run.
  async function wake(name: string) {
    const worker = workers.get(name)
    if (!worker) return
    await boss.send(name, {})
    boss.notifyWorker(worker)
  }

  async function work(ctx: Context, task: Task) {
    const run = new AbortController()
    const timer = setTimeout(() => run.abort(), longestRun)
    runs.add(run)
    try {
      const next = await runTask(ctx, task, run.signal)
      if (next && next.getTime() - ctx.clock.now().getTime() < MINUTE) {
        await boss.send(task.name, {}, { startAfter: next, singletonKey: next.toISOString() })
      }
    } finally {
      clearTimeout(timer)
      runs.delete(run)
    }
  }

  return {
    /** Creates the queue's tables. Call it under the migration lock. */
    async install() {
      await boss.start()
      for (const { name, cron } of tasks) {
        await boss.createQueue(name, {
          name,
          policy: 'short',
          retryLimit: 2,
          retryDelay: 20,
          retryBackoff: true,
        })
        await boss.schedule(name, cron)
      }
    },

    async start(ctx: Context) {
      for (const task of tasks) {
        workers.set(task.name, await boss.work(task.name, () => work(ctx, task)))
        await wake(task.name)
      }
    },

    wake: (name: string) => void wake(name).catch(report),

    async stop() {
      workers.clear()
      const stopped = boss.stop({ timeout: 10 * SECOND })
      for (const run of runs) run.abort()
      await stopped
    },
  }
}
