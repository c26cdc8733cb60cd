import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { listLiveSessions } from '@/src/services/live'
import { usePages } from '@/src/services/pages'
import { SessionCard } from './SessionCard'

export function LiveScreen() {
  const query = usePages(['live-sessions'], (cursor) => listLiveSessions({ cursor }), {
    persist: true,
    paid: true,
  })
  return (
    <PagedList
      room="live"
      query={query}
      top={<RoomHeader room="live" />}
      renderItem={(session) => <SessionCard session={session} />}
      empty={{ icon: roomIcons.live, title: t('live.emptyTitle'), hint: t('live.emptyHint') }}
    />
  )
}
