import type { JobPage, JobPreview } from '@wlj/contract/jobs'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Avatar } from '@/components/ui/Avatar'
import { Badge, Fact } from '@/components/ui/Badge'
import { IconCircle } from '@/components/ui/Icon'
import { HiddenText } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatCalendarDay } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'
import { formatPay } from './pay'

export function JobCard({ job }: { job: Listed<JobPage> }) {
  const pay = formatPay(job)
  return (
    <RoomCard room="jobs" name={job.title} locked={job.locked} to={{ screen: 'Job', params: { id: job.id } }}>
      <View className="flex-row items-start gap-3">
        {job.locked ? <IconCircle name="briefcase" /> : <Avatar name={job.company} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {job.title}
          </Text>
          {job.locked ? (
            <HiddenText seed={job.id} />
          ) : (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {job.company}
            </Text>
          )}
        </View>
        {job.locked && <LockMark />}
      </View>
      <JobTerms job={job} />
      {job.skills.length > 0 && <Fact icon="tag" label={job.skills.slice(0, 4).join(' · ')} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-line pt-3">
        <Text variant="caption" tone="muted">
          {pay ? (
            <Text variant="strong" className="font-extrabold">
              {pay}
            </Text>
          ) : (
            t('jobs.payUnstated')
          )}
          {pay && job.payPeriod && ` ${t(`jobs.per.${job.payPeriod}`)}`}
        </Text>
        {job.deadline && (
          <Fact icon="calendar" label={t('jobs.applyBy', { day: formatCalendarDay(job.deadline) })} />
        )}
      </View>
    </RoomCard>
  )
}

export function JobTerms({ job }: { job: JobPreview }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={t(`jobs.modes.${job.mode}`)} />
      <Badge tone="muted" label={t(`jobs.types.${job.type}`)} />
      {job.flexible && <Badge tone="muted" label={t('jobs.flexible')} />}
    </View>
  )
}
