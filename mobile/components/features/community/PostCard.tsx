import type { PostPage } from '@wlj/contract/community'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Avatar } from '@/components/ui/Avatar'
import { Badge, Fact } from '@/components/ui/Badge'
import { IconCircle } from '@/components/ui/Icon'
import { HiddenText } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatAge } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

export const kindIcons = { self: 'smile', business: 'shopping-bag', idea: 'zap', interest: 'star' } as const

export function PostCard({ post }: { post: Listed<PostPage> }) {
  const name = post.locked ? t(`community.previews.${post.kind}`) : post.author.displayName
  return (
    <RoomCard room="community" name={name} locked={post.locked}>
      <View className="flex-row items-center gap-3">
        {post.locked ? <IconCircle name={kindIcons[post.kind]} /> : <Avatar name={name} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[formatAge(post.createdAt), !post.locked && post.author.headline].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {post.locked && <LockMark />}
      </View>
      {post.locked ? <HiddenText seed={post.id} lines={3} /> : <Text numberOfLines={6}>{post.text}</Text>}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 border-t border-line pt-3">
        <Fact icon="heart" label={t('community.likes', { count: post.likeCount })} />
        <Fact icon="message-circle" label={t('community.comments', { count: post.commentCount })} />
        <View className="ml-auto">
          <Badge label={t(`community.kinds.${post.kind}`)} />
        </View>
      </View>
    </RoomCard>
  )
}
