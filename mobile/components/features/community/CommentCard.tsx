import type { Comment } from '@wlj/contract/community'
import { View } from 'react-native'
import { Byline } from '@/components/layout/Byline'
import { ItemMenu } from '@/components/layout/ItemMenu'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { deleteComment } from '@/src/services/community'

/** `apart` is for a comment that is shown away from its post. */
export function CommentCard({ comment, apart }: { comment: Comment; apart?: boolean }) {
  const { id, postId, text } = comment
  const openPaid = useOpenPaid()
  const edit = () => openPaid({ room: 'community', to: { screen: 'EditComment', params: { id, text } } })
  const openPost = () => openPaid({ room: 'community', to: { screen: 'Post', params: { id: postId } } })
  return (
    <View role="article" className="gap-1.5 rounded-field bg-field pb-4 pl-4 pr-2 pt-3">
      <Byline small item={comment}>
        <ItemMenu type="comment" item={comment} remove={deleteComment} onEdit={edit} />
      </Byline>
      <Text selectable className="pr-2">
        {text}
      </Text>
      {apart && (
        <View className="-mb-2 -ml-4 flex-row">
          <Button small variant="plain" label={t('community.openPost')} onPress={openPost} />
        </View>
      )}
    </View>
  )
}
