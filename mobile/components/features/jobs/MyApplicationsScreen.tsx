import { View } from 'react-native'
import { UnsentDrafts } from '@/components/layout/Drafts'
import { BackHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import type { ScreenProps } from '@/components/layout/routes'
import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { IconCircle } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { listApplications } from '@/src/services/jobs'
import { usePages } from '@/src/services/pages'
import { applicationDrafts } from './applications'
import { ApplicationStatus } from './ApplicationStatus'

export function MyApplicationsScreen({ navigation }: ScreenProps<'MyApplications'>) {
  const query = usePages(['applications', 'all'], (cursor) => listApplications({ cursor }), {
    persist: true,
    paid: true,
  })
  const browse = { label: t('jobs.browse'), onPress: () => navigation.popTo('Home', { screen: 'Jobs' }) }
  return (
    <PagedList
      query={query}
      header={<BackHeader title={t('jobs.myApplications')} />}
      top={
        <UnsentDrafts
          kind={applicationDrafts}
          summary={({ jobTitle }) => <Text variant="strong">{jobTitle}</Text>}
          onEdit={({ values: { jobId, jobTitle } }) => navigation.navigate('Apply', { jobId, jobTitle })}
        />
      }
      renderItem={(application) => (
        <Card
          label={`${application.jobTitle}, ${t(`jobs.statuses.${application.status}`)}`}
          onPress={() => navigation.navigate('Application', { jobId: application.jobId })}
        >
          <View className="flex-row items-center gap-3">
            {application.locked ? <IconCircle name="briefcase" /> : <Avatar name={application.company} />}
            <View className="flex-1">
              <Text variant="strong" numberOfLines={3}>
                {application.jobTitle}
              </Text>
              {!application.locked && (
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {application.company}
                </Text>
              )}
            </View>
          </View>
          <ApplicationStatus application={application} />
        </Card>
      )}
      empty={{
        icon: 'send',
        title: t('jobs.noApplications'),
        hint: t('jobs.noApplicationsHint'),
        action: browse,
      }}
    />
  )
}
