import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '@/src/theme/palette'
import { Icon, IconCircle, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = {
  icon: IconName
  title: string
  hint?: string
  tone?: Tone
  /** In place of the chevron. */
  trailing?: ReactNode
  onPress?: () => void
}

export function Row({ icon, title, hint, tone, trailing, onPress }: Props) {
  const look = 'flex-row items-center gap-3 px-4 py-3'
  const content = (
    <>
      <IconCircle name={icon} tone={tone} />
      <View className="flex-1">
        <Text selectable={!onPress} tone={tone === 'danger' ? 'danger' : 'ink'} className="font-semibold">
          {title}
        </Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  )
  if (!onPress) return <View className={look}>{content}</View>
  return (
    <Touchable gentle label={title} accessibilityHint={hint} onPress={onPress} className={look}>
      {content}
    </Touchable>
  )
}

/** A small spaced label over a part of a screen. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      {title && (
        <Text role="heading" variant="overline" tone="muted">
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <View className="overflow-hidden rounded-card border border-line bg-card py-1">
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <View className="mx-4 h-px bg-line" />}
            {row}
          </View>
        ))}
      </View>
    </Section>
  )
}
