import { useMutation } from '@tanstack/react-query'
import { CommentEdit, type CommentInput } from '@wlj/contract/community'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { View } from 'react-native'
import { useLeaveGuard } from '@/components/layout/use-leave-guard'
import { IconButton } from '@/components/ui/Button'
import { FieldError } from '@/components/ui/form/Field'
import { Input } from '@/components/ui/Input'
import { t } from '@/src/i18n'
import { addComment } from '@/src/services/community'
import { useRefreshWords } from '@/src/services/members-words'
import { showToast } from '@/src/stores/toast'

const commentOf = (text: string) => ({ text, clientId: randomUUID() })

export function CommentBox({ postId }: { postId: string }) {
  const [comment, setComment] = useState(() => commentOf(''))
  const written = comment.text.trim() !== ''
  const problem = CommentEdit.safeParse(comment).error?.issues[0]?.message
  useLeaveGuard(written)

  const refresh = useRefreshWords()
  const send = useMutation({
    mutationFn: (input: CommentInput) => addComment(postId, input),
    onSuccess(_added, { clientId }) {
      setComment((now) => (now.clientId === clientId ? commentOf('') : now))
      showToast(t('community.commentAdded'))
      refresh()
    },
  })

  return (
    <>
      <FieldError message={written ? problem : undefined} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            multiline
            label={t('community.addComment')}
            placeholder={t('community.addComment')}
            value={comment.text}
            onChangeText={(text) => setComment(commentOf(text))}
            contentStyle={{ minHeight: 52, maxHeight: 120, paddingTop: 14, paddingBottom: 14 }}
          />
        </View>
        <IconButton
          icon="send"
          tone="accent"
          label={t('community.sendComment')}
          disabled={problem !== undefined || send.isPending}
          onPress={() => send.mutate(comment)}
        />
      </View>
    </>
  )
}
