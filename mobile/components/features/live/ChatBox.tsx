import { useMutation } from '@tanstack/react-query'
import { ChatInput } from '@wlj/contract/chat'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useLeaveGuard } from '@/components/layout/use-leave-guard'
import { IconButton } from '@/components/ui/Button'
import { FieldError } from '@/components/ui/form/Field'
import { Input } from '@/components/ui/Input'
import { t } from '@/src/i18n'
import type { Chat } from '@/src/services/chat'

/** The id lasts as long as the words do, so sending them again cannot post them twice. */
const messageOf = (text: string) => ({ id: randomUUID(), text })

export function ChatBox({ chat }: { chat: Chat }) {
  const connected = useStore(chat.store, ({ link }) => link === 'open')
  const [message, setMessage] = useState(() => messageOf(''))
  const written = message.text.trim() !== ''
  const problem = ChatInput.shape.text.safeParse(message.text).error?.issues[0]?.message
  useLeaveGuard(written)

  const send = useMutation({
    mutationFn: chat.send,
    onSuccess: (_none, sent) => setMessage((now) => (now.id === sent.id ? messageOf('') : now)),
  })
  const ready = connected && problem === undefined && !send.isPending
  const submit = () => ready && send.mutate(message)

  return (
    <>
      <FieldError message={written ? problem : undefined} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            label={t('live.message')}
            placeholder={t('live.message')}
            value={message.text}
            onChangeText={(text) => setMessage(messageOf(text))}
            enterKeyHint="send"
            blurOnSubmit={false}
            onSubmitEditing={submit}
            style={{ height: 52 }}
          />
        </View>
        <IconButton icon="send" tone="accent" label={t('live.send')} disabled={!ready} onPress={submit} />
      </View>
    </>
  )
}
