import { View } from 'react-native'
import { roomIcons, type Room, type Wish } from '@/components/layout/routes'
import { Badge } from '@/components/ui/Badge'
import { Hero } from '@/components/ui/Cover'
import { Icon, IconCircle } from '@/components/ui/Icon'
import { Section } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'

const rooms = Object.keys(roomIcons) as Room[]

/** Names what she tapped, or else what the membership is for. */
export function Pitch({ wish, returning }: { wish?: Wish; returning: boolean }) {
  const headline = t(returning ? 'gate.paywall.returning' : 'gate.paywall.headline')
  return (
    <Hero>
      <Badge
        tone="white"
        icon={wish ? 'unlock' : 'star'}
        label={wish ? t(`gate.paywall.unlock.${wish.room}`) : t('gate.paywall.eyebrow')}
      />
      <Text variant={wish?.name ? 'title' : 'display'} tone="white" numberOfLines={4}>
        {wish?.name ?? headline}
      </Text>
      <Text variant="small" tone="white">
        {t(wish?.name ? 'gate.paywall.andTheRest' : 'gate.paywall.promise')}
      </Text>
      <View className="flex-row justify-between pt-2">
        {rooms.map((room) => (
          <View
            key={room}
            className={classes(
              'h-9 w-9 items-center justify-center rounded-lg',
              room === wish?.room ? 'bg-white/30' : 'bg-white/10',
            )}
          >
            <Icon name={roomIcons[room]} size={17} tone="white" />
          </View>
        ))}
      </View>
    </Hero>
  )
}

export function Benefits() {
  return (
    <Section title={t('gate.paywall.included')}>
      {rooms.map((room) => (
        <View key={room} className="flex-row items-center gap-3 py-0.5">
          <IconCircle name={roomIcons[room]} size={40} />
          <View className="flex-1">
            <Text variant="label" className="font-bold">
              {t(`common.rooms.${room}`)}
            </Text>
            <Text variant="small" tone="muted">
              {t(`gate.gives.${room}`)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  )
}
