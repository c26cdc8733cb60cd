import { acknowledgeDue } from '../gate/acknowledge'
import { checkDueTokens } from '../gate/due-checks'
import { forgetRoutineChecks } from '../gate/history'
import { markRefunds } from '../gate/refunds'
import { forgetExpiredLogins } from '../services/accounts/logins'
import { takeCensus } from '../services/console/census'
import { eraseDueAccounts } from '../services/deletion/erasure'
import { stopDueRenewals } from '../services/deletion/renewals'
import { sweepFiles } from '../services/files/sweep'
import { windUpSessions } from '../services/live/wind-up'
import { unlistExpiredJobs } from '../services/jobs/jobs'
import { forgetLapsedWindows } from '../services/rate-limits'
import type { Task } from './task'

/** Each also runs when the server starts. */
export const tasks: Task[] = [
  { name: 'acknowledge', cron: '* * * * *', run: acknowledgeDue },
  { name: 'store-checks', cron: '* * * * *', run: checkDueTokens },
  // Every fourth minute, so that the list is read and its tokens rechecked within five.
  { name: 'refunds', cron: '*/4 * * * *', run: markRefunds },
  { name: 'stop-renewals', cron: '* * * * *', run: stopDueRenewals },
  { name: 'erasure', cron: '*/15 * * * *', run: eraseDueAccounts },
  { name: 'unused-files', cron: '*/10 * * * *', run: sweepFiles },
  { name: 'live-sessions', cron: '* * * * *', run: windUpSessions },
  { name: 'expired-jobs', cron: '1 * * * *', run: unlistExpiredJobs },
  { name: 'census', cron: '*/5 * * * *', run: async (ctx) => void (await takeCensus(ctx)) },
  {
    name: 'housekeeping',
    cron: '17 * * * *',
    async run({ db, clock }) {
      await forgetExpiredLogins(db, clock.now())
      await forgetLapsedWindows(db, clock.now())
      await forgetRoutineChecks(db, clock.now())
    },
  },
]
