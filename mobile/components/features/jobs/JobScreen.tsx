import { useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Avatar } from '@/components/ui/Avatar'
import { Tags } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Prose } from '@/components/ui/Prose'
import { Row, RowGroup, Section } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatCalendarDay, formatDate } from '@/src/lib/format'
import { getJob } from '@/src/services/jobs'
import { useApplication } from './applications'
import { JobTerms } from './JobCard'
import { formatPay } from './pay'

export function JobScreen({ route, navigation }: ScreenProps<'Job'>) {
  const { id } = route.params
  const query = useQuery({
    queryKey: ['job', id],
    queryFn: () => getJob(id),
    meta: { paid: true, persist: true },
  })
  const { data, isPending } = useApplication(id)
  const application = data?.application

  function action({ title, accepting }: { title: string; accepting: boolean }) {
    if (!application && !accepting)
      return <Button disabled label={t('jobs.closed')} onPress={navigation.goBack} />
    const apply = () =>
      application
        ? navigation.navigate('Application', { jobId: id })
        : navigation.navigate('Apply', { jobId: id, jobTitle: title })
    return (
      <>
        {application && (
          <Text variant="small" tone="muted" className="text-center">
            {t('jobs.appliedOn', { date: formatDate(application.createdAt) })}
          </Text>
        )}
        <Button
          variant={application ? 'tinted' : 'primary'}
          icon={application ? 'check' : undefined}
          label={t('jobs.apply')}
          loading={isPending}
          onPress={apply}
        />
      </>
    )
  }

  return (
    <Loaded query={query} title={t('jobs.job')}>
      {(job) => {
        const pay = formatPay(job)
        return (
          <Screen header={<BackHeader title={t('jobs.job')} />} footer={!job.locked && action(job)}>
            <LockNotice room="jobs" />
            <View className="gap-3">
              {!job.locked && (
                <View className="flex-row items-center gap-3">
                  <Avatar name={job.company} />
                  <Text variant="strong" tone="muted" className="flex-1">
                    {job.company}
                  </Text>
                </View>
              )}
              <Text variant="title">{job.title}</Text>
              <JobTerms job={job} />
            </View>
            <RowGroup>
              <Row
                icon="credit-card"
                title={
                  pay
                    ? [pay, job.payPeriod && t(`jobs.per.${job.payPeriod}`)].join(' ').trim()
                    : t('jobs.payUnstated')
                }
              />
              <Row
                icon="calendar"
                title={
                  job.deadline
                    ? t('jobs.applyBy', { day: formatCalendarDay(job.deadline) })
                    : t('jobs.noDeadline')
                }
              />
            </RowGroup>
            {!job.locked && (
              <Section title={t('jobs.about')}>
                <Prose text={job.description} />
              </Section>
            )}
            {job.skills.length > 0 && (
              <Section title={t('jobs.skills')}>
                <Tags tags={job.skills} />
              </Section>
            )}
          </Screen>
        )
      }}
    </Loaded>
  )
}
