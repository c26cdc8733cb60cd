import type { ChatMessage } from '@wlj/contract/chat'
import { memo } from 'react'
import { FlatList, View } from 'react-native'
import { useStore } from 'zustand'
import { Avatar } from '@/components/ui/Avatar'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatTime } from '@/src/lib/format'
import type { Chat } from '@/src/services/chat'
import { useMe } from '@/src/services/me'

export function ChatLog({ chat }: { chat: Chat }) {
  const { link, messages } = useStore(chat.store)
  const me = useMe()
  return (
    <View role="log" aria-label={t('live.chat')} className="flex-1">
      <View className="min-h-7 flex-row items-center justify-between">
        <Text variant="overline" tone="muted">
          {t('live.chat')}
        </Text>
        {link === 'connecting' && <Badge tone="muted" label={t('live.connecting')} />}
        {link === 'reconnecting' && <Badge tone="warning" icon="refresh-cw" label={t('live.reconnecting')} />}
      </View>
      {link === 'open' && messages.length === 0 ? (
        <Text variant="small" tone="muted" className="m-auto px-8 text-center">
          {t('live.chatEmpty')}
        </Text>
      ) : (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <Bubble message={item} mine={item.userId === me.id} />}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
          contentContainerStyle={{ gap: 10, paddingVertical: 12 }}
        />
      )}
    </View>
  )
}

const Bubble = memo(function Bubble({ message, mine }: { message: ChatMessage; mine: boolean }) {
  return (
    <View className={classes('flex-row items-end gap-2', mine ? 'justify-end pl-10' : 'pr-6')}>
      {!mine && <Avatar name={message.name} size={32} />}
      <View className={classes('shrink rounded-row px-3.5 py-2', mine ? 'bg-accent-tint' : 'bg-field')}>
        <Text variant="caption" tone={mine ? 'accent' : 'muted'} numberOfLines={1}>
          {mine ? t('live.you') : message.name} · {formatTime(message.at)}
        </Text>
        <Text selectable variant="small">
          {message.text}
        </Text>
      </View>
    </View>
  )
})
