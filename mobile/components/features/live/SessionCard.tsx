import type { LiveSessionPage } from '@wlj/contract/live'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Avatar } from '@/components/ui/Avatar'
import { Badge, Fact } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMinutes, formatMoment, formatTime } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

const fewSeats = 5

export function SessionCard({ session }: { session: Listed<LiveSessionPage> }) {
  const { startsAt } = session
  const weekday = formatMoment(startsAt, { weekday: 'short' })
  return (
    <RoomCard room="live" name={session.title} locked={session.locked} className="gap-4">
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
          <Text variant="overline" tone="muted" numberOfLines={1}>
            {session.topic}
          </Text>
          <Text variant="strong" numberOfLines={3}>
            {session.title}
          </Text>
          <Fact
            icon="clock"
            label={`${weekday} ${formatTime(startsAt)} · ${formatMinutes(session.durationMin)}`}
          />
        </View>
        {session.locked && <LockMark />}
      </View>
      <View className="flex-row items-center gap-2 border-t border-line pt-4">
        <Avatar name={session.hostName} size={28} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {session.hostName}
        </Text>
        <SeatsBadge session={session} />
      </View>
    </RoomCard>
  )
}

function SeatsBadge({ session }: { session: Listed<LiveSessionPage> }) {
  const left = session.capacity - session.seatsTaken
  if (!session.locked && session.state === 'live')
    return <Badge tone="danger" icon="radio" label={t('live.liveNow')} />
  if (left <= 0) return <Badge tone="muted" label={t('live.full')} />
  return <Badge tone={left <= fewSeats ? 'warning' : 'accent'} label={t('live.seatsLeft', { count: left })} />
}
