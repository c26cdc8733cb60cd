import { useMutation } from '@tanstack/react-query'
import type { Course } from '@wlj/contract/learn'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Hero } from '@/components/ui/Cover'
import { EmptyState } from '@/components/ui/EmptyState'
import { Icon } from '@/components/ui/Icon'
import { Row, RowGroup } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatDate } from '@/src/lib/format'
import { sharePdf } from '@/src/platform/printing'
import { useMe } from '@/src/services/me'
import { showToast } from '@/src/stores/toast'
import { certificatePage } from './certificate-page'
import { useEnrollment } from './queries'

const header = <BackHeader title={t('learn.certificate.name')} />

export function CertificateScreen({ route, navigation }: ScreenProps<'Certificate'>) {
  return (
    <Loaded query={useEnrollment(route.params.courseId)} title={t('learn.certificate.name')}>
      {({ enrollment }) =>
        enrollment?.completedAt ? (
          <Earned course={enrollment.course} completedAt={enrollment.completedAt} navigation={navigation} />
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="award"
              title={t('learn.certificate.none')}
              hint={t('learn.certificate.noneHint')}
            />
          </Screen>
        )
      }
    </Loaded>
  )
}

type Props = { course: Course; completedAt: string } & Pick<ScreenProps<'Certificate'>, 'navigation'>

function Earned({ course: { id, title, skills }, completedAt, navigation }: Props) {
  const name = useMe().displayName
  const earned = t('learn.certificate.earnedOn', { date: formatDate(completedAt) })
  const sharing = useMutation({
    mutationFn: () =>
      sharePdf(certificatePage({ name, course: title, skills, earned }), t('learn.certificate.title')),
    onError: (): void => showToast(t('learn.certificate.shareFailed'), () => sharing.mutate()),
    meta: { quiet: true },
  })
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="share"
          label={t('learn.certificate.share')}
          loading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }
    >
      <Hero className="p-3">
        <View className="items-center gap-2 rounded-field border border-white/20 px-4 py-8">
          <Icon name="award" size={48} tone="white" />
          <Text role="heading" variant="overline" tone="white" className="mb-4 mt-1 text-center">
            {t('learn.certificate.title')}
          </Text>
          <Text variant="small" tone="white" className="text-center">
            {t('learn.certificate.awardedTo')}
          </Text>
          <Text variant="display" tone="white" className="max-w-full text-center">
            {name}
          </Text>
          <Text variant="small" tone="white" className="text-center">
            {t('learn.certificate.completed')}
          </Text>
          <Text variant="heading" tone="white" className="max-w-full text-center text-xl">
            {title}
          </Text>
          <Text variant="caption" tone="white" className="mt-4 text-center">
            {earned}
          </Text>
        </View>
      </Hero>
      <RowGroup>
        {skills.length > 0 && (
          <Row
            icon="briefcase"
            title={t('learn.certificate.jobs')}
            hint={skills.join(' · ')}
            onPress={() => navigation.popTo('Home', { screen: 'Jobs', params: { skill: skills } })}
          />
        )}
        <Row
          icon="book-open"
          title={t('learn.backToCourse')}
          onPress={() => navigation.popTo('Course', { id })}
        />
      </RowGroup>
    </Screen>
  )
}
