import { Linking, View } from 'react-native'
import { Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { useSubscriptionStatus } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { signOut } from '@/src/services/account'
import { useMe } from '@/src/services/me'
import { DeletionButton } from './DeletionScreens'

export function SuspendedScreen() {
  const { supportCode } = useMe()
  const manageUrl = useSubscriptionStatus()?.manageUrl
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon="slash"
          tone="danger"
          title={t('account.suspendedTitle')}
          hint={t('account.suspendedHint', { code: supportCode })}
        />
      </View>
      {manageUrl && (
        <Button
          variant="tinted"
          label={t('gate.actions.manage')}
          onPress={() => Linking.openURL(manageUrl)}
        />
      )}
      <Button variant="outline" label={t('account.signOut')} onPress={signOut} />
      <DeletionButton small variant="plain" />
    </Screen>
  )
}
