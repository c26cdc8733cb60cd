import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { listMediaItems } from '@/src/services/media'
import { usePages } from '@/src/services/pages'
import { MediaCard } from './MediaCard'

export function MediaScreen() {
  const query = usePages(['media-items'], (cursor) => listMediaItems({ cursor }), {
    persist: true,
    paid: true,
  })
  return (
    <PagedList
      room="media"
      query={query}
      top={<RoomHeader room="media" />}
      renderItem={(item) => <MediaCard item={item} />}
      empty={{ icon: roomIcons.media, title: t('media.emptyTitle'), hint: t('media.emptyHint') }}
    />
  )
}
