import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import type { Tone } from '@/src/theme/palette'
import type { Wish } from './routes'
import { useOpenPaid } from './use-open-paid'

type Props = Wish & { name: string; locked: boolean; className?: string; children: ReactNode }

/** A room's card. A tap opens `to`; on a preview it opens the Paywall, which names it and then leads there. */
export function RoomCard({ locked, className, children, ...wish }: Props) {
  const openPaid = useOpenPaid()
  return (
    <Card
      label={locked ? t('gate.lockedLabel', { name: wish.name }) : wish.name}
      onPress={() => openPaid(wish)}
      className={className}
    >
      {children}
    </Card>
  )
}

/** The lock on a preview. Its card's label says "locked" for screen readers. */
export function LockMark({ onCover }: { onCover?: boolean }) {
  return (
    <View
      className={classes(
        'h-8 w-8 items-center justify-center rounded-full',
        onCover ? 'bg-black/30' : 'bg-field',
      )}
    >
      <Icon name="lock" size={14} tone={onCover ? 'white' : 'muted'} />
    </View>
  )
}

/** The line over a card's title. A lock here leaves the title its full width on a narrow phone. */
export function TopicLine({ topic, tone, locked }: { topic: string; tone: Tone; locked: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="overline" tone={tone} numberOfLines={1} className="flex-1">
        {topic}
      </Text>
      {locked && (
        <View className="-mt-2">
          <LockMark />
        </View>
      )}
    </View>
  )
}
