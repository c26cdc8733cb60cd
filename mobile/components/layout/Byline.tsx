import type { Person } from '@wlj/contract/people'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar } from '@/components/ui/Avatar'
import { IconCircle } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatAge } from '@/src/lib/format'

type Props = {
  item: { author: Person | null; createdAt: string; editedAt?: string | null }
  small?: boolean
  /** At its right. */
  children?: ReactNode
}

/** Who wrote something, and when. With no author it is anonymous. */
export function Byline({ item: { author, createdAt, editedAt }, small, children }: Props) {
  const size = small ? 36 : 44
  const details = [formatAge(createdAt), editedAt && t('community.edited'), author?.headline]
  return (
    <View className="flex-row items-center gap-3">
      {author ? (
        <Avatar name={author.displayName} size={size} />
      ) : (
        <IconCircle name="eye-off" tone="muted" size={size} />
      )}
      <View className="flex-1">
        <Text variant={small ? 'label' : 'strong'} numberOfLines={1}>
          {author?.displayName ?? t('questions.anonymous')}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  )
}
