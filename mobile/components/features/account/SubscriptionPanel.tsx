import { Linking, View } from 'react-native'
import { RestoreButton } from '@/components/layout/RestoreButton'
import { StandingHero } from '@/components/layout/StandingHero'
import { useExplanation } from '@/components/layout/use-explanation'
import { Button } from '@/components/ui/Button'
import { useGate, useSubscriptionStatus } from '@/src/gate/hooks'
import { t } from '@/src/i18n'

/** Her status and its one action. Manage and Restore stay within reach whatever the status is. */
export function SubscriptionPanel() {
  const explanation = useExplanation()
  const { billing } = useGate()
  const manageUrl = useSubscriptionStatus()?.manageUrl
  const leadsElsewhere = explanation?.remedy === 'plans' || explanation?.remedy === 'recheck'
  return (
    <View className="gap-3">
      <StandingHero explanation={explanation} />
      {explanation?.action && (
        <Button variant={explanation.remedy === 'manage' ? 'outline' : 'primary'} {...explanation.action} />
      )}
      {explanation?.standing !== 'staff' && (
        <View className="flex-row flex-wrap justify-center">
          {billing && <RestoreButton billing={billing} />}
          {manageUrl && leadsElsewhere && (
            <Button
              small
              variant="plain"
              label={t('gate.actions.manage')}
              onPress={() => Linking.openURL(manageUrl)}
            />
          )}
        </View>
      )}
    </View>
  )
}
