import { View } from 'react-native'
import { Badge, Fact } from '@/components/ui/Badge'
import { Hero } from '@/components/ui/Cover'
import { tints } from '@/components/ui/Icon'
import { Bone, Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useSubscriptionStatus } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import type { Explanation } from './use-explanation'

function usePlanName() {
  const status = useSubscriptionStatus()
  const plan = status?.planId ?? status?.productId
  return status?.access && (plan === 'monthly' || plan === 'yearly') ? t(`gate.plans.${plan}`) : null
}

/** Her standing as a card: emerald when all is well, grey with no subscription, tinted when something needs her. */
export function StandingHero({ explanation }: { explanation: Explanation | null }) {
  const planName = usePlanName()
  if (!explanation) {
    return (
      <Skeleton>
        <Bone className="h-48 rounded-card" />
      </Skeleton>
    )
  }

  const { remedy, icon, badge, title, hint } = explanation
  const tone = remedy === 'plans' ? 'muted' : explanation.tone
  const well = tone === 'accent' || tone === 'staff'
  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-4">
        <Text variant="overline" tone={well ? 'white' : tone}>
          {planName ?? t('account.subscription')}
        </Text>
        {well ? (
          <Badge tone="white" icon={icon} label={badge} />
        ) : (
          <Fact tone={tone} icon={icon} label={badge} />
        )}
      </View>
      <Text variant="title" tone={well ? 'white' : 'ink'}>
        {title}
      </Text>
      <Text variant="small" tone={well ? 'white' : 'muted'}>
        {hint}
      </Text>
    </>
  )
  return well ? (
    <Hero className="gap-2">{content}</Hero>
  ) : (
    <View className={classes('gap-2 rounded-card p-6', tints[tone])}>{content}</View>
  )
}
