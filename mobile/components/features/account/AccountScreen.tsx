import { BackHeader } from '@/components/layout/Headers'
import { LegalLinks } from '@/components/layout/LegalLinks'
import { Screen } from '@/components/layout/Screen'
import { confirm } from '@/components/ui/Confirm'
import { Row, RowGroup } from '@/components/ui/Row'
import { t } from '@/src/i18n'
import { signOut } from '@/src/services/account'
import { useMe } from '@/src/services/me'
import { Identity } from './Identity'
import { SubscriptionPanel } from './SubscriptionPanel'

async function confirmSignOut() {
  const action = t('account.signOut')
  if (await confirm({ title: t('account.signOutTitle'), message: t('account.signOutHint'), action }))
    await signOut()
}

export function AccountScreen() {
  const { supportCode, email } = useMe()
  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      <Identity />
      <SubscriptionPanel />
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
