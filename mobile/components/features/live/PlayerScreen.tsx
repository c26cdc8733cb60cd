import { isClosed, type LiveSession } from '@wlj/contract/live'
import { useEffect, useEffectEvent, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import type { ScreenProps } from '@/components/layout/routes'
import { Frame, Screen } from '@/components/layout/Screen'
import { VideoPlayer } from '@/components/layout/VideoPlayer'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { createChat, type Chat } from '@/src/services/chat'
import { useOffline } from '@/src/services/connection'
import { attend, useRefreshLive, useSession } from '@/src/services/live'
import { ChatBox } from './ChatBox'
import { ChatLog } from './ChatLog'
import { Aftermath, EmptyStage } from './Stage'

export function PlayerScreen({ route }: ScreenProps<'LivePlayer'>) {
  const query = useSession(route.params.id)
  return (
    <Loaded query={query}>
      {(session) =>
        session.locked || isClosed(session.state) ? (
          <Screen header={<BackHeader title={session.title} />}>
            {session.locked ? <LockNotice room="live" /> : <Aftermath session={session} />}
          </Screen>
        ) : (
          <Room session={session} />
        )
      }
    </Loaded>
  )
}

function Room({ session }: { session: LiveSession }) {
  const [chat] = useState(() => createChat(session.id))
  useEffect(() => chat.start(), [chat])

  // Going live, the end and being turned out all change what the other screens should show.
  const news = useStore(chat.store, ({ state, refusal }) => refusal ?? state)
  const refresh = useEffectEvent(useRefreshLive())
  useEffect(() => {
    if (news) void refresh()
  }, [news])

  const { width, height } = useWindowDimensions()
  const sideBySide = width > height && width >= 600
  return (
    <Frame header={<BackHeader title={session.title} />} footer={<ChatBox chat={chat} />}>
      <View className={classes('flex-1 gap-3 px-5 pt-2', sideBySide && 'flex-row')}>
        {/* It gives way to the chat when the keyboard leaves little room. */}
        <View
          className={classes(
            'overflow-hidden rounded-field',
            sideBySide ? 'w-3/5 self-start' : 'max-h-[55%]',
          )}
        >
          <Picture session={session} chat={chat} />
        </View>
        <ChatLog chat={chat} />
      </View>
    </Frame>
  )
}

function Picture({ session, chat }: { session: LiveSession; chat: Chat }) {
  const streaming = useStore(chat.store, (now) => now.streaming)
  const refusal = useStore(chat.store, (now) => now.refusal)
  const offline = useOffline()
  if (refusal) return <EmptyStage icon="video-off" title={refusal} />
  if (streaming)
    return (
      <VideoPlayer live title={session.title} fetchUrl={async () => (await attend(session.id)).streamUrl} />
    )
  if (offline) return <EmptyStage icon="wifi-off" title={t('media.connectToPlay')} />
  return <EmptyStage icon="video" title={t('live.waiting')} hint={t('live.waitingHint')} />
}
