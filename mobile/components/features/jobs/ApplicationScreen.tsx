import { useMutation, useQueryClient } from '@tanstack/react-query'
import { undecidedStatuses, type Application } from '@wlj/contract/jobs'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { confirm } from '@/components/ui/Confirm'
import { EmptyState } from '@/components/ui/EmptyState'
import { Prose } from '@/components/ui/Prose'
import { Row, RowGroup, Section } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { withdrawApplication } from '@/src/services/jobs'
import { useApplication } from './applications'
import { ApplicationStatus } from './ApplicationStatus'

/** Stays open to her when her subscription lapses. */
export function ApplicationScreen({ route }: ScreenProps<'Application'>) {
  const title = t('jobs.application')
  return (
    <Loaded query={useApplication(route.params.jobId)} title={title}>
      {({ application }) => (
        <Screen header={<BackHeader title={title} />}>
          {application ? (
            <Sent application={application} />
          ) : (
            <EmptyState icon="send" title={t('jobs.noApplications')} />
          )}
        </Screen>
      )}
    </Loaded>
  )
}

function Sent({ application }: { application: Application }) {
  const { id, jobId, jobTitle, status, coverNote, cvUrl, portfolioUrl, replyEmail } = application
  const client = useQueryClient()
  const openPaid = useOpenPaid()
  const withdrawing = useMutation({
    mutationFn: () => withdrawApplication(id),
    // A refusal means that its status has changed too.
    onSettled: () => client.invalidateQueries({ queryKey: ['applications'] }),
  })
  async function withdraw() {
    const question = { title: t('jobs.withdrawTitle'), message: t('jobs.withdrawHint') }
    if (await confirm({ ...question, action: t('jobs.withdraw'), destructive: true })) withdrawing.mutate()
  }

  return (
    <>
      <Card>
        <Text variant="title" className="text-xl">
          {jobTitle}
        </Text>
        <ApplicationStatus application={application} />
        <Text variant="small" tone="muted">
          {t(`jobs.statusHints.${status}`)}
        </Text>
      </Card>
      <Section title={t('jobs.coverNote')}>
        <Prose text={coverNote} />
      </Section>
      <RowGroup>
        <Row
          icon="file-text"
          title={t(cvUrl ? 'jobs.cvLink' : 'jobs.withProfile')}
          hint={cvUrl ?? undefined}
        />
        {portfolioUrl && <Row icon="link" title={t('jobs.portfolioLink')} hint={portfolioUrl} />}
        {replyEmail && <Row icon="mail" title={t('jobs.replyEmail')} hint={replyEmail} />}
        <Row
          icon="briefcase"
          title={t('jobs.viewJob')}
          onPress={() =>
            openPaid({ room: 'jobs', name: jobTitle, to: { screen: 'Job', params: { id: jobId } } })
          }
        />
      </RowGroup>
      {undecidedStatuses.includes(status) && (
        <Button
          variant="danger"
          label={t('jobs.withdrawApplication')}
          loading={withdrawing.isPending}
          onPress={withdraw}
        />
      )}
    </>
  )
}
