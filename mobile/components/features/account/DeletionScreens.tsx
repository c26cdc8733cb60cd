import { useMutation } from '@tanstack/react-query'
import { erasureDate, erasureDelay } from '@wlj/contract/deletion'
import { DAY } from '@wlj/contract/time'
import { View } from 'react-native'
import { BackHeader, TitleHeader } from '@/components/layout/Headers'
import { Screen } from '@/components/layout/Screen'
import { Button, type ButtonProps } from '@/components/ui/Button'
import { confirm } from '@/components/ui/Confirm'
import { EmptyState } from '@/components/ui/EmptyState'
import { Row, RowGroup } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatDate } from '@/src/lib/format'
import { leaveDeletionAddress } from '@/src/platform/deletion-address'
import { requestDeletion, signOut } from '@/src/services/account'
import { useMe } from '@/src/services/me'
import { showToast } from '@/src/stores/toast'

const days = erasureDelay / DAY

/** The confirmation says all that matters, so the button can stand alone on any screen. */
export function DeletionButton(look: Pick<ButtonProps, 'small' | 'variant'>) {
  const deletion = useMutation({
    mutationFn: requestDeletion,
    onSuccess: () => showToast(t('deletion.requested')),
  })
  async function ask() {
    const question = { title: t('deletion.confirmTitle'), message: t('deletion.confirmHint', { days }) }
    if (await confirm({ ...question, action: t('deletion.confirm'), destructive: true })) deletion.mutate()
  }
  return (
    <Button
      variant="danger"
      label={t('deletion.request')}
      loading={deletion.isPending}
      onPress={ask}
      {...look}
    />
  )
}

function Consequences() {
  const { email, displayName } = useMe()
  return (
    <>
      <Text tone="muted">{t('deletion.intro', { account: email ?? displayName })}</Text>
      <RowGroup title={t('deletion.atOnce')}>
        <Row
          icon="credit-card"
          tone="warning"
          title={t('deletion.renewals')}
          hint={t('deletion.renewalsHint')}
        />
        <Row
          icon="message-circle"
          tone="warning"
          title={t('deletion.words')}
          hint={t('deletion.wordsHint')}
        />
      </RowGroup>
      <RowGroup title={t('deletion.later', { days })}>
        <Row icon="trash-2" tone="warning" title={t('deletion.erased')} hint={t('deletion.erasedHint')} />
        <Row
          icon="briefcase"
          tone="warning"
          title={t('deletion.applications')}
          hint={t('deletion.applicationsHint')}
        />
      </RowGroup>
    </>
  )
}

export function DeletionScreen() {
  return (
    <Screen header={<BackHeader title={t('deletion.title')} />} footer={<DeletionButton />}>
      <Consequences />
    </Screen>
  )
}

/** What the web address for deletion shows once she has signed in, whatever state her account is in. */
export function DeletionAddressScreen() {
  return (
    <Screen
      footer={
        <>
          <DeletionButton />
          <Button small variant="plain" label={t('deletion.keep')} onPress={leaveDeletionAddress} />
        </>
      }
    >
      <TitleHeader eyebrow={t('common.appName')} title={t('deletion.title')} icon="trash-2" />
      <Consequences />
    </Screen>
  )
}

export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }) {
  const dates = { asked: formatDate(requestedAt), erased: formatDate(erasureDate(requestedAt)) }
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon="clock"
          tone="warning"
          title={t('deletion.pending')}
          hint={t('deletion.pendingHint', dates)}
        />
      </View>
      <Button variant="outline" label={t('account.signOut')} onPress={signOut} />
    </Screen>
  )
}
