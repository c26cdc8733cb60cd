import type { LiveSessionQuery } from '@wlj/contract/live'
import { useState, type ReactNode } from 'react'
import { RoomHeader, TitleHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { ChipRail, Choices } from '@/components/ui/Chips'
import { t } from '@/src/i18n'
import { useHostedSessions, useSeats, useSessions } from '@/src/services/live'
import { NextSession } from './NextSession'
import { SessionCard } from './SessionCard'

const lists = ['upcoming', 'seats', 'past'] as const
type List = (typeof lists)[number]

const emptyOf = (list: List | 'hosted') => ({
  icon: roomIcons.live,
  title: t(`live.empty.${list}.title`),
  hint: t(`live.empty.${list}.hint`),
})

export function LiveScreen() {
  const [list, setList] = useState<List>('upcoming')
  const top = (
    <>
      <RoomHeader room="live" />
      <ChipRail>
        <Choices
          choices={lists.map((value) => ({ value, label: t(`live.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      </ChipRail>
      {list === 'upcoming' && <NextSession />}
    </>
  )
  if (list === 'seats') return <Seats top={top} onBrowse={() => setList('upcoming')} />
  return <Sessions top={top} when={list} />
}

function Sessions({ top, when }: { top: ReactNode; when: LiveSessionQuery['when'] }) {
  return (
    <PagedList
      room="live"
      query={useSessions(when)}
      top={top}
      renderItem={(session) => <SessionCard session={session} />}
      empty={emptyOf(when)}
    />
  )
}

function Seats({ top, onBrowse }: { top: ReactNode; onBrowse: () => void }) {
  return (
    <PagedList
      query={useSeats()}
      top={top}
      renderItem={(seat) => <SessionCard session={{ ...seat, registered: true }} />}
      empty={{ ...emptyOf('seats'), action: { label: t('live.browse'), onPress: onBrowse } }}
    />
  )
}

export function HostedScreen() {
  return (
    <PagedList
      query={useHostedSessions()}
      top={<TitleHeader back staff eyebrow={t('expert.mode')} title={t('live.mySessions')} icon="radio" />}
      renderItem={(session) => <SessionCard session={session} />}
      empty={{ ...emptyOf('hosted'), tone: 'staff' }}
    />
  )
}
