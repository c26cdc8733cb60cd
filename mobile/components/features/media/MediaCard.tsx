import type { MediaItemPage } from '@wlj/contract/media'
import { View } from 'react-native'
import { RoomCard, TopicLine } from '@/components/layout/RoomCard'
import { Fact } from '@/components/ui/Badge'
import { Cover } from '@/components/ui/Cover'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMinutes } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

export const kindIcons = { article: 'file-text', podcast: 'headphones', video: 'play' } as const

export function MediaCard({ item }: { item: Listed<MediaItemPage> }) {
  return (
    <RoomCard
      room="media"
      name={item.title}
      locked={item.locked}
      to={{ screen: 'MediaItem', params: { id: item.id, kind: item.kind } }}
      className="flex-row items-center gap-4 p-3 pr-4"
    >
      <Cover
        subject={item.topic}
        seed={item.id}
        icon={kindIcons[item.kind]}
        className="min-h-24 w-24 self-stretch rounded-field"
      />
      <View className="flex-1 gap-1 py-1">
        <TopicLine topic={item.topic} tone="accent" locked={item.locked} />
        <Text variant="strong" numberOfLines={3}>
          {item.title}
        </Text>
        <Fact icon="clock" label={`${t(`media.kinds.${item.kind}`)} · ${formatMinutes(item.minutes)}`} />
      </View>
    </RoomCard>
  )
}
