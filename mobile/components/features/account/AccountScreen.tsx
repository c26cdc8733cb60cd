import { BackHeader } from '@/components/layout/Headers'
import { LegalLinks } from '@/components/layout/LegalLinks'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { confirm } from '@/components/ui/Confirm'
import { Row, RowGroup } from '@/components/ui/Row'
import { t } from '@/src/i18n'
import { signOut } from '@/src/services/account'
import { useMe } from '@/src/services/me'
import { Identity } from './Identity'
import { ReminderSwitch } from './ReminderSwitch'
import { SubscriptionPanel } from './SubscriptionPanel'

async function confirmSignOut() {
  const action = t('account.signOut')
  if (await confirm({ title: t('account.signOutTitle'), message: t('account.signOutHint'), action }))
    await signOut()
}

export function AccountScreen({ navigation: { navigate } }: ScreenProps<'Account'>) {
  const { supportCode, email } = useMe()
  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      <Identity />
      <SubscriptionPanel />
      <ReminderSwitch />
      <RowGroup title={t('account.profileAndPrivacy')}>
        <Row icon="edit-2" title={t('account.editProfile')} onPress={() => navigate('EditProfile')} />
        <Row icon="shield" title={t('safety.blockedPeople')} onPress={() => navigate('Blocked')} />
        <Row
          icon="trash-2"
          tone="danger"
          title={t('deletion.request')}
          onPress={() => navigate('Deletion')}
        />
      </RowGroup>
      <RowGroup title={t('account.help')}>
        <Row icon="life-buoy" title={supportCode} hint={t('account.supportHint')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="log-out"
          tone="muted"
          title={t('account.signOut')}
          hint={email ?? undefined}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <LegalLinks />
    </Screen>
  )
}
