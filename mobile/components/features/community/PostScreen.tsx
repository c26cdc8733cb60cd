import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { PostDetail } from '@wlj/contract/community'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import { PagedList } from '@/components/layout/PagedList'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { getPost, listComments } from '@/src/services/community'
import { usePages } from '@/src/services/pages'
import { CommentBox } from './CommentBox'
import { CommentCard } from './CommentCard'
import { PostCard } from './PostCard'

const header = <BackHeader title={t('community.post')} />

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { id } = route.params
  const query = useQuery({
    queryKey: ['posts', 'everyone', id],
    queryFn: () => getPost(id),
    meta: { paid: true, persist: true },
  })
  return (
    <Loaded query={query} title={t('community.post')}>
      {(post) =>
        post.locked ? (
          <Screen header={header}>
            <LockNotice room="community" />
            <PostCard post={post} />
          </Screen>
        ) : (
          <Conversation post={post} />
        )
      }
    </Loaded>
  )
}

function Conversation({ post }: { post: PostDetail }) {
  const navigation = useNavigation()
  const comments = usePages(['comments', post.id], (cursor) => listComments(post.id, { cursor }), {
    paid: true,
  })
  return (
    <PagedList
      query={comments}
      header={header}
      top={<PostCard whole post={post} onGone={navigation.goBack} />}
      renderItem={(comment) => <CommentCard comment={comment} />}
      empty={
        <Text tone="muted" className="py-4 text-center">
          {t('community.noComments')}
        </Text>
      }
      footer={<CommentBox postId={post.id} />}
    />
  )
}
