import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { Linking } from 'react-native'
import type { ButtonProps } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import { useGate, useStanding, useSubscriptionStatus } from '@/src/gate/hooks'
import { remedies, type Remedy, type Standing } from '@/src/gate/standing'
import { t } from '@/src/i18n'
import { formatDate } from '@/src/lib/format'
import type { Tone } from '@/src/theme/palette'

const looks: Record<Exclude<Standing, 'checking'>, { icon: IconName; tone: Tone }> = {
  unheard: { icon: 'cloud-off', tone: 'muted' },
  unconfirmed: { icon: 'wifi-off', tone: 'warning' },
  unlocking: { icon: 'unlock', tone: 'accent' },
  never_subscribed: { icon: 'lock', tone: 'accent' },
  payment_pending: { icon: 'clock', tone: 'warning' },
  renewing: { icon: 'check', tone: 'accent' },
  ending: { icon: 'calendar', tone: 'accent' },
  grace: { icon: 'credit-card', tone: 'warning' },
  on_hold: { icon: 'credit-card', tone: 'danger' },
  paused: { icon: 'pause', tone: 'warning' },
  ended: { icon: 'lock', tone: 'accent' },
  staff: { icon: 'shield', tone: 'staff' },
}

export type Explanation = NonNullable<ReturnType<typeof useExplanation>>

/** Her standing in words, with its one action. Rooms, the Paywall and Account all tell it from here. */
export function useExplanation() {
  const navigation = useNavigation()
  const { gate } = useGate()
  const standing = useStanding()
  const status = useSubscriptionStatus()
  const recheck = useMutation({ mutationFn: gate.recheck })
  if (standing === 'checking') return null

  function actionFor(remedy: Remedy): ButtonProps {
    const manageUrl = status?.manageUrl
    if (remedy === 'plans')
      return { label: t('gate.actions.plans'), onPress: () => navigation.navigate('Paywall') }
    if (remedy === 'recheck' || !manageUrl) {
      return { label: t('gate.actions.recheck'), loading: recheck.isPending, onPress: () => recheck.mutate() }
    }
    // Coming back from the store is a return to the foreground, which refreshes.
    return {
      label: t(`gate.actions.${remedy}`),
      icon: 'external-link',
      onPress: () => void Linking.openURL(manageUrl),
    }
  }

  const remedy = remedies[standing]
  const date = status?.expiresAt ? formatDate(status.expiresAt) : ''
  return {
    standing,
    remedy,
    ...looks[standing],
    badge: t(`gate.standing.${standing}.badge`),
    title: t(`gate.standing.${standing}.title`, { date }),
    hint: t(`gate.standing.${standing}.hint`),
    action: remedy && actionFor(remedy),
  }
}
