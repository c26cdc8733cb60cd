import { useQuery } from '@tanstack/react-query'
import { Id } from '@wlj/contract/fields'
import { ApplicationInput } from '@wlj/contract/jobs'
import { z } from 'zod'
import { defineDrafts } from '@/src/drafts/send'
import { t } from '@/src/i18n'
import { apply, getApplication } from '@/src/services/jobs'
import { showToast } from '@/src/stores/toast'

export const useApplication = (jobId: string) =>
  useQuery({
    queryKey: ['applications', 'to', jobId],
    queryFn: () => getApplication(jobId),
    staleTime: 0,
    meta: { persist: true },
  })

/** She has one application to a job, so a retry needs no `clientId` to find the first. */
export const applicationDrafts = defineDrafts({
  name: 'application',
  schema: ApplicationInput.extend({ jobId: Id, jobTitle: z.string() }),
  async send({ jobId, coverNote, cvUrl, portfolioUrl, replyEmail }) {
    const application = await apply(jobId, { coverNote, cvUrl, portfolioUrl, replyEmail })
    if (application.coverNote !== coverNote) showToast(t('jobs.alreadyApplied'))
    return application
  },
  changes: [['applications']],
})
