import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { listPosts } from '@/src/services/community'
import { usePages } from '@/src/services/pages'
import { PostCard } from './PostCard'

export function CommunityScreen() {
  const query = usePages(['posts'], (cursor) => listPosts({ cursor }), { persist: true, paid: true })
  return (
    <PagedList
      room="community"
      query={query}
      top={<RoomHeader room="community" back />}
      renderItem={(post) => <PostCard post={post} />}
      empty={{ icon: roomIcons.community, title: t('community.emptyTitle'), hint: t('community.emptyHint') }}
    />
  )
}
