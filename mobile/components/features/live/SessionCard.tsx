import { useNavigation } from '@react-navigation/native'
import type { LiveSession, LiveSessionPreview } from '@wlj/contract/live'
import { View } from 'react-native'
import { RoomCard, TopicLine } from '@/components/layout/RoomCard'
import { Avatar } from '@/components/ui/Avatar'
import { Badge, Fact } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMinutes, formatMoment, formatTime } from '@/src/lib/format'
import { useJoinWindow } from './use-by-clock'

const fewSeats = 5

/** A preview, a seat of hers or the whole session. */
export type AnySession = LiveSessionPreview & Partial<LiveSession> & { locked: boolean }

export function SessionCard({ session }: { session: AnySession }) {
  const { navigate } = useNavigation()
  const { id, title, locked } = session
  // A seat of hers opens without the Paywall, so that she can give it up after a lapse.
  return session.registered ? (
    <Card label={title} onPress={() => navigate('Session', { id })} className="gap-4">
      <Summary session={session} />
    </Card>
  ) : (
    <RoomCard
      room="live"
      name={title}
      locked={locked}
      to={{ screen: 'Session', params: { id } }}
      className="gap-4"
    >
      <Summary session={session} />
    </RoomCard>
  )
}

function Summary({ session }: { session: AnySession }) {
  const { startsAt } = session
  const weekday = formatMoment(startsAt, { weekday: 'short' })
  return (
    <>
      <View className="flex-row items-start gap-4">
        <View className="min-w-14 items-center rounded-row bg-accent-tint px-2 py-2.5">
          <Text variant="overline" tone="accent">
            {formatMoment(startsAt, { month: 'short' })}
          </Text>
          <Text variant="heading" tone="accent" className="text-2xl">
            {formatMoment(startsAt, { day: 'numeric' })}
          </Text>
        </View>
        <View className="flex-1 gap-1">
          <TopicLine topic={session.topic} tone="muted" locked={session.locked} />
          <Text variant="strong" numberOfLines={3}>
            {session.title}
          </Text>
          <Fact
            icon="clock"
            label={`${weekday} ${formatTime(startsAt)} · ${formatMinutes(session.durationMin)}`}
          />
        </View>
      </View>
      <View className="flex-row items-center gap-2 border-t border-line pt-4">
        <Avatar name={session.hostName} size={28} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {session.hostName}
        </Text>
        <SessionBadge session={session} />
      </View>
    </>
  )
}

export function SessionBadge({ session }: { session: AnySession }) {
  const { state } = session
  const left = session.capacity - session.seatsTaken
  const over = useJoinWindow({ ...session, state: state ?? 'scheduled' }) === 'over'
  if (state === 'live') return <Badge tone="danger" icon="radio" label={t('live.liveNow')} />
  if (state === 'canceled') return <Badge tone="warning" icon="slash" label={t('live.canceled')} />
  if (session.recordingKey) return <Badge icon="play" label={t('live.recording')} />
  if (over) return <Badge tone="muted" label={t('live.ended')} />
  if (session.registered) return <Badge icon="check" label={t('live.registered')} />
  if (left <= 0) return <Badge tone="muted" label={t('live.full')} />
  return <Badge tone={left <= fewSeats ? 'warning' : 'accent'} label={t('live.seatsLeft', { count: left })} />
}
