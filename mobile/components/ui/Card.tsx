import type { ReactNode } from 'react'
import { View } from 'react-native'
import { classes } from '@/src/lib/classes'
import { Touchable } from './Touchable'

type Props = { className?: string; children: ReactNode } & (
  { onPress: () => void; label: string } | { onPress?: undefined; label?: string }
)

export function Card({ className, children, onPress, label }: Props) {
  const look = classes('gap-3 overflow-hidden rounded-card border border-line bg-card p-5', className)
  if (!onPress) return <View className={look}>{children}</View>
  return (
    <Touchable gentle label={label} onPress={onPress} className={look}>
      {children}
    </Touchable>
  )
}
