import { isClosed, sessionTimes, type LiveSessionDetail } from '@wlj/contract/live'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import { roomIcons, type ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Badge } from '@/components/ui/Badge'
import { Cover } from '@/components/ui/Cover'
import { Row, RowGroup } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMoment, formatTime } from '@/src/lib/format'
import { useSeats, useSession } from '@/src/services/live'
import { itemsOf } from '@/src/services/pages'
import { HostControls } from './HostControls'
import { GiveUpButton, SeatControls } from './SeatControls'
import { SessionBadge } from './SessionCard'
import { Aftermath } from './Stage'

export function SessionScreen({ route }: ScreenProps<'Session'>) {
  const query = useSession(route.params.id)
  return (
    <Loaded query={query} title={t('live.session')}>
      {(session) => <Details session={session} />}
    </Loaded>
  )
}

function Details({ session }: { session: LiveSessionDetail }) {
  const seat = itemsOf(useSeats().data).find(({ id }) => id === session.id)
  const closed = !session.locked && isClosed(session.state)
  const { startsAt, seatsTaken, capacity } = session

  function controls() {
    if (session.locked) return seat && <GiveUpButton id={session.id} />
    if (closed) return undefined
    return session.hosting ? <HostControls session={session} /> : <SeatControls session={session} />
  }

  return (
    <Screen header={<BackHeader title={t('live.session')} />} footer={controls()}>
      {session.locked && <LockNotice room="live" />}
      {closed && <Aftermath session={session} />}
      {!closed && !session.locked && (
        <Cover
          subject={session.topic}
          seed={session.id}
          icon={roomIcons.live}
          className="h-36 rounded-card"
        />
      )}
      <View className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <Badge tone="muted" label={session.topic} />
          <SessionBadge session={session.locked && seat ? { ...seat, registered: true } : session} />
        </View>
        <Text variant="title">{session.title}</Text>
      </View>
      <RowGroup>
        <Row
          icon="calendar"
          title={formatMoment(startsAt, { weekday: 'long', day: 'numeric', month: 'long' })}
          hint={t('live.yourTime', {
            from: formatTime(startsAt),
            to: formatTime(new Date(sessionTimes(session).end)),
          })}
        />
        {session.hostName !== '' && <Row icon="mic" title={session.hostName} hint={t('live.host')} />}
        {!closed && <Row icon="users" title={t('live.seatsTaken', { taken: seatsTaken, capacity })} />}
      </RowGroup>
    </Screen>
  )
}
