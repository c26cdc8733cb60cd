import type { Post, PostPage, PostPreview } from '@wlj/contract/community'
import { View } from 'react-native'
import { Byline } from '@/components/layout/Byline'
import { ItemMenu } from '@/components/layout/ItemMenu'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Badge, Fact } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { IconCircle } from '@/components/ui/Icon'
import { HiddenText } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatAge } from '@/src/lib/format'
import { deletePost } from '@/src/services/community'
import type { Listed } from '@/src/services/pages'
import { kindIcons } from './PostFields'
import { PostImages } from './PostImages'
import { useLike } from './use-like'

type Props<Shown> = {
  post: Shown
  /** On the post's own screen: all of its text, and its pictures uncropped. */
  whole?: boolean
  onGone?: () => void
}

export function PostCard({ post, ...props }: Props<Listed<PostPage>>) {
  return post.locked ? <Preview post={post} /> : <Readable post={post} {...props} />
}

const KindBadge = ({ post }: Props<PostPreview>) => (
  <View className="ml-auto">
    <Badge label={t(`community.kinds.${post.kind}`)} />
  </View>
)

function Preview({ post }: Props<PostPreview>) {
  const name = t(`community.previews.${post.kind}`)
  return (
    <RoomCard locked room="community" name={name} to={{ screen: 'Post', params: { id: post.id } }}>
      <View className="flex-row items-center gap-3">
        <IconCircle name={kindIcons[post.kind]} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="muted">
            {formatAge(post.createdAt)}
          </Text>
        </View>
        <LockMark />
      </View>
      <HiddenText seed={post.id} lines={3} />
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 border-t border-line pt-3">
        <Fact icon="heart" label={`${post.likeCount}`} />
        <Fact icon="message-circle" label={`${post.commentCount}`} />
        <KindBadge post={post} />
      </View>
    </RoomCard>
  )
}

const action = 'min-h-11 min-w-14 justify-center rounded-full px-2.5'

function Readable({ post, whole, onGone }: Props<Post>) {
  const { id, kind, text } = post
  const openPaid = useOpenPaid()
  const open = () => openPaid({ room: 'community', to: { screen: 'Post', params: { id } } })
  const edit = () => openPaid({ room: 'community', to: { screen: 'EditPost', params: { id, kind, text } } })
  const { liked, likeCount, toggle } = useLike(post)
  const likes = t('community.likes', { count: likeCount })
  const comments = t('community.comments', { count: post.commentCount })

  return (
    <View role="article">
      <Card className="pb-2">
        <Byline item={post}>
          <View className="-mr-2">
            <ItemMenu type="post" item={post} remove={deletePost} onEdit={edit} onGone={onGone} />
          </View>
        </Byline>
        {post.state === 'hidden' && (
          <View className="gap-0.5 rounded-row bg-warning-tint p-3">
            <Text variant="label" tone="warning">
              {t('community.hidden')}
            </Text>
            <Text variant="small">{t('community.hiddenHint')}</Text>
          </View>
        )}
        {whole ? (
          <>
            <Text selectable>{text}</Text>
            <PostImages whole images={post.images} />
          </>
        ) : (
          <Touchable gentle label={text} onPress={open} className="gap-3">
            <Text numberOfLines={6}>{text}</Text>
            <PostImages images={post.images} />
          </Touchable>
        )}
        <View className="flex-row flex-wrap items-center border-t border-line pt-2">
          <View className="-ml-2.5 flex-row items-center">
            <Touchable
              label={`${t(liked ? 'community.unlike' : 'community.like')}, ${likes}`}
              onPress={toggle}
              className={classes(action, liked && 'bg-accent-tint')}
            >
              <Fact icon="heart" tone={liked ? 'accent' : 'muted'} label={`${likeCount}`} />
            </Touchable>
            <Touchable label={comments} disabled={whole} onPress={open} className={action}>
              <Fact icon="message-circle" label={`${post.commentCount}`} />
            </Touchable>
          </View>
          <KindBadge post={post} />
        </View>
      </Card>
    </View>
  )
}
