import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { seedOf } from '@/src/lib/seed'
import { Card } from './Card'

/** Pulses the `Bone`s inside it while something loads. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity])
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[pulse, { gap: 12 }]}
    >
      {children}
    </Animated.View>
  )
}

export const Bone = ({ className }: { className: string }) => (
  <View className={classes('rounded-full bg-field', className)} />
)

export function CardSkeletons({ count = 4, cover }: { count?: number; cover?: boolean }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {cover && <View className="-mx-5 -mt-5 h-24 bg-field" />}
          <View className="flex-row items-center gap-3">
            {!cover && <Bone className="h-12 w-12" />}
            <View className="flex-1 gap-2">
              <Bone className="h-4 w-4/5" />
              <Bone className="h-3 w-2/5" />
            </View>
          </View>
          <Bone className="h-3 w-full" />
          <Bone className="h-3 w-3/5" />
        </Card>
      ))}
    </Skeleton>
  )
}

/** Still bars in place of words that were never sent. Their lengths come from the item's id and tell nothing. */
export function HiddenText({ seed, lines = 1 }: { seed: string; lines?: number }) {
  return (
    <View aria-hidden className="gap-2 py-1">
      {Array.from({ length: lines }, (_, line) => (
        <View
          key={line}
          className="h-2.5 rounded-full bg-line"
          style={{ width: `${(line === lines - 1 ? 42 : 82) + (seedOf(`${line}${seed}`) % 19)}%` }}
        />
      ))}
    </View>
  )
}
