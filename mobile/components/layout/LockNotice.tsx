import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon, tints } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useVerdict } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import type { Room } from './routes'
import { useExplanation } from './use-explanation'

/** Says why a room is locked, or soon will be, and offers the one action that helps. Otherwise nothing. */
export function LockNotice({ room }: { room?: Room }) {
  const verdict = useVerdict()
  const explanation = useExplanation()
  if (!explanation || (verdict !== 'locked' && explanation.standing !== 'grace')) return null

  const { standing, remedy, icon, tone, title, hint, action } = explanation
  const gives = room && remedy === 'plans' ? t(`gate.gives.${room}`) : undefined
  const preview = gives && standing === 'never_subscribed'
  return (
    <View
      role="status"
      className={classes('flex-row flex-wrap items-center gap-3 rounded-field p-4', tints[tone])}
    >
      <View
        className={classes('shrink grow gap-0.5', preview ? 'basis-32' : gives ? 'basis-44' : 'basis-full')}
      >
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="label" tone={tone} className="shrink font-bold">
            {preview ? t('gate.preview') : title}
          </Text>
        </View>
        <Text variant="small">{gives ?? hint}</Text>
      </View>
      {action && <Button small variant={remedy === 'recheck' ? 'outline' : 'primary'} {...action} />}
    </View>
  )
}
